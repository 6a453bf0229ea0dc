import { workspaceCommands } from '@rovedesk/backend/domain/commands/workspace.js';
import { TEST_MAIL_PATH } from '@rovedesk/backend/domain/workspace.js';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useCommands } from '../../hooks/useCommands';
import { useMember } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecord';
import { formatDateTime } from '../../utils/format';

export function TestMailRow() {
  const { t } = useTranslation();
  const { call } = useCommands();
  const { email } = useMember();
  const { record: testMail } = useRecord(TEST_MAIL_PATH);
  const hint = testMail
    ? t(`workspace.testMailStates.${testMail.state}`, {
        address: testMail.address,
        reason: testMail.reason,
        time: formatDateTime(testMail.requestedAt),
      })
    : t('workspace.testMailHint', { address: email });

  return (
    <ListRow
      icon="paper-plane"
      tone={testMail?.state === 'failed' ? 'red' : 'green'}
      label={t('workspace.testMail')}
      hint={hint}
      trailing={null}
      onPress={() => call(workspaceCommands.sendTestMail, {})}
    />
  );
}
