import { workspaceCommands } from '@rovedesk/backend/domain/commands/workspace.js';
import { useTranslation } from 'react-i18next';
import {
  Column,
  FormScreen,
  OptionSheet,
  PickerField,
  Row,
  SelectField,
  Text,
  TextField,
  TimeField,
} from '../../components';
import { useSession } from '../../context/session';
import { useServerRead } from '../../hooks/useFetchedValue';
import { useWorkspace } from '../../hooks/useMember';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { formatTimeZone } from '../../utils/format';
import { WEEKDAY_OPTIONS } from '../../utils/weekdays';

const PRIORITY_ROWS = [
  ['urgent', 'high'],
  ['normal', 'low'],
];

// Hermes cannot list time zones, so the server does.
function TimeZoneSheet(props) {
  const { value: timeZones, status } = useServerRead(workspaceCommands.listTimeZones, {});
  const options = (timeZones ?? []).map((value) => ({ value, label: formatTimeZone(value) }));
  return <OptionSheet {...props} options={options} status={status} />;
}

export function ScheduleScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { timeZone, businessHours, slaHours } = useWorkspace();
  const form = useSchemaForm(workspaceCommands.setSchedule.schema, {
    timeZone,
    businessHours,
    slaHours: Object.fromEntries(
      Object.entries(slaHours).map(([priority, hours]) => [priority, String(hours)]),
    ),
  });

  return (
    <FormScreen
      title={t('workspace.schedule')}
      form={form}
      onSubmit={(values) => session.call(workspaceCommands.setSchedule, values)}
    >
      <PickerField
        form={form}
        name="timeZone"
        icon="globe-outline"
        label={t('workspace.timeZone')}
        formatValue={formatTimeZone}
        renderPicker={(picker) => <TimeZoneSheet {...picker} />}
      />
      <SelectField
        isMultiple
        form={form}
        name="businessHours.days"
        icon="calendar-outline"
        label={t('workspace.workingDays')}
        options={WEEKDAY_OPTIONS}
      />
      <Row gap={12} align="flex-start">
        <TimeField grow form={form} name="businessHours.start" label={t('workspace.opens')} />
        <TimeField grow form={form} name="businessHours.end" label={t('workspace.closes')} />
      </Row>
      <Column gap={2}>
        <Text variant="heading">{t('workspace.slaTitle')}</Text>
        <Text variant="small" color="textSecondary">
          {t('workspace.slaMessage')}
        </Text>
      </Column>
      {PRIORITY_ROWS.map((priorities) => (
        <Row key={priorities[0]} gap={12} align="flex-start">
          {priorities.map((priority) => (
            <TextField
              grow
              key={priority}
              form={form}
              name={`slaHours.${priority}`}
              type="decimal"
              label={t(`workspace.slaLabels.${priority}`)}
            />
          ))}
        </Row>
      ))}
    </FormScreen>
  );
}
