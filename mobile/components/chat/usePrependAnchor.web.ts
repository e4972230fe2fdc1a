import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import type { Row } from "@/lib/chat/rows";
import type { PrependAnchor } from "./usePrependAnchor";

const LISTENS_AGAIN_MS = 110;

interface Place {
  firstKey: string | undefined;
  key: string;
  /** From the top of the window to that row. */
  gap: number;
}

function placeIn(list: FlashListRef<Row>, scroller: HTMLElement): Place | undefined {
  const rows = list.props.data ?? [];
  // A header's height below the window's top: rows above that may be new and not yet measured.
  const top = scroller.scrollTop - 1;
  const index = rows.findIndex((_, each) => (list.getLayout(each)?.y ?? 0) >= top);
  const row = rows[index];
  return (
    row && {
      firstKey: rows[0]?.key,
      key: row.key,
      gap: (list.getLayout(index)?.y ?? 0) - scroller.scrollTop,
    }
  );
}

/**
 * In a browser FlashList corrects for each newly measured row from the last offset that it heard
 * of, and after a prepend it stops listening for a while, so it drifts. The returned
 * `onCommitLayoutEffect` puts the reader's row back.
 */
export const usePrependAnchor: PrependAnchor = (list, { loaded, following, landing }) => {
  const place = useRef<Place>(undefined);
  /** A later landing, which scrolls the list on purpose, ends the hold. */
  const heldSince = useRef<typeof landing>(undefined);

  useEffect(() => {
    const scroller: HTMLElement | undefined = loaded
      ? list.current?.getScrollableNode()
      : undefined;
    if (!scroller) return;
    const remember = (): void => {
      if (list.current) place.current = placeIn(list.current, scroller);
    };
    scroller.addEventListener("scroll", remember, { passive: true });
    return () => scroller.removeEventListener("scroll", remember);
  }, [list, loaded]);

  return () => {
    if (!loaded || !list.current) return;
    const scroller: HTMLElement = list.current.getScrollableNode();
    const rows = list.current.props.data ?? [];
    const held = place.current;
    if (held && held.firstKey !== rows[0]?.key) {
      heldSince.current = landing;
      // Until it hears the true offset, it may leave rows at the foot of the window undrawn.
      setTimeout(() => scroller.dispatchEvent(new Event("scroll")), LISTENS_AGAIN_MS);
    }
    if (held && heldSince.current === landing && !following.current) {
      const y = list.current.getLayout(rows.findIndex(({ key }) => key === held.key))?.y;
      if (y !== undefined && Math.abs(y - held.gap - scroller.scrollTop) >= 1)
        scroller.scrollTop = y - held.gap;
    }
    place.current = placeIn(list.current, scroller);
  };
};
