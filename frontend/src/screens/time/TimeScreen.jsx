import { getWeekStart } from '@rovedesk/backend/domain/dates.js';
import { dateSchema } from '@rovedesk/backend/domain/schemas.js';
import { sumEntries } from '@rovedesk/backend/domain/timeEntries.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, ResultState, Screen, Segments, SplitView } from '../../components';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useToday } from '../../hooks/useToday';
import { formatDuration } from '../../utils/format';
import { DayStrip } from './DayStrip';
import { DayView } from './DayView';
import { ExportSheet } from './ExportSheet';
import { NoTimeState } from './NoTimeState';
import { formatWeek } from './timeFormat';
import { useOwnWeek } from './useOwnWeek';
import { WeekDetails } from './WeekDetails';
import { WeekLockNotice } from './WeekLockNotice';
import { WeekNavigator } from './WeekNavigator';

function WeekFrame({ week, children }) {
  if (week.result.status !== 'ready') return <ResultState {...week.result} />;
  return (
    <>
      <WeekLockNotice week={week} />
      {children}
    </>
  );
}

/** A phone switches between the day and the week; a tablet shows them side by side. */
export function TimeScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const isTablet = useIsTablet();
  const today = useToday();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const date = dateSchema.catch(today).parse(params.date);
  const view = params.view === 'week' && !isTablet ? 'week' : 'day';
  const week = useOwnWeek(getWeekStart(date));
  const { weekStart, entries, status } = week;
  const isLoaded = week.result.status === 'ready';

  // Today is stored as no date, so that the screen follows the calendar past midnight.
  function showDate(nextDate, nextView = view) {
    router.setParams({ date: nextDate === today ? '' : nextDate, view: nextView });
  }

  const openNewEntry = () => router.push(`/time-entries/new?date=${date}`);

  const actions = (
    <>
      <IconButton icon="share-outline" label={t('time.export.title')} onPress={() => setIsExportOpen(true)} />
      <IconButton variant="primary" icon="add" label={t('time.add')} onPress={openNewEntry} />
    </>
  );
  const toolbar = (
    <>
      {!isTablet && (
        <Segments
          label={t('time.views.label')}
          options={['day', 'week'].map((value) => ({ value, label: t(`time.views.${value}`) }))}
          value={view}
          onChange={(nextView) => showDate(date, nextView)}
        />
      )}
      <WeekNavigator date={date} today={today} onChange={showDate} />
      {view === 'day' && <DayStrip date={date} today={today} entries={entries} onChange={showDate} />}
    </>
  );
  const submitButton = status === 'open' && entries.length > 0 && (
    <Button icon="checkmark-done" label={t('time.week.submit')} onPress={week.submitWeek} />
  );
  const weekDetails = (
    <WeekDetails
      weekStart={weekStart}
      entries={entries}
      onSelectDate={(nextDate) => showDate(nextDate, 'day')}
    />
  );
  const weekPane = (
    <Screen title={t('time.timesheets.detailTitle')} subtitle={formatWeek(weekStart)} footer={submitButton}>
      {isLoaded ? weekDetails : <ResultState {...week.result} />}
    </Screen>
  );

  return (
    <SplitView detail={weekPane}>
      <Screen
        title={t('sections.time')}
        subtitle={
          isLoaded &&
          t('time.week.summary', {
            duration: formatDuration(sumEntries(entries).minutes),
            status: t(`time.week.statuses.${status}`),
          })
        }
        actions={actions}
        toolbar={toolbar}
        footer={view === 'week' && submitButton}
      >
        <WeekFrame week={week}>
          {view === 'week' ? weekDetails : <DayView date={date} week={week} onAdd={openNewEntry} />}
          {view === 'week' && entries.length === 0 && <NoTimeState canLog={status === 'open'} />}
        </WeekFrame>
        {isExportOpen && <ExportSheet weekStart={weekStart} onClose={() => setIsExportOpen(false)} />}
      </Screen>
    </SplitView>
  );
}
