import { inboundMailCommands } from '@rovedesk/backend/domain/commands/inboundMail.js';
import { truncateText } from '@rovedesk/backend/domain/messages.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useSession } from '../../context/session';
import { useToaster } from '../../context/ToastProvider';
import { shareFile } from '../../services/shareFile';

const MAX_FILE_STEM_LENGTH = 60;

/** Fetches the raw mail of an inbound `message` and hands it to the share sheet as an .eml file. */
export function DownloadOriginalButton({ message }) {
  const { t } = useTranslation();
  const session = useSession();
  const toaster = useToaster();
  const [isDownloading, setIsDownloading] = useState(false);
  const { id: messageId, ticketId, subject } = message;

  async function fetchBase64(pageIndex = 0) {
    const { base64, pageCount } = await session.call(inboundMailCommands.readOriginal, {
      ticketId,
      messageId,
      pageIndex,
    });
    return pageIndex + 1 < pageCount ? base64 + (await fetchBase64(pageIndex + 1)) : base64;
  }

  async function downloadOriginal() {
    setIsDownloading(true);
    try {
      const fileName = `${truncateText(subject, MAX_FILE_STEM_LENGTH) || t('thread.originalFileStem')}.eml`;
      await shareFile({ fileName, mime: 'message/rfc822', base64: await fetchBase64() });
    } catch (error) {
      toaster.showError(error);
    }
    setIsDownloading(false);
  }

  return (
    <Button
      variant="secondary"
      icon="download-outline"
      label={t('thread.downloadOriginal')}
      isLoading={isDownloading}
      onPress={downloadOriginal}
    />
  );
}
