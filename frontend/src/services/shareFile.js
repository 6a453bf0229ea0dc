import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createId } from './ids';

/** Opens the system share sheet for a file whose content is `text`, `base64` or at `url`. */
export async function shareFile({ fileName, mime, text, base64, url }) {
  const directory = new Directory(Paths.cache, 'shared', createId());
  directory.create({ intermediates: true });
  // An attachment's name comes from its sender, so it must not be able to name another directory.
  const file = new File(directory, fileName.replace(/[/\\:*?"<>|%#]|^\.+/g, '_'));

  if (url?.startsWith('file:')) new File(url).copy(file);
  else if (url) await File.downloadFileAsync(url, file);
  else file.write(text ?? base64, { encoding: text === undefined ? 'base64' : 'utf8' });

  await shareAsync(file.uri, { mimeType: mime, dialogTitle: fileName });
}
