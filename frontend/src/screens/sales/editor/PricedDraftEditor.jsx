import { addDays } from '@rovedesk/backend/domain/dates.js';
import { memo } from 'react';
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

const PricedFields = memo(function PricedFields({ form, type, dateField, today }) {
  const { t } = useTranslation();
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
});

/** The editor of quotes and invoices. A new one's `dateField` is `defaultDayCount` days from today. */
export function PricedDraftEditor({ type, dateField, defaultDayCount }) {
  const today = useToday();
  const [lastUsed, setLastUsed] = useDeviceValue(`salesDefaults:${type}`, FIRST_DEFAULTS);

  function saveDefaults({ terms, lines: [{ taxPct }] }) {
    if (terms !== lastUsed.terms || taxPct !== lastUsed.taxPct) setLastUsed({ terms, taxPct });
  }

  return (
    <DraftEditor
      type={type}
      blankValues={{ contactId: null, lines: [buildBlankLine(lastUsed.taxPct)], terms: lastUsed.terms }}
      freshValues={{ [dateField]: addDays(today, defaultDayCount) }}
      clientDependentField="contactId"
      renderFields={(form) => <PricedFields form={form} type={type} dateField={dateField} today={today} />}
      renderAccessory={(form) => <LiveTotal form={form} />}
      onQueued={saveDefaults}
    />
  );
}

function ClientContactField({ form }) {
  const clientId = useWatch({ control: form.control, name: 'clientId' });
  return <ContactField isClearable form={form} name="contactId" clientId={clientId} />;
}
