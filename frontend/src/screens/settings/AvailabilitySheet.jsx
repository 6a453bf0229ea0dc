import { AVAILABILITY_STATUSES } from '@rovedesk/backend/domain/members.js';
import { updateRecord } from '@rovedesk/backend/domain/patches.js';
import { useTranslation } from 'react-i18next';
import { AVAILABILITY_TONES, OptionSheet } from '../../components';
import { useCommands } from '../../hooks/useCommands';
import { useMember } from '../../hooks/useMember';

export const AVAILABILITY_ICONS = { available: 'checkmark-circle', busy: 'remove-circle', ooo: 'airplane' };

export function AvailabilitySheet({ onClose }) {
  const { t } = useTranslation();
  const member = useMember();
  const { writeOwn } = useCommands();
  const options = AVAILABILITY_STATUSES.map((status) => ({
    value: status,
    label: t(`availability.${status}`),
    hint: t(`settings.availabilityHints.${status}`),
    icon: AVAILABILITY_ICONS[status],
    tone: AVAILABILITY_TONES[status],
  }));

  function saveStatus(status) {
    const summary = t('settings.statusSummary', { status: t(`availability.${status}`) });
    writeOwn([updateRecord(`members/${member.id}`, { status })], { summary });
  }

  return (
    <OptionSheet
      title={t('settings.availability')}
      options={options}
      value={member.status}
      onSelect={saveStatus}
      onClose={onClose}
    />
  );
}
