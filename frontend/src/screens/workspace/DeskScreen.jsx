import { workspaceCommands } from '@rovedesk/backend/domain/commands/workspace.js';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../components';
import { useSession } from '../../context/session';
import { useWorkspace } from '../../hooks/useMember';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export function DeskScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { name, deskName, deskAddress, maxMessageMegabytes } = useWorkspace();
  const form = useSchemaForm(workspaceCommands.setDesk.schema, {
    name,
    deskName,
    deskAddress,
    maxMessageMegabytes: String(maxMessageMegabytes),
  });

  return (
    <FormScreen
      title={t('workspace.desk')}
      form={form}
      onSubmit={(values) => session.call(workspaceCommands.setDesk, values)}
    >
      <TextField
        form={form}
        name="name"
        icon="business-outline"
        label={t('workspace.companyName')}
        hint={t('workspace.companyNameHint')}
      />
      <TextField
        form={form}
        name="deskName"
        icon="headset-outline"
        label={t('workspace.deskName')}
        hint={t('workspace.deskNameHint')}
      />
      <TextField
        form={form}
        name="deskAddress"
        type="email"
        label={t('workspace.deskAddress')}
        hint={t('workspace.deskAddressHint')}
      />
      <TextField
        form={form}
        name="maxMessageMegabytes"
        type="decimal"
        icon="attach"
        label={t('workspace.maxMessageSize')}
        hint={t('workspace.maxMessageSizeHint')}
      />
    </FormScreen>
  );
}
