import { queryTimeOffByStatus } from '@rovedesk/backend/domain/queries/hr.js';
import { queryTimesheetsAwaitingApproval } from '@rovedesk/backend/domain/queries/time.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ListRow, Pill, RecordList, Row, RowGroup } from '../../components';
import { useQuery } from '../../hooks/useQuery';
import { useTeam } from '../../hooks/useTeam';
import { TimeOffCard } from './TimeOffCard';

const STATUS_FILTERS = ['requested', 'approved', 'rejected'];

export function ApprovalsTab() {
  const { t } = useTranslation();
  const { getMemberName } = useTeam();
  const [status, setStatus] = useState('requested');
  const result = useQuery(queryTimeOffByStatus({ status }));
  const timesheetCount = useQuery(queryTimesheetsAwaitingApproval()).records.length;
  const header = (
    <Column gap={12}>
      <RowGroup>
        <ListRow
          icon="time"
          tone="green"
          label={t('hr.approvals.timesheets')}
          hint={t('hr.approvals.timesheetsHint', { count: timesheetCount })}
          onPress={() => router.push('/timesheets')}
        />
      </RowGroup>
      <Row wrap role="tablist" aria-label={t('hr.tabs.timeOff')}>
        {STATUS_FILTERS.map((value) => (
          <Pill
            key={value}
            role="tab"
            aria-selected={value === status}
            isSelected={value === status}
            label={t(`hr.timeOff.statuses.${value}`)}
            onPress={() => setStatus(value)}
          />
        ))}
      </Row>
    </Column>
  );

  return (
    <RecordList
      result={result}
      header={header}
      renderRow={(request) => (
        <TimeOffCard
          request={request}
          memberName={getMemberName(request.memberId)}
          onPress={() => router.push(`/time-off/${request.id}`)}
        />
      )}
      empty={{
        icon: 'checkmark-done-outline',
        tone: 'green',
        title: t(`hr.approvals.emptyTitles.${status}`),
        message: t('hr.approvals.emptyMessage'),
      }}
    />
  );
}
