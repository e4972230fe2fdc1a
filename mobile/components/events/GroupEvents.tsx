import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Agenda } from "./Agenda";

/** A group's Events tab. It fills its parent to the screen's bottom edge, and scrolls. */
export function GroupEvents({ groupId }: { groupId: string }): ReactNode {
  return <Agenda view={{ groupId }} bottomInset={useSafeAreaInsets().bottom} />;
}
