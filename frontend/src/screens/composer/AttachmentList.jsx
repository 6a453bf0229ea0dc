import { getForwardedAttachments } from '@rovedesk/backend/domain/outboundMessages.js';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldFrame, IconButton, IconTile, ListRow, Notice, RowGroup } from '../../components';
import { useSession } from '../../context/session';
import { getLocalFileUri } from '../../services/attachments/localFiles';
import { formatFileSize } from '../../utils/format';
import { useAttachments } from './useAttachments';

function Thumbnail({ attachment: { id, mime } }) {
  const { memberId } = useSession();
  const [uri, setUri] = useState(null);
  const isImage = mime.startsWith('image/');

  useEffect(() => {
    if (isImage) getLocalFileUri({ ownerId: memberId, id }).then(setUri, console.warn);
  }, [isImage, memberId, id]);

  if (uri) return <Image alt="" source={{ uri }} style={styles.thumbnail} />;
  return <IconTile name={isImage ? 'image-outline' : 'document-outline'} />;
}

/** The composer's own files, and those of `source` when it is forwarded. */
export function AttachmentList({ form, source }) {
  const { t } = useTranslation();
  const { control } = form;
  const { errors } = useFormState({ control, name: 'attachments' });
  const { removeAttachment, includeOmitted } = useAttachments(form);
  const [ownAttachments, omittedAttachmentIds, mode] = useWatch({
    control,
    name: ['attachments', 'omittedAttachmentIds', 'mode'],
  });
  const attachments = [
    ...ownAttachments,
    ...getForwardedAttachments({ kind: mode, omittedAttachmentIds }, source),
  ];
  const sourceAttachments = mode === 'forward' && source ? source.attachments : [];
  const unstoredNames = sourceAttachments
    .filter(({ storageKey }) => !storageKey)
    .map(({ fileName }) => fileName);
  const omittedCount = sourceAttachments.filter(({ id }) => omittedAttachmentIds.includes(id)).length;
  if (attachments.length + sourceAttachments.length === 0) return null;

  return (
    <FieldFrame label={t('composer.attachments.title')} error={errors.attachments?.message}>
      {attachments.length > 0 && (
        <RowGroup>
          {attachments.map((attachment) => (
            <ListRow
              key={attachment.id}
              leading={<Thumbnail attachment={attachment} />}
              label={attachment.fileName}
              hint={formatFileSize(attachment.sizeBytes)}
              trailing={
                <IconButton
                  variant="plain"
                  icon="close"
                  label={t('composer.removeItem', { name: attachment.fileName })}
                  onPress={() => removeAttachment(attachment)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {omittedCount > 0 && (
        <Notice
          message={t('composer.attachments.omitted', { count: omittedCount })}
          actions={[{ label: t('composer.attachments.includeAll'), onPress: includeOmitted }]}
        />
      )}
      {unstoredNames.length > 0 && (
        <Notice
          tone="amber"
          message={t('composer.attachments.notForwarded', { fileNames: unstoredNames.join(', ') })}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 36, height: 36, borderRadius: 10 } });
