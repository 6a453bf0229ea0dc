import { addDays, getWeekStart } from '@rovedesk/backend/domain/dates.js';
import {
  queryApprovedTimesheets,
  queryTimesheetsAwaitingApproval,
} from '@rovedesk/backend/domain/queries/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Badge,
  Card,
  Column,
  IconButton,
  RecordList,
  RoleGate,
  Row,
  Screen,
  Segments,
  SplitView,
  Text,
  useSplitSelection,
} from '../../../components';
import { useQuery } from '../../../hooks/useQuery';
import { useTeam } from '../../../hooks/useTeam';
import { useToday } from '../../../hooks/useToday';
import { formatDuration } from '../../../utils/format';
import { ExportSheet } from '../ExportSheet';
import { formatWeek } from '../timeFormat';
import { TimesheetDetail } from './TimesheetScreen';

const QUERIES_BY_TAB = { waiting: queryTimesheetsAwaitingApproval, approved: queryApprovedTimesheets };

function TimesheetRow({ timesheet, isSelected, onPress }) {
  const { t } = useTranslation();
  const name = useTeam().getMemberName(timesheet.memberId);
  return (
    <Card onPress={onPress} isSelected={isSelected}>
      <Row gap={12}>
        <Avatar name={name} />
        <Column grow gap={2}>
          <Row wrap gap={4} justify="space-between">
            <Text variant="bodyStrong" style={styles.name}>
              {name}
            </Text>
            <Text variant="bodyStrong" color="primary">
              {formatDuration(timesheet.minutes)}
            </Text>
          </Row>
          <Row wrap gap={4} justify="space-between">
            <Text variant="caption" color="textMuted">
              {formatWeek(timesheet.weekStart)}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('time.timesheets.billable', { duration: formatDuration(timesheet.billableMinutes) })}
            </Text>
            {timesheet.hasLateEntries && <Badge tone="purple" label={t('time.timesheets.lateEntries')} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

function TimesheetList() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('waiting');
  const [isExportOpen, setIsExportOpen] = useState(false);
  const result = useQuery(QUERIES_BY_TAB[tab]());
  const { selectedId, openRecord } = useSplitSelection('/timesheets');
  const lastWeekStart = addDays(getWeekStart(useToday()), -7);
  const tabs = Object.keys(QUERIES_BY_TAB).map((value) => ({ value, label: t(`time.timesheets.${value}`) }));

  return (
    <SplitView
      detail={selectedId && <TimesheetDetail key={selectedId} id={selectedId} />}
      placeholder={
        result.records.length > 0 && {
          icon: 'calendar-outline',
          title: t('time.timesheets.chooseTitle'),
          message: t('time.timesheets.chooseMessage'),
        }
      }
    >
      <Screen
        isScrollable={false}
        title={t('time.timesheets.title')}
        actions={
          <IconButton
            icon="share-outline"
            label={t('time.export.title')}
            onPress={() => setIsExportOpen(true)}
          />
        }
        toolbar={<Segments label={t('time.timesheets.title')} options={tabs} value={tab} onChange={setTab} />}
      >
        <RecordList
          result={result}
          renderRow={(timesheet) => (
            <TimesheetRow
              timesheet={timesheet}
              isSelected={timesheet.id === selectedId}
              onPress={() => openRecord(timesheet.id)}
            />
          )}
          empty={{
            icon: 'checkmark-done-outline',
            tone: 'green',
            title: t(`time.timesheets.empty.${tab}.title`),
            message: t(`time.timesheets.empty.${tab}.message`),
          }}
        />
        {isExportOpen && (
          <ExportSheet includesTeam weekStart={lastWeekStart} onClose={() => setIsExportOpen(false)} />
        )}
      </Screen>
    </SplitView>
  );
}

export function TimesheetsScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate permission="time.readAll" title={t('time.timesheets.title')}>
      <TimesheetList />
    </RoleGate>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });
