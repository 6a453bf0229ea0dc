import { memo, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Segments, StateScreen, Text } from '../../components';
import { useSession } from '../../context/session';
import { usePermission } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecord';
import { PresenceRow } from '../chat/PresenceRow';
import { TeamChat } from '../chat/TeamChat';
import { useUnreadNoteCount } from '../chat/useUnreadNoteCount';
import { FileSenderNotice } from '../clients/FileSenderNotice';
import { ReplyBar } from '../composer/ReplyBar';
import { HighlightedText } from '../search/HighlightedText';
import { MatchBar } from '../search/MatchBar';
import { useTicketMatches } from '../search/useTicketMatches';
import { Thread } from '../thread/Thread';
import { TimerButton } from '../time/TimerButton';
import { ThreadPrefetch } from './ThreadPrefetch';
import { TicketChips } from './TicketChips';
import { formatClientName, formatSubject, formatTicketNumber } from './ticketLabels';
import { TicketMenu } from './TicketMenu';
import { TicketProperties } from './TicketProperties';
import { TicketReadMarker } from './TicketReadMarker';
import { useTicketEditor } from './useTicketEditor';

const TicketSegments = memo(function TicketSegments({ ticketId, value, onChange }) {
  const { t } = useTranslation();
  const options = [
    { value: 'mail', label: t('ticket.segments.mail') },
    { value: 'team', label: t('ticket.segments.team'), count: useUnreadNoteCount(ticketId) },
    { value: 'details', label: t('ticket.segments.details') },
  ];
  return <Segments label={t('ticket.segmentsLabel')} options={options} value={value} onChange={onChange} />;
});

/** Mounts `children` in a later render, so that the ticket's header paints first. */
function Deferred({ children }) {
  return useDeferredValue(true, false) && children;
}

function LoadedTicket({ ticket, highlightText, initialSegment = 'mail', onLeave }) {
  const { recordCache } = useSession();
  const canEdit = usePermission('desk.work');
  const [segment, setSegment] = useState(initialSegment);
  const highlight = useTicketMatches({ ticket, text: highlightText, onSegmentChange: setSegment });
  const { openEditor, editorSheet } = useTicketEditor();
  const editField = useCallback(
    (name) => openEditor(name, [recordCache.getRecord(`tickets/${ticket.id}`)]),
    [openEditor, recordCache, ticket.id],
  );
  const onEdit = canEdit ? editField : undefined;

  return (
    <Screen
      isScrollable={segment === 'details'}
      title={
        <Text role="heading" variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          <HighlightedText text={formatSubject(ticket)} sourceId={ticket.id} highlight={highlight} />
        </Text>
      }
      subtitle={`${formatTicketNumber(ticket)} · ${formatClientName(ticket)}`}
      actions={
        <>
          {canEdit && <TimerButton ticket={ticket} />}
          <TicketMenu ticket={ticket} onEdit={onEdit} onLeave={onLeave} />
        </>
      }
      toolbar={
        <>
          <TicketChips ticket={ticket} onEdit={onEdit} />
          <Deferred>
            <PresenceRow ticketId={ticket.id} />
            <TicketReadMarker ticket={ticket} />
          </Deferred>
          <TicketSegments ticketId={ticket.id} value={segment} onChange={setSegment} />
          {highlight && <MatchBar highlight={highlight} />}
          {editorSheet}
        </>
      }
      footer={canEdit && segment === 'mail' && <ReplyBar ticket={ticket} />}
    >
      {segment === 'mail' && (
        <Deferred>
          <Thread ticket={ticket} header={<FileSenderNotice ticket={ticket} />} highlight={highlight} />
        </Deferred>
      )}
      {segment === 'team' && <TeamChat ticket={ticket} highlight={highlight} />}
      {segment === 'details' && <TicketProperties ticket={ticket} onEdit={onEdit} />}
    </Screen>
  );
}

/** A ticket, as a page or beside a list. `onLeave` is called after the member marks it unread. */
export function TicketDetail({ ticketId, ...props }) {
  const { t } = useTranslation();
  const result = useRecord(`tickets/${ticketId}`);
  if (result.record) return <LoadedTicket {...props} ticket={result.record} />;
  return (
    <>
      <StateScreen title={t('ticket.title')} result={result} />
      {result.status === 'loading' && <ThreadPrefetch ticketId={ticketId} />}
    </>
  );
}
