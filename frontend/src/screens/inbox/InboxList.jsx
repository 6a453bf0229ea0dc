import { useIsFocused } from '@react-navigation/native';
import { getNextWorkingMorning } from '@rovedesk/backend/domain/businessHours.js';
import { MAX_BULK_TICKET_COUNT } from '@rovedesk/backend/domain/tickets.js';
import { parseView } from '@rovedesk/backend/domain/ticketViews.js';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useCallback } from 'react';
import { RecordList, Screen, SplitView } from '../../components';
import { useSession } from '../../context/session';
import { usePermission, useWorkspace } from '../../hooks/useMember';
import { useTicketActions } from '../ticket/useTicketActions';
import { useTicketEditor } from '../ticket/useTicketEditor';
import { BulkBar } from './BulkBar';
import { InboxActions, SelectionActions, ViewTabs, ViewTitle } from './InboxHeader';
import { SelectableRow } from './SelectableRow';
import { HighlightedIdsContext, SwipeableTicketRow } from './SwipeableTicketRow';
import { useInboxView } from './useInboxView';
import { useTicketSelection } from './useTicketSelection';
import { useViewCount } from './useViewCount';
import { useViewTickets } from './useViewTickets';

function getEmptyState({ view, tab, setView }, { deskAddress }, canEdit) {
  const describesView = view === 'archived' ? tab !== 'closed' : tab === 'open';
  const messageKey = describesView ? `inbox.empty.${parseView(view).type}` : `inbox.emptyTab.${tab}`;
  const actionsByView = {
    mine: { label: t('inbox.showUnassigned'), onPress: () => setView('unassigned') },
    all: { label: t('inbox.newTicket'), onPress: () => router.push('/tickets/new') },
  };
  return {
    icon: 'file-tray-outline',
    title: t('inbox.emptyTitle'),
    message: t(messageKey, { deskAddress }),
    action: canEdit && tab === 'open' && actionsByView[view],
  };
}

/** The Inbox's list. On a tablet, `detail` shows the ticket with `activeTicketId` beside it. */
export function InboxList({ activeTicketId, detail, onOpenTicket }) {
  const { memberId } = useSession();
  const workspace = useWorkspace();
  const canEdit = usePermission('desk.work');
  const isFocused = useIsFocused();
  const actions = useTicketActions();
  const inboxView = useInboxView();
  const { view, tab } = inboxView;
  const listKey = `${view}/${tab}`;
  const result = useViewTickets(view, tab);
  const openCount = useViewCount(view, 'open');
  const snoozedCount = useViewCount(view, 'snoozed');
  // Closed has no count, because its cost would grow with the workspace.
  const countsByTab = { open: openCount.value, snoozed: snoozedCount.value };
  const selection = useTicketSelection(result, listKey);
  const { isSelecting, selectedIds, selectedTickets, stopSelecting } = selection;
  const { openEditor, editorSheet } = useTicketEditor({ onSaved: stopSelecting });

  const snoozeUntilMorning = useCallback(
    (ticket) => {
      const changeAction = {
        label: t('ticket.actions.change'),
        onPress: () => openEditor('snooze', [ticket]),
      };
      actions.snooze([ticket], getNextWorkingMorning(Date.now(), workspace), [changeAction]);
    },
    [actions, openEditor, workspace],
  );

  async function refreshList() {
    await result.refresh();
    openCount.refetch();
    snoozedCount.refetch();
  }

  function renderRow(ticket) {
    return (
      <SelectableRow
        ticket={ticket}
        isSelecting={isSelecting}
        isSelected={selectedIds.has(ticket.id)}
        onToggle={selection.toggleTicket}
      >
        <SwipeableTicketRow
          ticketId={ticket.id}
          canEdit={canEdit}
          canTake={ticket.assigneeId !== memberId}
          onOpen={onOpenTicket}
          onToggle={selection.toggleTicket}
          onTake={actions.take}
          onSnooze={snoozeUntilMorning}
        />
      </SelectableRow>
    );
  }

  const browsingProps = {
    title: (
      <ViewTitle
        view={view}
        tab={tab}
        label={inboxView.label}
        count={countsByTab[tab]}
        onChange={inboxView.setView}
      />
    ),
    actions: canEdit && (
      <InboxActions hasTickets={result.records.length > 0} onSelect={selection.startSelecting} />
    ),
  };
  const selectingProps = {
    title: t('inbox.selection.count', { count: selectedTickets.length }),
    subtitle: selectedIds.size === MAX_BULK_TICKET_COUNT && t('inbox.selection.limit'),
    actions: <SelectionActions onSelectAll={selection.selectAll} onClose={stopSelecting} />,
    // The bar handles the back button, which it must not do from behind another screen.
    footer: isFocused && <BulkBar tickets={selectedTickets} onEdit={openEditor} onClose={stopSelecting} />,
  };
  const placeholder = {
    icon: 'mail-open-outline',
    title: t('inbox.placeholderTitle'),
    message: t('inbox.placeholderMessage'),
  };

  return (
    <SplitView detail={detail} placeholder={result.records.length > 0 && placeholder}>
      <Screen
        isScrollable={false}
        toolbar={<ViewTabs tab={tab} countsByTab={countsByTab} onChange={inboxView.setTab} />}
        {...(isSelecting ? selectingProps : browsingProps)}
      >
        <HighlightedIdsContext value={isSelecting ? selectedIds : new Set([activeTicketId])}>
          <RecordList
            key={listKey}
            result={{ ...result, refresh: refreshList }}
            empty={getEmptyState(inboxView, workspace, canEdit)}
            renderRow={renderRow}
          />
        </HighlightedIdsContext>
        {editorSheet}
      </Screen>
    </SplitView>
  );
}
