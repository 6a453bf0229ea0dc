import { buildContactLinks } from '@rovedesk/backend/domain/clients.js';
import { addDays } from '@rovedesk/backend/domain/dates.js';
import { queryAbsences } from '@rovedesk/backend/domain/queries/hr.js';
import { hasPermission } from '@rovedesk/backend/domain/roles.js';
import { coversDate } from '@rovedesk/backend/domain/timeOff.js';
import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Screen, StateScreen } from '../../components';
import { useToaster } from '../../context/ToastProvider';
import { useMember, usePermission } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { useRecord } from '../../hooks/useRecord';
import { formatDateRange } from '../../utils/format';
import { useToday } from '../../hooks/useToday';
import { PersonRow } from './PersonRow';
import { ReviewGroup } from './ReviewGroup';

const UPCOMING_DAY_COUNT = 365;

function UpcomingAbsences({ memberId }) {
  const { t } = useTranslation();
  const today = useToday();
  const { records } = useQuery(
    queryAbsences({ memberId, from: today, to: addDays(today, UPCOMING_DAY_COUNT) }),
  );
  if (records.length === 0) return null;
  return (
    <RowGroup title={t('hr.tabs.timeOff')}>
      {records.map((absence) => (
        <ListRow
          key={absence.id}
          icon="calendar"
          tone="amber"
          label={formatDateRange(absence)}
          value={coversDate(absence, today) && t('hr.people.awayNow')}
        />
      ))}
    </RowGroup>
  );
}

function PersonLinks({ person }) {
  const { t } = useTranslation();
  const toaster = useToaster();
  const isSelf = useMember().id === person.id;
  const canReadShifts = usePermission('time.readAll') || isSelf;
  const canManage = usePermission('workspace.manage');

  function openMailApp() {
    openURL(buildContactLinks(person).email).catch(() =>
      toaster.show({ tone: 'red', message: t('hr.people.noMailApp') }),
    );
  }

  return (
    <RowGroup>
      <ListRow
        icon="mail"
        tone="blue"
        label={t('hr.people.email')}
        hint={person.email}
        onPress={openMailApp}
      />
      {canReadShifts && hasPermission(person.role, 'desk.work') && (
        <ListRow
          icon="time"
          tone="green"
          label={t('hr.shifts.title')}
          hint={t('hr.people.shiftsHint')}
          onPress={() => router.push(`/person/${person.id}/shifts`)}
        />
      )}
      {canManage && person.active && (
        <ListRow
          icon="shield-checkmark"
          tone="grey"
          label={t('hr.people.manage')}
          hint={t('hr.people.manageHint')}
          onPress={() => router.push(`/member/${person.id}`)}
        />
      )}
    </RowGroup>
  );
}

export function PersonDetail({ memberId }) {
  const { t } = useTranslation();
  const { record: person, ...result } = useRecord(`members/${memberId}`);
  if (!person) return <StateScreen title={t('hr.people.profile')} result={result} />;
  return (
    <Screen title={t('hr.people.profile')} subtitle={!person.active && t('hr.people.removed')}>
      <PersonRow person={person} />
      <PersonLinks person={person} />
      <UpcomingAbsences memberId={memberId} />
      <ReviewGroup memberId={memberId} />
    </Screen>
  );
}

export function PersonScreen() {
  return <PersonDetail memberId={useLocalSearchParams().id} />;
}
