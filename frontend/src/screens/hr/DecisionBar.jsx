import { timeOffCommands } from '@rovedesk/backend/domain/commands/timeOff.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, FormSheet, Row, TextField } from '../../components';
import { useSession } from '../../context/session';
import { useSchemaForm } from '../../hooks/useSchemaForm';

function DecisionSheet({ requestId, status, onClose }) {
  const { t } = useTranslation();
  const { call } = useSession();
  const form = useSchemaForm(timeOffCommands.decide.schema, { requestId, status, note: '' });
  return (
    <FormSheet
      title={t(`hr.decision.${status}.title`)}
      submitLabel={t(`hr.decision.${status}.submit`)}
      form={form}
      onSubmit={(input) => call(timeOffCommands.decide, input)}
      onClose={onClose}
    >
      <TextField
        multiline
        form={form}
        name="note"
        label={t('hr.timeOff.note')}
        hint={t(`hr.decision.${status}.hint`)}
      />
    </FormSheet>
  );
}

export function DecisionBar({ requestId }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState(null);
  return (
    <Row>
      <Column grow>
        <Button
          variant="danger"
          label={t('hr.decision.rejected.label')}
          onPress={() => setStatus('rejected')}
        />
      </Column>
      <Column grow>
        <Button label={t('hr.decision.approved.label')} onPress={() => setStatus('approved')} />
      </Column>
      {status && <DecisionSheet requestId={requestId} status={status} onClose={() => setStatus(null)} />}
    </Row>
  );
}
