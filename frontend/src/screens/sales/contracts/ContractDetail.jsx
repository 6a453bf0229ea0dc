import { contractCommands } from '@rovedesk/backend/domain/commands/contracts.js';
import { queryContractAgreements } from '@rovedesk/backend/domain/queries/salesDocuments.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, MenuButton, Notice, RowGroup, Screen } from '../../../components';
import { useToaster } from '../../../context/ToastProvider';
import { useCommands } from '../../../hooks/useCommands';
import { useWorkspace } from '../../../hooks/useMember';
import { useQuery } from '../../../hooks/useQuery';
import { formatDate, formatMoney } from '../../../utils/format';
import { buildUndoAction } from '../../../utils/prompts';
import { describeRecord, formatTerm } from '../describeRecord';
import { FooterButtons } from '../FooterButtons';
import { RelatedRecords } from '../RelatedRecords';
import { RecordSummary } from '../RecordSummary';
import { TextSection } from '../TextSection';
import { useRenewal } from './useRenewal';

function ContractMenu({ contract: { id, title, clientId, status } }) {
  const { t } = useTranslation();
  const toaster = useToaster();
  const { submit } = useCommands();

  function setStatus(nextStatus) {
    const summary = t(`sales.contract.statusSummaries.${nextStatus}`, { title });
    return submit(contractCommands.setStatus, { id, status: nextStatus }, { summary });
  }

  async function endContract() {
    if (!(await setStatus('ended')).ok) return;
    const undoAction = buildUndoAction(() => setStatus('active'));
    toaster.show({ message: t('sales.contract.ended'), actions: [undoAction] });
  }

  const actions = [
    {
      label: t('sales.agreement.new'),
      icon: 'create-outline',
      onPress: () => router.push(`/agreements/new?clientId=${clientId}&contractId=${id}`),
    },
    status === 'active'
      ? { label: t('sales.contract.end'), icon: 'ban-outline', tone: 'red', onPress: endContract }
      : {
          label: t('sales.contract.reactivate'),
          icon: 'arrow-undo-outline',
          onPress: () => setStatus('active'),
        },
  ];
  return <MenuButton title={title} actions={actions} />;
}

export function ContractDetail({ record: contract }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { countdown, quoteButton } = useRenewal(contract);
  const { records: agreements } = useQuery(queryContractAgreements({ contractId: contract.id }));
  const links = [
    { type: 'quote', id: contract.renewalQuoteId, label: t('sales.contract.renewalQuote') },
    ...agreements.map(({ id }) => ({ type: 'agreement', id, label: t('sales.agreement.name') })),
  ];
  const renewButton = {
    label: t('sales.contract.renew'),
    icon: 'refresh',
    onPress: () => router.push(`/contracts/${contract.id}/renew`),
  };

  return (
    <Screen
      title={t('sales.contract.name')}
      subtitle={contract.clientName}
      actions={
        <>
          <IconButton
            icon="pencil"
            label={t('common.edit')}
            onPress={() => router.push(`/contracts/${contract.id}/edit`)}
          />
          <ContractMenu contract={contract} />
        </>
      }
      footer={<FooterButtons buttons={[quoteButton, renewButton]} />}
    >
      <RecordSummary record={contract} {...describeRecord('contract', contract, workspace)} />
      {contract.status === 'active' && (
        <Notice
          icon="calendar"
          tone={countdown.tone}
          message={`${countdown.label} · ${formatDate(contract.renewalDate)}`}
        />
      )}
      <RelatedRecords record={contract} links={links} />
      <TextSection title={t('sales.fields.notes')} text={contract.notes} />
      {contract.pastTerms.length > 0 && (
        <RowGroup title={t('sales.contract.pastTerms')}>
          {contract.pastTerms.map((term, index) => (
            <ListRow
              key={index}
              label={formatTerm(term)}
              value={formatMoney(term.value, workspace.currency)}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
