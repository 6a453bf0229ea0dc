import { quoteCommands } from '@rovedesk/backend/domain/commands/quotes.js';
import { countDaysBetween } from '@rovedesk/backend/domain/dates.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday';
import { createId } from '../../../services/ids';
import { useHasUnsentChanges } from '../useHasUnsentChanges';
import { useOnlineAction } from '../useOnlineAction';

function getUrgencyTone(dayCount) {
  if (dayCount <= 7) return 'red';
  return dayCount <= 30 ? 'amber' : 'blue';
}

/** Returns the `countdown` (`{ label, tone }`) to a contract's renewal, and the props of its `quoteButton`. */
export function useRenewal({ id: contractId, renewalDate, renewalQuoteId }) {
  const { t } = useTranslation();
  const { isRunning, runCommand } = useOnlineAction();
  const hasUnsentChanges = useHasUnsentChanges(contractId);
  const dayCount = countDaysBetween(useToday(), renewalDate);
  const labelKey = dayCount < 0 ? 'sales.contract.renewalOverdue' : 'sales.contract.renewsIn';
  const openQuote = ({ id }) => router.push(`/quotes/${id}`);

  function openOrCreateQuote() {
    if (renewalQuoteId) openQuote({ id: renewalQuoteId });
    else runCommand(quoteCommands.createRenewal, { id: createId(), contractId }, { onSuccess: openQuote });
  }

  return {
    countdown: { label: t(labelKey, { count: Math.abs(dayCount) }), tone: getUrgencyTone(dayCount) },
    quoteButton: {
      label: t(renewalQuoteId ? 'sales.contract.openQuote' : 'sales.contract.quoteRenewal'),
      disabled: hasUnsentChanges && !renewalQuoteId,
      isLoading: isRunning,
      onPress: openOrCreateQuote,
    },
  };
}
