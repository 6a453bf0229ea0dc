import { buildPreview } from '@rovedesk/backend/domain/messages.js';
import { useRecyclingState } from '@shopify/flash-list';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, Card, Column, Icon, IconButton, Row, Text, Touchable } from '../../components';
import { TOUCH_TARGET } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatDateTime, formatListTime } from '../../utils/format';
import { SendStatus } from '../composer/SendStatus';
import { formatSenderName } from '../ticket/ticketLabels';
import { CardSlice } from './CardSlice';
import { MessageDetailsSheet } from './MessageDetailsSheet';
import { RemoteImagesNotice } from './RemoteImagesNotice';
import { TruncationNotice } from './TruncationNotice';

const BADGES_BY_KIND = {
  autoReply: { icon: 'repeat', tone: 'grey' },
  bounce: { icon: 'return-up-back', tone: 'red' },
  forward: { icon: 'arrow-redo', tone: 'blue' },
  log: { icon: 'call', tone: 'amber' },
};

function KindBadge({ message }) {
  const kind = message.automatic ?? message.kind;
  return kind in BADGES_BY_KIND && <Badge {...BADGES_BY_KIND[kind]} label={t(`thread.kinds.${kind}`)} />;
}

function SenderButton({ message, isExpanded, trailing, onFoldChange, children }) {
  const name = formatSenderName(message);
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => onFoldChange({ isExpanded: !isExpanded })}
      style={styles.sender}
    >
      <Avatar name={name} />
      <Column grow gap={1}>
        <Row gap={6} wrap={isLargeText}>
          <Text variant="bodyStrong" numberOfLines={1} style={!isLargeText && styles.fill}>
            {name}
          </Text>
          {trailing}
        </Row>
        {children}
      </Column>
    </Touchable>
  );
}

export function CollapsedMessageRow({ message, onFoldChange }) {
  const hasFiles = message.attachments.some(({ isInline }) => !isInline);
  const isSettled = message.sendState === 'sent' && !message.sendError;
  const trailing = (
    <>
      {hasFiles && <Icon name="attach" size={16} color="textMuted" />}
      <Text variant="caption" color="textMuted">
        {formatListTime(message.sentAt)}
      </Text>
    </>
  );
  return (
    <Card style={styles.collapsed}>
      <SenderButton message={message} isExpanded={false} trailing={trailing} onFoldChange={onFoldChange}>
        <Row gap={6}>
          <KindBadge message={message} />
          <Text variant="small" color="textSecondary" numberOfLines={1} style={styles.fill}>
            {buildPreview(message.bodyText) || t('thread.noText')}
          </Text>
        </Row>
      </SenderButton>
      {!isSettled && <SendStatus message={message} />}
    </Card>
  );
}

export function MessageHeaderRow({ message, highlight, onFoldChange }) {
  const [isSheetOpen, setIsSheetOpen] = useRecyclingState(false, [message.id]);
  const recipients = [...message.to, ...message.cc].join(', ');
  const isInbound = message.direction === 'in';
  // A display name is easy to forge, so inbound mail always shows the whole address too.
  const addressLine = isInbound ? message.fromName && message.from : t('thread.to', { recipients });
  const isMail = message.kind !== 'log';

  return (
    <CardSlice position="top" style={styles.header}>
      <Row gap={0} align="flex-start">
        <Column grow>
          <SenderButton isExpanded message={message} onFoldChange={onFoldChange}>
            {isMail && Boolean(addressLine) && (
              <Text variant="caption" color="textSecondary" numberOfLines={isInbound ? undefined : 1}>
                {addressLine}
              </Text>
            )}
            <Row wrap gap={6}>
              <Text variant="caption" color="textMuted">
                {formatDateTime(message.sentAt)}
              </Text>
              <KindBadge message={message} />
            </Row>
          </SenderButton>
        </Column>
        {isMail && (
          <IconButton
            variant="plain"
            icon="information-circle-outline"
            label={t('thread.details')}
            onPress={() => setIsSheetOpen(true)}
            style={styles.detailsButton}
          />
        )}
      </Row>
      <SendStatus message={message} />
      <TruncationNotice message={message} highlight={highlight} />
      <RemoteImagesNotice message={message} />
      {isSheetOpen && <MessageDetailsSheet message={message} onClose={() => setIsSheetOpen(false)} />}
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  collapsed: { paddingVertical: 8 },
  header: { paddingTop: 12, paddingBottom: 12 },
  sender: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
  detailsButton: { marginTop: -4, marginRight: -8 },
});
