import type { ChatSummary } from "@paddlerack/core/chat/summary";
import type { NextSummary } from "@/lib/chat/summary";
import { invalidateTags } from "@/slices/api";
import { groupEndpoints } from "@/slices/groupEndpoints";
import { store } from "@/store";

const REFETCH_DELAY_MS = 250;
const selectMyGroups = groupEndpoints.endpoints.myGroups.select(undefined);
let refetchTimer: ReturnType<typeof setTimeout> | undefined;

/** However many reasons come together, the list is fetched once. */
export function refetchSummaries(): void {
  refetchTimer ??= setTimeout(() => {
    refetchTimer = undefined;
    store.dispatch(invalidateTags(["MyGroups"]));
  }, REFETCH_DELAY_MS);
}

/** Changes a group's last message and unread count in the groups list. */
export function reviseSummary(
  channelId: string,
  revise: (summary: ChatSummary) => NextSummary,
): void {
  const { data, isLoading: fetching } = selectMyGroups(store.getState());
  const group = data?.items.find(({ chatChannelId }) => chatChannelId === channelId);
  const next = group && revise(group);
  if (!next || next === group) return;
  // An answer already on its way may be older than this change, and would overwrite it.
  if (next === "stale" || fetching) refetchSummaries();
  if (next === "stale") return;
  store.dispatch(
    groupEndpoints.util.updateQueryData("myGroups", undefined, ({ items }) => {
      const held = items.find(({ id }) => id === group.id);
      if (held) Object.assign(held, next);
    }),
  );
}
