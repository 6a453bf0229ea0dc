import { addDays } from '@rovedesk/backend/domain/dates.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, TextField } from '../../../components';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useToday } from '../../../hooks/useToday';
import { ContactField } from '../../clients/ContactField';
import { DraftEditor } from './DraftEditor';
import { buildBlankLine, LineEditor } from './LineEditor';
import { LiveTotal } from './LiveTotal';

const FIRST_DEFAULTS = { terms: '', taxPct: 0 };

/** The editor of quotes and invoices. A new one's `dateField` is `defaultDayCount` days from today. */
export function PricedDraftEditor({ type, dateField, defaultDayCount }) {
  const { t } = useTranslation();
  const today = useToday();
  const [lastUsed, setLastUsed] = useDeviceValue(`salesDefaults:${type}`, FIRST_DEFAULTS);

  function renderFields(form) {
    return (
      <>
        <ClientContactField form={form} />
        <TextField form={form} name="title" label={t('sales.fields.title')} />
        <LineEditor form={form} />
        <DateField form={form} name={dateField} label={t(`sales.fields.${dateField}`)} minDate={today} />
        <TextField
          multiline
          form={form}
          name="terms"
          label={t(`sales.${type}.terms`)}
          hint={t('sales.editor.termsHint')}
        />
      </>
    );
  }

  return (
    <DraftEditor
      type={type}
      blankValues={{ contactId: null, lines: [buildBlankLine(lastUsed.taxPct)], terms: lastUsed.terms }}
      freshValues={{ [dateField]: addDays(today, defaultDayCount) }}
      clientDependentField="contactId"
      renderFields={renderFields}
      renderAccessory={(form) => <LiveTotal form={form} />}
      onQueued={({ terms, lines }) => setLastUsed({ terms, taxPct: lines[0].taxPct })}
    />
  );
}

function ClientContactField({ form }) {
  const clientId = useWatch({ control: form.control, name: 'clientId' });
  return <ContactField isClearable form={form} name="contactId" clientId={clientId} />;
}
