import { queryTimeOffByStatus } from '@rovedesk/backend/domain/queries/hr.js';
import { queryTimesheetsAwaitingApproval } from '@rovedesk/backend/domain/queries/time.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen, Segments } from '../../components';
import { usePermission } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { ApprovalsTab } from './ApprovalsTab';
import { ClockTab } from './ClockTab';
import { TimeOffTab } from './TimeOffTab';

const COMPONENTS_BY_TAB = { clock: ClockTab, timeOff: TimeOffTab, approvals: ApprovalsTab };

export function HrScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const canApprove = usePermission('workspace.manage');
  const waitingRequests = useQuery(queryTimeOffByStatus({ status: 'requested' })).records;
  const waitingTimesheets = useQuery(canApprove ? queryTimesheetsAwaitingApproval() : null).records;
  const tabs = canApprove ? ['clock', 'timeOff', 'approvals'] : ['clock', 'timeOff'];
  const tab = tabs.includes(params.tab) ? params.tab : 'clock';
  const Tab = COMPONENTS_BY_TAB[tab];

  return (
    <Screen
      isScrollable={false}
      title={t('sections.hr')}
      toolbar={
        <Segments
          label={t('sections.hr')}
          value={tab}
          onChange={(value) => router.setParams({ tab: value })}
          options={tabs.map((value) => ({
            value,
            label: t(`hr.tabs.${value}`),
            count: value === 'approvals' ? waitingRequests.length + waitingTimesheets.length : 0,
          }))}
        />
      }
    >
      <Tab />
    </Screen>
  );
}
