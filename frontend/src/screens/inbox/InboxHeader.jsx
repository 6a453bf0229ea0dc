import { VIEW_TABS } from '@rovedesk/backend/domain/ticketViews.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, formatCount, Icon, IconButton, Row, Segments, Text, Touchable } from '../../components';
import { TOUCH_TARGET } from '../../config/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { ViewSheet } from './ViewSheet';

function CountLine({ tab, count }) {
  const { t } = useTranslation();
  if (tab === 'closed') return t('inbox.subtitles.closed');
  if (count === null) return t('sections.inbox');
  return t(`inbox.subtitles.${tab}`, { count, countText: formatCount(count) });
}

/** The view's name and count, as the button that opens the view picker. */
export function ViewTitle({ view, tab, label, count, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('inbox.changeView', { view: label })}
        onPress={() => setIsOpen(true)}
        style={styles.title}
      >
        <Row gap={4}>
          <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.label}>
            {label}
          </Text>
          <Icon name="chevron-down" size={18} color="primary" />
        </Row>
        <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          <CountLine tab={tab} count={count} />
        </Text>
      </Touchable>
      {isOpen && <ViewSheet value={view} onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function ViewTabs({ tab, countsByTab, onChange }) {
  const { t } = useTranslation();
  const options = VIEW_TABS.map((value) => ({
    value,
    label: t(`inbox.tabs.${value}`),
    count: countsByTab[value],
  }));
  return <Segments label={t('inbox.tabsLabel')} options={options} value={tab} onChange={onChange} />;
}

export function InboxActions({ hasTickets, onSelect }) {
  const { t } = useTranslation();
  return (
    <>
      {hasTickets && (
        <IconButton icon="checkbox-outline" label={t('inbox.selection.start')} onPress={onSelect} />
      )}
      <IconButton
        variant="primary"
        icon="add"
        label={t('inbox.newTicket')}
        onPress={() => router.push('/tickets/new')}
      />
    </>
  );
}

export function SelectionActions({ onSelectAll, onClose }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <>
      <Button
        variant="text"
        aria-label={t('inbox.selection.selectAll')}
        label={t(isLargeText ? 'common.all' : 'inbox.selection.selectAll')}
        onPress={onSelectAll}
      />
      <IconButton icon="close" label={t('inbox.selection.stop')} onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  label: { flexShrink: 1 },
});
