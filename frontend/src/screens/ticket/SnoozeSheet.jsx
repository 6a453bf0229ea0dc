import { getNextWorkingMorning } from '@rovedesk/backend/domain/businessHours.js';
import {
  addDays,
  getWeekStart,
  getZonedDate,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
} from '@rovedesk/backend/domain/dates.js';
import { clockTimeSchema, dateSchema } from '@rovedesk/backend/domain/schemas.js';
import { t } from 'i18next';
import { useState } from 'react';
import * as z from 'zod';
import { DateField, FormSheet, ListRow, Sheet, TimeField } from '../../components';
import { useWorkspace } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { formatDateTime, toDeviceClockTime, toDeviceDate, toDeviceInstant } from '../../utils/format';

const customTimeSchema = z
  .object({ date: dateSchema, clockTime: clockTimeSchema })
  .refine(({ date, clockTime }) => toDeviceInstant(date, clockTime) > Date.now(), {
    path: ['clockTime'],
    error: () => t('ticket.snooze.mustBeFuture'),
  });

function getPresets(now, workspace) {
  const nextMonday = addDays(getWeekStart(getZonedDate(now, workspace.timeZone)), 7);
  const weekEndAt = toInstant(nextMonday, '00:00', workspace.timeZone) - 1;
  const nextMorningAt = getNextWorkingMorning(now, workspace);
  const nextWeekAt = getNextWorkingMorning(weekEndAt, workspace);
  return [
    { key: 'oneHour', icon: 'time', instant: now + HOUR_MS },
    { key: 'fourHours', icon: 'cafe', instant: now + 4 * HOUR_MS },
    { key: 'nextMorning', icon: 'sunny', instant: nextMorningAt },
    ...(nextWeekAt > nextMorningAt ? [{ key: 'nextWeek', icon: 'briefcase', instant: nextWeekAt }] : []),
  ];
}

function CustomTimeSheet({ initialInstant, now, onSelect, onClose }) {
  const form = useSchemaForm(customTimeSchema, {
    date: toDeviceDate(initialInstant),
    clockTime: toDeviceClockTime(initialInstant),
  });
  return (
    <FormSheet
      form={form}
      title={t('ticket.snooze.title')}
      submitLabel={t('ticket.actions.snooze')}
      onSubmit={({ date, clockTime }) => onSelect(toDeviceInstant(date, clockTime))}
      onClose={onClose}
    >
      <DateField form={form} name="date" label={t('ticket.snooze.date')} minDate={toDeviceDate(now)} />
      <TimeField form={form} name="clockTime" label={t('ticket.snooze.time')} />
    </FormSheet>
  );
}

/** Calls `onSelect(instant)` with a preset or a picked time. */
export function SnoozeSheet({ onSelect, onClose }) {
  const workspace = useWorkspace();
  const now = useNow(MINUTE_MS);
  const [isCustom, setIsCustom] = useState(false);

  function selectPreset(instant) {
    onClose();
    onSelect(instant);
  }

  if (isCustom) {
    const initialInstant = getNextWorkingMorning(now, workspace);
    return (
      <CustomTimeSheet initialInstant={initialInstant} now={now} onSelect={onSelect} onClose={onClose} />
    );
  }
  return (
    <Sheet title={t('ticket.snooze.title')} isPadded={false} onClose={onClose}>
      {getPresets(now, workspace).map(({ key, icon, instant }) => (
        <ListRow
          key={key}
          icon={icon}
          tone="amber"
          label={t(`ticket.snooze.${key}`)}
          hint={formatDateTime(instant)}
          trailing={null}
          onPress={() => selectPreset(instant)}
        />
      ))}
      <ListRow icon="calendar" label={t('ticket.snooze.custom')} onPress={() => setIsCustom(true)} />
    </Sheet>
  );
}
