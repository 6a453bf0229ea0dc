import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSession } from '../../context/session';

// Fractions of the list's height: where a target lands, and how low it may start without any scrolling.
const TARGET_POSITION = 0.2;
const UNSCROLLED_LIMIT = 0.6;

/** Brings the point at `position` (0 to 1) of the row at `index` into view; index -1 is the list's header. */
async function revealRow(list, index, position = 0) {
  const { height } = list.getWindowSize();
  const layout = index < 0 ? null : list.getLayout(index);
  if (
    !layout ||
    list.getFirstItemOffset() + layout.y + position * layout.height < UNSCROLLED_LIMIT * height
  ) {
    list.scrollToTop({ animated: false });
    return;
  }
  // Together these need no row height, which is unknown until the row has been drawn.
  const viewOffset = (position - TARGET_POSITION) * height;
  await list.scrollToIndex({ index, viewPosition: position, viewOffset, animated: false });
}

/** Keeps the active search match or the newest message in view. Returns `listProps` for the FlashList. */
export function useThreadScroll({ rows, newestMessage, isSynced }, activeMatch) {
  const { memberId } = useSession();
  const listRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasSynced, setHasSynced] = useState(false);
  // The newest message when the member last scrolled by hand. Later mail then waits behind a button.
  const [seenMessageId, setSeenMessageId] = useState(null);
  if (isSynced && !hasSynced) setHasSynced(true);

  const newestId = newestMessage?.id ?? null;
  const hasUnseenMessage =
    seenMessageId !== null && seenMessageId !== newestId && newestMessage?.authorId !== memberId;
  const findRowIndex = (rowId) => rows.findIndex(({ id }) => id === rowId);

  function showNewestMessage() {
    setSeenMessageId(null);
    revealRow(listRef.current, findRowIndex(newestId));
  }

  const followNewestMessage = useEffectEvent(() => {
    const isHeldByMatch = activeMatch && !newestMessage.pending;
    if (!isHeldByMatch && !hasUnseenMessage) revealRow(listRef.current, findRowIndex(newestId));
  });
  useEffect(() => {
    if (isLoaded && newestId) followNewestMessage();
  }, [isLoaded, hasSynced, newestId]);

  const visitKey = activeMatch?.segment === 'mail' ? activeMatch.visitKey : null;
  const followMatch = useEffectEvent(() =>
    revealRow(listRef.current, findRowIndex(activeMatch.blockId), activeMatch.position),
  );
  useEffect(() => {
    if (isLoaded && visitKey) followMatch();
  }, [isLoaded, hasSynced, visitKey]);

  return {
    hasUnseenMessage,
    showNewestMessage,
    listProps: {
      ref: listRef,
      onLoad: () => setIsLoaded(true),
      onScrollBeginDrag: () => setSeenMessageId(newestId),
    },
  };
}
