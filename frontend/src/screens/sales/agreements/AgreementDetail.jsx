import { isAwaitingSignature } from '@rovedesk/backend/domain/agreements.js';
import { agreementCommands } from '@rovedesk/backend/domain/commands/agreements.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, RowGroup } from '../../../components';
import { useToaster } from '../../../context/ToastProvider';
import { formatDateTime } from '../../../utils/format';
import { DocumentScreen } from '../document/DocumentScreen';
import { SendSheet } from '../document/SendSheet';
import { describeStatus } from '../StatusBadge';
import { TextSection } from '../TextSection';
import { useOnlineAction } from '../useOnlineAction';

export function AgreementDetail({ record: agreement, onDeleted }) {
  const { t } = useTranslation();
  const toaster = useToaster();
  const { isRunning, runCommand } = useOnlineAction();
  const [isSendSheetOpen, setIsSendSheetOpen] = useState(false);
  const isOut = agreement.status === 'out';
  const awaitedSigners = isOut ? agreement.signers.filter(isAwaitingSignature) : [];

  function resendTo(recipientIds) {
    const message = t('sales.agreement.resent', { count: recipientIds.length });
    runCommand(
      agreementCommands.resend,
      { id: agreement.id, recipientIds },
      { onSuccess: () => toaster.show({ message }) },
    );
  }

  function voidAgreement() {
    runCommand(agreementCommands.void, { id: agreement.id }, { promptKey: 'voidAgreement' });
  }

  return (
    <DocumentScreen
      type="agreement"
      record={agreement}
      isBusy={isRunning}
      links={[{ type: 'contract', id: agreement.contractId, label: t('sales.contract.name') }]}
      buttons={[
        isOut && {
          label: t('sales.agreement.remindAll', { count: awaitedSigners.length }),
          icon: 'notifications-outline',
          onPress: () => resendTo(awaitedSigners.map(({ id }) => id)),
        },
      ]}
      menuActions={[
        ...awaitedSigners.map(({ id, email }) => ({
          label: t('sales.agreement.remindOne', { email }),
          icon: 'notifications-outline',
          onPress: () => resendTo([id]),
        })),
        isOut && {
          label: t('sales.agreement.void'),
          icon: 'ban-outline',
          tone: 'red',
          onPress: voidAgreement,
        },
      ]}
      onSend={() => setIsSendSheetOpen(true)}
      onResend={(recipientId) => resendTo([recipientId])}
      onDeleted={onDeleted}
    >
      <RowGroup title={t('sales.agreement.signers')}>
        {agreement.signers.map(({ id, name, email, status, at }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            label={name}
            hint={at ? `${email}\n${formatDateTime(at)}` : email}
            badge={(isOut || status !== 'pending') && describeStatus(status)}
          />
        ))}
      </RowGroup>
      <TextSection title={t('sales.fields.text')} text={agreement.text} />
      {isSendSheetOpen && (
        <SendSheet type="agreement" record={agreement} onClose={() => setIsSendSheetOpen(false)} />
      )}
    </DocumentScreen>
  );
}
