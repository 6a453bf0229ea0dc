import { timeEntryCommands } from '@rovedesk/backend/domain/commands/time.js';
import { resolveTypedPeriod } from '@rovedesk/backend/domain/timePeriods.js';
import { getTicketFields } from '@rovedesk/backend/domain/timeEntries.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, ListRow, RowGroup } from '../../components';
import { useToaster } from '../../context/ToastProvider';
import { useCommands } from '../../hooks/useCommands';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useWorkspace } from '../../hooks/useMember';
import { createId } from '../../services/ids';
import { formatDuration } from '../../utils/format';
import { buildUndoAction } from '../../utils/prompts';
import { formatTicketTitle } from './timeFormat';
import { useDefaultWorkType } from './useDefaultWorkType';

const SUGGESTED_MINUTES = 15;

/** Offers to log time on each of `tickets` in one tap. */
export function Suggestions({ date, tickets }) {
  const { t } = useTranslation();
  const { timeZone } = useWorkspace();
  const commands = useCommands();
  const toaster = useToaster();
  const [workType] = useDefaultWorkType();
  const isLargeText = useIsLargeText();
  const duration = formatDuration(SUGGESTED_MINUTES);

  async function logTime(ticketId, title) {
    const id = createId();
    const period = resolveTypedPeriod({ date, minutes: SUGGESTED_MINUTES }, timeZone, Date.now());
    const input = { id, ticketId, period, workType };
    const { ok } = await commands.submit(timeEntryCommands.add, input, { summary: t('time.summaries.add') });
    if (!ok) return;
    const removeEntry = () =>
      commands.submit(timeEntryCommands.remove, { id }, { summary: t('time.summaries.remove', { title }) });
    toaster.show({
      message: t('time.suggestions.logged', { duration }),
      actions: [
        buildUndoAction(removeEntry),
        { label: t('common.edit'), onPress: () => router.push(`/time-entries/${id}`) },
      ],
    });
  }

  const handleLog = useDoubleTapGuard(logTime);

  function renderSuggestion(ticket) {
    const title = formatTicketTitle(getTicketFields(ticket));
    const logButton = (
      <Button
        variant="secondary"
        label={t('time.suggestions.log', { duration })}
        aria-label={t('time.suggestions.logOn', { duration, title })}
        onPress={() => handleLog(ticket.id, title)}
        style={isLargeText && styles.buttonBelow}
      />
    );
    return (
      <Column key={ticket.id}>
        <ListRow label={title} hint={ticket.clientName} trailing={!isLargeText && logButton} />
        {isLargeText && logButton}
      </Column>
    );
  }

  return <RowGroup title={t('time.suggestions.title')}>{tickets.map(renderSuggestion)}</RowGroup>;
}

const styles = StyleSheet.create({ buttonBelow: { marginHorizontal: 14, marginBottom: 12 } });
