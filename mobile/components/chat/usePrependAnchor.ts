import type { FlashListRef } from "@shopify/flash-list";
import type { RefObject } from "react";
import type { Row } from "@/lib/chat/rows";
import type { Landing } from "@/lib/chat/Viewport";

export type PrependAnchor = (
  list: RefObject<FlashListRef<Row> | null>,
  state: { loaded: boolean; following: RefObject<boolean>; landing: Landing },
) => (() => void) | undefined;

/** A phone's scroll view holds its place by itself when older rows arrive. */
export const usePrependAnchor: PrependAnchor = () => undefined;
