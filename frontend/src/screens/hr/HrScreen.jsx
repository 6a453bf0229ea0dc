import { queryTimeOffByStatus } from '@rovedesk/backend/domain/queries/hr.js';
import { queryTimesheetsAwaitingApproval } from '@rovedesk/backend/domain/queries/time.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen, Segments, SplitView, useSplitSelection } from '../../components';
import { useIsTablet } from '../../hooks/useIsTablet';
import { usePermission } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { ApprovalsTab } from './ApprovalsTab';
import { ClockTab, OwnShiftsPane } from './ClockTab';
import { TimeOffDetail } from './TimeOffScreen';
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
  const isTablet = useIsTablet();
  const { selectedId, openRecord, clearSelection } = useSplitSelection('/time-off');
  const requestDetail = selectedId && <TimeOffDetail key={selectedId} id={selectedId} />;

  function showTab(nextTab) {
    clearSelection();
    router.setParams({ tab: nextTab });
  }

  return (
    <SplitView
      detail={tab === 'clock' ? <OwnShiftsPane /> : requestDetail}
      placeholder={{
        icon: 'sunny-outline',
        title: t('hr.timeOff.chooseTitle'),
        message: t('hr.timeOff.chooseMessage'),
      }}
    >
      <Screen
        isScrollable={isTablet && tab === 'clock'}
        title={t('sections.hr')}
        toolbar={
          <Segments
            label={t('sections.hr')}
            value={tab}
            onChange={showTab}
            options={tabs.map((value) => ({
              value,
              label: t(`hr.tabs.${value}`),
              count: value === 'approvals' ? waitingRequests.length + waitingTimesheets.length : 0,
            }))}
          />
        }
      >
        <Tab selectedId={selectedId} onOpenRequest={openRecord} />
      </Screen>
    </SplitView>
  );
}
