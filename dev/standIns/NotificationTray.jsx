import { ACTIONS_BY_CATEGORY, TEXT_INPUT_ACTIONS } from '@rovedesk/backend/domain/alerts.js';
import {
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  Input,
  Row,
  Text,
  Touchable,
} from '@rovedesk/frontend/src/components';
import { defineStyles } from '@rovedesk/frontend/src/context/theme';
import { t } from 'i18next';
import { useState } from 'react';
import { useStore } from 'zustand';

function NotificationActions({ category, onAction }) {
  const [typingAction, setTypingAction] = useState(null);
  const [text, setText] = useState('');
  const styles = useStyles();

  if (typingAction) {
    const label = t(`alerts.placeholders.${typingAction}`);
    const sendText = () => onAction(typingAction, text);
    return (
      <Row>
        <Input
          autoFocus
          label={label}
          placeholder={label}
          value={text}
          onChangeText={setText}
          onSubmitEditing={sendText}
          style={styles.fill}
        />
        <Button label={t('alerts.send')} onPress={sendText} />
      </Row>
    );
  }
  return (
    <Row>
      {ACTIONS_BY_CATEGORY[category].map((action) => (
        <Button
          key={action}
          variant="secondary"
          label={t(`alerts.actions.${action}`)}
          onPress={() => (TEXT_INPUT_ACTIONS.includes(action) ? setTypingAction(action) : onAction(action))}
          style={styles.fill}
        />
      ))}
    </Row>
  );
}

/** Shows the newest notification of `store` over the page, as a phone shows the top of a stack. */
export function NotificationTray({ store, onResponse, onDismiss }) {
  const styles = useStyles();
  const [notification, ...olderNotifications] = useStore(store).notifications;
  if (!notification) return null;

  const { alert, category, subtitle } = notification;
  const handleAction = (action, text) => onResponse({ alert, action, text });
  const captionParts = [
    subtitle,
    alert.urgent && t('alerts.urgent'),
    olderNotifications.length > 0 && `${olderNotifications.length} more`,
  ];
  return (
    <Card role="region" aria-label="Notification" style={styles.tray}>
      <Row align="flex-start">
        <Touchable onPress={() => handleAction('open')} style={styles.fill}>
          <Row gap={12} align="flex-start">
            <IconTile name="notifications" tone={alert.urgent ? 'red' : 'primary'} />
            <Column grow>
              <Text variant="caption" color="textMuted">
                {captionParts.filter(Boolean).join(' · ')}
              </Text>
              <Text variant="bodyStrong" numberOfLines={2}>
                {alert.title}
              </Text>
              <Text variant="small" color="textSecondary" numberOfLines={3}>
                {alert.body}
              </Text>
            </Column>
          </Row>
        </Touchable>
        <IconButton variant="plain" icon="close" label="Dismiss" onPress={() => onDismiss(alert.id)} />
      </Row>
      {category && <NotificationActions key={alert.id} category={category} onAction={handleAction} />}
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  tray: {
    position: 'fixed',
    top: 8,
    left: 8,
    right: 8,
    maxWidth: 420,
    marginHorizontal: 'auto',
    boxShadow: `0 8px 32px ${colors.backdrop}`,
  },
  fill: { flex: 1 },
}));
