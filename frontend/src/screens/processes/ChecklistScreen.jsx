import { checklistCommands } from '@rovedesk/backend/domain/commands/checklists.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card, Icon, IconButton, ListRow, RowGroup, Screen, StateScreen, Text } from '../../components';
import { useCommands } from '../../hooks/useCommands';
import { usePermission } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecord';
import { useTeam } from '../../hooks/useTeam';
import { formatDateTime } from '../../utils/format';
import { navigateBack } from '../../utils/navigation';
import { ClientLinkRow } from '../clients/ClientLinkRow';
import { LinkedTicket } from '../ticket/LinkedTicket';
import { ChecklistProgress } from './ChecklistProgress';
import { useDeleteAction } from './useDeleteAction';

function ChecklistItemRow({ checklist, itemIndex, getMemberName }) {
  const { t } = useTranslation();
  const { submit } = useCommands();
  const canWork = usePermission('desk.work');
  const { text } = checklist.items[itemIndex];
  const tick = checklist.ticks[itemIndex];

  function toggleTick() {
    const input = { checklistId: checklist.id, itemIndex, done: !tick, tickedAt: Date.now() };
    const summary = t(`operations.checklists.${tick ? 'untickSummary' : 'tickSummary'}`, { text });
    submit(checklistCommands.tick, input, { summary });
  }

  return (
    <ListRow
      role="checkbox"
      aria-checked={Boolean(tick)}
      aria-disabled={!canWork}
      leading={
        <Icon
          name={tick ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          color={tick ? 'green' : 'textMuted'}
        />
      }
      label={text}
      labelLines={0}
      hint={tick && `${getMemberName(tick.memberId)} · ${formatDateTime(tick.tickedAt)}`}
      trailing={null}
      onPress={canWork ? toggleTick : undefined}
    />
  );
}

export function ChecklistDetail({ id: checklistId, onDeleted }) {
  const { t } = useTranslation();
  const { getMemberName } = useTeam();
  const canWork = usePermission('desk.work');
  const result = useRecord(`checklists/${checklistId}`);
  const confirmDelete = useDeleteAction({
    command: checklistCommands.delete,
    message: t('operations.checklists.deleteMessage'),
    onDeleted,
  });
  const checklist = result.record;
  if (!checklist) return <StateScreen title={t('operations.checklists.itemTitle')} result={result} />;

  return (
    <Screen
      title={t('operations.checklists.itemTitle')}
      subtitle={checklist.clientName}
      actions={
        canWork && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('operations.checklists.delete')}
            onPress={() => confirmDelete(checklist.title, { checklistId })}
          />
        )
      }
    >
      <Card>
        <Text variant="heading">{checklist.title}</Text>
        <ChecklistProgress checklist={checklist} />
        <Text variant="caption" color="textMuted">
          {t('operations.checklists.startedBy', {
            name: getMemberName(checklist.startedBy),
            time: formatDateTime(checklist.createdAt),
          })}
        </Text>
      </Card>
      <RowGroup title={t('operations.processes.steps')}>
        {checklist.items.map((_, itemIndex) => (
          <ChecklistItemRow
            key={itemIndex}
            checklist={checklist}
            itemIndex={itemIndex}
            getMemberName={getMemberName}
          />
        ))}
      </RowGroup>
      {checklist.ticketId && <LinkedTicket ticketId={checklist.ticketId} />}
      {checklist.clientId && (
        <RowGroup title={t('clients.client')}>
          <ClientLinkRow record={checklist} />
        </RowGroup>
      )}
    </Screen>
  );
}

export function ChecklistScreen() {
  return <ChecklistDetail id={useLocalSearchParams().id} onDeleted={navigateBack} />;
}
