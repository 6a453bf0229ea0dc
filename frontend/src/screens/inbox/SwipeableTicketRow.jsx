import { selectionAsync } from 'expo-haptics';
import {
  createContext,
  memo,
  useCallback,
  useContext,
  useDeferredValue,
  useLayoutEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, Row, Text } from '../../components';
import { useSession } from '../../context/session';
import { defineStyles, useAppTheme } from '../../context/theme';
import { useCachedRecord } from '../../hooks/useRecord';
import { TicketSummary } from './TicketSummary';

const SWIPE_THRESHOLD = 88;
const LONG_PRESS_DELAY_MS = 400;

/** The ids of the tickets that are selected, or open beside the list. */
export const HighlightedIdsContext = createContext(new Set());

function SwipeHint({ action, icon, tone, justify }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fill } = useAppTheme().tones[tone];
  return (
    <Row aria-hidden justify={justify} style={[styles.hint, { backgroundColor: fill }]}>
      <Icon name={icon} color={tone} />
      <Text variant="bodyStrong" color={tone}>
        {t(`ticket.actions.${action}`)}
      </Text>
    </Row>
  );
}

const renderTakeHint = () => <SwipeHint action="take" icon="hand-right" tone="green" justify="flex-start" />;
const renderSnoozeHint = () => <SwipeHint action="snooze" icon="moon" tone="amber" justify="flex-end" />;

// A browser follows a touch with a click, which would press whatever the row has just opened under it.
function preventEmulatedClick(event) {
  if (event.cancelable) event.preventDefault();
}

function RowBackground({ ticketId }) {
  const styles = useStyles();
  const isHighlighted = useContext(HighlightedIdsContext).has(ticketId);
  return <View style={[styles.background, isHighlighted && styles.highlighted]} />;
}

const MemoizedTicketSummary = memo(TicketSummary);

// A bulk change reaches every row, so it is drawn after the tap's frame. A recycled row cannot wait.
function CachedTicketSummary({ ticketId }) {
  const ticket = useCachedRecord(`tickets/${ticketId}`);
  const deferredTicket = useDeferredValue(ticket);
  return (
    ticket && <MemoizedTicketSummary ticket={deferredTicket?.id === ticketId ? deferredTicket : ticket} />
  );
}

/**
 * An Inbox row: swipe right takes, swipe left snoozes, and a long press selects. Neither the ticket nor its
 * highlight is a prop, because each render of this component rebuilds its gestures.
 */
export const SwipeableTicketRow = memo(function SwipeableTicketRow({
  ticketId,
  canEdit,
  canTake,
  onOpen,
  onToggle,
  onTake,
  onSnooze,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { recordCache } = useSession();
  const swipeableRef = useRef(null);
  const getTicket = useCallback(() => recordCache.getRecord(`tickets/${ticketId}`), [recordCache, ticketId]);

  // FlashList reuses this component for another ticket, which must not inherit the swipe offset.
  useLayoutEffect(() => swipeableRef.current.reset(), [ticketId]);

  const handlers = {
    activate: () => onOpen(ticketId),
    select: () => onToggle(ticketId),
    take: () => onTake(getTicket()),
    snooze: () => onSnooze(getTicket()),
  };
  const editActionNames = canTake ? ['take', 'snooze', 'select'] : ['snooze', 'select'];
  const actionNames = ['activate', ...(canEdit ? editActionNames : [])];

  // Swipeable rebuilds its worklets whenever this function changes.
  const handleSwipe = useCallback(
    (direction) => {
      selectionAsync();
      swipeableRef.current?.close();
      if (direction === 'right') onTake(getTicket());
      else onSnooze(getTicket());
    },
    [getTicket, onTake, onSnooze],
  );

  function handleLongPress() {
    selectionAsync();
    handlers.select();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={canEdit}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      renderLeftActions={canTake ? renderTakeHint : undefined}
      renderRightActions={renderSnoozeHint}
      onSwipeableWillOpen={handleSwipe}
      containerStyle={styles.container}
    >
      <RowBackground ticketId={ticketId} />
      <RectButton
        accessible
        accessibilityRole="button"
        accessibilityActions={actionNames.map((name) => ({ name, label: t(`ticket.actions.${name}`) }))}
        onAccessibilityAction={({ nativeEvent }) => handlers[nativeEvent.actionName]()}
        tabIndex={0}
        underlayColor={colors.text}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onTouchEnd={preventEmulatedClick}
        onPress={handlers.activate}
        onLongPress={canEdit ? handleLongPress : undefined}
        style={styles.button}
      >
        <CachedTicketSummary ticketId={ticketId} />
      </RectButton>
    </Swipeable>
  );
});

const useStyles = defineStyles(({ colors }) => ({
  container: { borderRadius: 16 },
  button: { margin: 1, borderRadius: 15, overflow: 'hidden' },
  background: {
    ...StyleSheet.absoluteFillObject,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  highlighted: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  hint: { flex: 1, paddingHorizontal: 18 },
}));
