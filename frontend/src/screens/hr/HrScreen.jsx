import { queryTimeOffByStatus } from '@rovedesk/backend/domain/queries/hr.js';
import { queryTimesheetsAwaitingApproval } from '@rovedesk/backend/domain/queries/time.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Segments, SplitView, useSplitSelection } from '../../components';
import { useIsTablet } from '../../hooks/useIsTablet';
import { usePermission } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { ApprovalsTab } from './ApprovalsTab';
import { ClockTab, OwnShiftsPane } from './ClockTab';
import { ShiftSheet } from './ShiftSheet';
import { TimeOffDetail } from './TimeOffScreen';
import { TimeOffTab } from './TimeOffTab';

export function HrScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const canApprove = usePermission('workspace.manage');
  const waitingRequests = useQuery(queryTimeOffByStatus({ status: 'requested' })).records;
  const waitingTimesheets = useQuery(canApprove ? queryTimesheetsAwaitingApproval() : null).records;
  const tabs = canApprove ? ['clock', 'timeOff', 'approvals'] : ['clock', 'timeOff'];
  const tab = tabs.includes(params.tab) ? params.tab : 'clock';
  // Kept here, so that the sheet stays open when a rotation moves the shifts to the other pane.
  const [editedShift, setEditedShift] = useState(null);
  const isTablet = useIsTablet();
  const { selectedId, openRecord, clearSelection } = useSplitSelection('/time-off');
  const requestDetail = selectedId && <TimeOffDetail key={selectedId} id={selectedId} />;

  function showTab(nextTab) {
    clearSelection();
    router.setParams({ tab: nextTab });
  }

  return (
    <SplitView
      detail={tab === 'clock' ? <OwnShiftsPane onEditShift={setEditedShift} /> : requestDetail}
      placeholder={{
        icon: 'sunny-outline',
        title: t('common.noSelection'),
        message: t('hr.timeOff.placeholderMessage'),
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
        {tab === 'clock' && <ClockTab onEditShift={setEditedShift} />}
        {tab === 'timeOff' && <TimeOffTab selectedId={selectedId} onOpenRequest={openRecord} />}
        {tab === 'approvals' && <ApprovalsTab selectedId={selectedId} onOpenRequest={openRecord} />}
        {editedShift && <ShiftSheet shift={editedShift} onClose={() => setEditedShift(null)} />}
      </Screen>
    </SplitView>
  );
}
