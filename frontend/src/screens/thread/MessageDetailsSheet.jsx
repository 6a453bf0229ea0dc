import { useTranslation } from 'react-i18next';
import { Column, RowGroup, Sheet, SwitchRow, Text } from '../../components';
import { formatDateTime } from '../../utils/format';
import { DownloadOriginalButton } from './DownloadOriginalButton';
import { useRemoteImages } from './useRemoteImages';

export function MessageDetailsSheet({ message, onClose }) {
  const { t } = useTranslation();
  const { isSenderTrusted, setSenderTrusted } = useRemoteImages(message);
  const valuesByHeader = {
    from: [message.fromName, message.from],
    replyTo: message.replyTo,
    to: message.to,
    cc: message.cc,
    subject: [message.subject],
    [message.direction === 'in' ? 'received' : 'written']: [formatDateTime(message.sentAt)],
  };
  const headers = Object.entries(valuesByHeader)
    .map(([name, values]) => ({ name, text: values.filter(Boolean).join('\n') }))
    .filter(({ text }) => text);

  return (
    <Sheet
      title={t('thread.details')}
      footer={message.original && <DownloadOriginalButton message={message} />}
      onClose={onClose}
    >
      {headers.map(({ name, text }) => (
        <Column key={name} gap={2}>
          <Text variant="overline" color="textMuted">
            {t(`thread.headers.${name}`)}
          </Text>
          <Text selectable>{text}</Text>
        </Column>
      ))}
      {message.hasRemoteImages && Boolean(message.from) && (
        <RowGroup>
          <SwitchRow
            icon="image-outline"
            label={t('thread.trustSender')}
            value={isSenderTrusted}
            onChange={setSenderTrusted}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
