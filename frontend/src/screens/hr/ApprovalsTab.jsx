import { queryTimeOffByStatus } from '@rovedesk/backend/domain/queries/hr.js';
import { queryTimesheetsAwaitingApproval } from '@rovedesk/backend/domain/queries/time.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, GroupHeading, ListRow, Pill, Row, RowGroup } from '../../components';
import { useQuery } from '../../hooks/useQuery';
import { TimeOffList } from './TimeOffList';

const STATUS_FILTERS = ['requested', 'approved', 'rejected'];

export function ApprovalsTab(selectionProps) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('requested');
  const result = useQuery(queryTimeOffByStatus({ status }));
  const timesheetCount = useQuery(queryTimesheetsAwaitingApproval()).records.length;
  const header = (
    <Column gap={16}>
      <RowGroup>
        <ListRow
          icon="time"
          tone="green"
          label={t('time.timesheets.title')}
          hint={t('hr.approvals.timesheetsHint', { count: timesheetCount })}
          onPress={() => router.push('/timesheets')}
        />
      </RowGroup>
      <Column gap={4}>
        <GroupHeading>{t('hr.tabs.timeOff')}</GroupHeading>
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
    </Column>
  );

  return (
    <TimeOffList
      {...selectionProps}
      hasNames
      result={result}
      header={header}
      empty={{
        icon: 'checkmark-done-outline',
        tone: 'green',
        title: t(`hr.approvals.emptyTitles.${status}`),
        message: t('hr.approvals.emptyMessage'),
      }}
    />
  );
}
