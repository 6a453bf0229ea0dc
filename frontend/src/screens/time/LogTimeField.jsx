import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, FieldFrame, Input, OptionPill, Pill, Row } from '../../components';
import { useWorkspace } from '../../hooks/useMember';
import { createId } from '../../services/ids';
import { formatDuration } from '../../utils/format';
import { useDefaultWorkType } from './useDefaultWorkType';
import { useTimer } from './useTimer';

const QUICK_MINUTES = [5, 15, 30, 60];

function TimeDetails({ time, onChange }) {
  const { t } = useTranslation();
  const { workTypes } = useWorkspace();
  const [, setDefaultWorkType] = useDefaultWorkType();

  function handleWorkType(workType) {
    setDefaultWorkType(workType);
    onChange({ ...time, workType });
  }

  return (
    <Row wrap>
      <OptionPill
        aria-label={`${t('time.fields.workType')}: ${time.workType}`}
        label={time.workType}
        title={t('time.fields.workType')}
        options={workTypes.map((workType) => ({ value: workType, label: workType }))}
        value={time.workType}
        onSelect={handleWorkType}
      />
      <Pill
        role="checkbox"
        aria-checked={time.billable}
        icon={time.billable ? 'checkmark-circle' : 'ellipse-outline'}
        label={t('time.fields.billable')}
        onPress={() => onChange({ ...time, billable: !time.billable })}
      />
    </Row>
  );
}

/** Optional time for a reply or a new ticket. The value is `null` or an input of loggedTimeSchema. */
export function LogTimeField({ form, name, ticketId }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const { running } = useTimer();
  const [defaultWorkType] = useDefaultWorkType();
  const time = field.value;
  const isTiming = Boolean(ticketId) && running?.ticketId === ticketId;
  // A restored draft can name an earlier timer than the one that is running now.
  const isTimerSelected = Boolean(time?.isTimer) && (!isTiming || time.id === running.entryId);
  const isTyped = typeof time?.minutes === 'string';

  function renderChoice({ label, icon, isSelected, fields }) {
    const details = { workType: time?.workType ?? defaultWorkType, billable: time?.billable ?? true };
    return (
      <Pill
        key={label}
        role="checkbox"
        aria-checked={isSelected}
        isSelected={isSelected}
        icon={icon}
        label={label}
        onPress={() => field.onChange(isSelected ? null : { id: createId(), ...details, ...fields })}
      />
    );
  }

  const timerChoice = {
    label: t('time.log.useTimer'),
    icon: 'stopwatch',
    isSelected: isTimerSelected,
    fields: { id: running?.entryId, isTimer: true },
  };
  const choices = [
    ...(isTiming || isTimerSelected ? [timerChoice] : []),
    ...QUICK_MINUTES.map((minutes) => ({
      label: formatDuration(minutes),
      isSelected: time?.minutes === minutes,
      fields: { minutes },
    })),
    { label: t('time.log.other'), isSelected: isTyped, fields: { minutes: '' } },
  ];
  const timerHint = t(isTimerSelected ? 'time.log.timerStops' : 'time.log.timerRunning');

  return (
    <FieldFrame
      label={t('time.log.label')}
      hint={isTiming && timerHint}
      error={fieldState.error?.minutes?.message}
    >
      <Column>
        <Row wrap gap={0} style={{ columnGap: 8 }}>
          {choices.map(renderChoice)}
        </Row>
        {time && <TimeDetails time={time} onChange={field.onChange} />}
      </Column>
      {isTyped && (
        <Input
          autoFocus={time.minutes === ''}
          autoCapitalize="none"
          autoCorrect={false}
          icon="time-outline"
          label={t('time.fields.duration')}
          placeholder={t('time.fields.durationExamples')}
          hasError={fieldState.invalid}
          value={time.minutes}
          onChangeText={(minutes) => field.onChange({ ...time, minutes })}
        />
      )}
    </FieldFrame>
  );
}
