import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from "react";
import type { Conversation, ConversationView } from "@/lib/chat/Conversation";
import { seqOf, type Row } from "@/lib/chat/rows";
import { usePrependAnchor } from "./usePrependAnchor";

/** This close to the foot, in points, counts as being there. */
const FOOT_SLACK = 48;
/** The next page is fetched this many rows before it is needed. */
const ROWS_AHEAD = 20;
/** FlashList's own corrections, which can undo a scroll to the foot, are over by then. */
const SETTLED_MS = 150;

interface ListPosition {
  atFoot: boolean;
  listProps: Partial<FlashListProps<Row>> & { ref: RefObject<FlashListRef<Row> | null> };
}

function indexOfSeq(rows: Row[], seq: number | null): number | undefined {
  const index = seq === null ? -1 : rows.findIndex((row) => (seqOf(row) ?? 0) >= seq);
  return index < 0 ? undefined : index;
}

/**
 * FlashList guesses its opening offset and waits for a scroll event to correct it. A list too short
 * to scroll sends none, and would be drawn as if scrolled past its rows.
 */
function rewindIfShort(list: FlashListRef<Row> | null): void {
  if (!list || list.getAbsoluteLastScrollOffset() <= 0) return;
  const header = list.getFirstItemOffset();
  if (header + list.getChildContainerDimensions().height > list.getWindowSize().height) return;
  void list.scrollToIndex({ index: 0, viewOffset: -header, animated: false });
}

/**
 * Keeps the list on the newest message until the reader scrolls back, fetches pages ahead of them
 * and reports what they have seen. FlashList's own following can't be turned off while newer
 * pages of history load, and its edge callbacks don't fire again after a short page.
 */
export function useListPosition(
  conversation: Conversation,
  view: ConversationView,
  rows: Row[],
  reading: boolean,
): ListPosition {
  const list = useRef<FlashListRef<Row>>(null);
  const [initialScrollIndex] = useState(() => indexOfSeq(rows, view.landing.seq));
  const [atFoot, setAtFoot] = useState(initialScrollIndex === undefined);
  const [loaded, setLoaded] = useState(false);
  const following = useRef(atFoot);
  const size = useRef({ offset: 0, content: 0, window: 0 });
  const contentAtLastScroll = useRef(0);
  const landed = useRef(view.landing);
  const secondSnap = useRef<ReturnType<typeof setTimeout>>(undefined);
  const onCommitLayoutEffect = usePrependAnchor(list, { loaded, following, landing: view.landing });

  function setFollowing(value: boolean): void {
    following.current = value;
    conversation.scrolledBack = !value;
    setAtFoot(value);
  }

  function takeStock(): void {
    if (!loaded || !list.current) return;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    if (startIndex >= 0 && startIndex < ROWS_AHEAD && !view.paging.older)
      void conversation.viewport.load("older");
    if (endIndex >= rows.length - ROWS_AHEAD && !view.paging.newer)
      void conversation.viewport.load("newer");
    conversation.viewport.bookmark = following.current ? null : (seqOf(rows[startIndex]) ?? null);
    // The last messages may have no row of their own, if their author is blocked.
    const seen = following.current ? view.messages.at(-1)?.seq : seqOf(rows[endIndex]);
    if (reading && seen) conversation.seen(seen);
  }

  function isAtFoot(): boolean {
    const { offset, content, window } = size.current;
    return !view.hasNewer && content > 0 && content - window - offset < FOOT_SLACK;
  }

  function snapToFoot(): void {
    if (following.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function resized(): void {
    if (!loaded) return;
    if (reading && !following.current) setFollowing(isAtFoot());
    if (reading && following.current) {
      snapToFoot();
      clearTimeout(secondSnap.current);
      secondSnap.current = setTimeout(snapToFoot, SETTLED_MS);
    }
    takeStock();
  }

  useEffect(() => () => clearTimeout(secondSnap.current), []);

  const onRowsChanged = useEffectEvent(takeStock);
  useEffect(() => onRowsChanged(), [rows]);

  const onShown = useEffectEvent(resized);
  useEffect(() => onShown(), [loaded, reading]);

  const onLanding = useEffectEvent(() => {
    const index = indexOfSeq(rows, view.landing.seq);
    if (index === undefined) {
      setFollowing(true);
      list.current?.scrollToEnd({ animated: false });
    } else {
      setFollowing(size.current.content <= size.current.window);
      void list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
    }
  });
  useEffect(() => {
    if (landed.current !== view.landing) onLanding();
    landed.current = view.landing;
  }, [view.landing]);

  return {
    atFoot,
    listProps: {
      ref: list,
      initialScrollIndex,
      onCommitLayoutEffect,
      onLoad() {
        rewindIfShort(list.current);
        // FlashList keeps returning to the initial index at first, so no page may shift it yet.
        setTimeout(() => setLoaded(true), initialScrollIndex === undefined ? 0 : SETTLED_MS);
      },
      onLayout({ nativeEvent }) {
        size.current.window = nativeEvent.layout.height;
        resized();
      },
      onContentSizeChange(_width, height) {
        size.current.content = height;
        resized();
      },
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        // Rows that arrive or are measured shift the offset too, but by no more than they add.
        const reflow = Math.abs(contentSize.height - contentAtLastScroll.current);
        const movedBack = size.current.offset - contentOffset.y > reflow;
        contentAtLastScroll.current = contentSize.height;
        size.current = {
          offset: contentOffset.y,
          content: contentSize.height,
          window: layoutMeasurement.height,
        };
        if (loaded && (movedBack || isAtFoot())) setFollowing(isAtFoot());
        takeStock();
      },
    },
  };
}
