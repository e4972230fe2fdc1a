import type { PlayerList, ReadState, SearchPage } from "@paddlerack/core/chat/channel";
import type { ReportReason } from "@paddlerack/core/chat/inputs";
import { skipOfflineCopy } from "@/store/offlineCopies";
import { api } from "./api";

/** Messages themselves don't pass through here: `lib/chat` keeps them in step. */
export const chatEndpoints = api.enhanceEndpoints({ addTagTypes: ["Blocks"] }).injectEndpoints({
  endpoints: (build) => ({
    blockedPlayers: build.query<PlayerList, undefined>({
      query: () => "/me/blocks",
      providesTags: ["Blocks"],
    }),
    setBlocked: build.mutation<PlayerList, { userId: string; blocked: boolean }>({
      query: ({ userId, blocked }) => ({
        url: `/me/blocks/${userId}`,
        method: blocked ? "PUT" : "DELETE",
      }),
      invalidatesTags: ["Blocks"],
    }),
    setMuted: build.mutation<ReadState, { channelId: string; muted: boolean }>({
      query: ({ channelId, muted }) => ({
        url: `/channels/${channelId}/mute`,
        method: "PUT",
        body: { muted },
      }),
    }),
    reportMessage: build.mutation<object, { channelId: string; seq: number; reason: ReportReason }>(
      {
        query: ({ channelId, seq, reason }) => ({
          url: `/channels/${channelId}/messages/${seq}/report`,
          method: "POST",
          body: { reason },
        }),
      },
    ),
    chatSearch: build.infiniteQuery<SearchPage, { channelId: string; q: string }, number | null>({
      query: ({ queryArg: { channelId, q }, pageParam }) => ({
        url: `/channels/${channelId}/search`,
        params: { q, before: pageParam ?? undefined },
      }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ hasMore, items }) => (hasMore ? items.at(-1)?.seq : undefined),
      },
      // A message that has since been deleted must not linger in old results.
      keepUnusedDataFor: 0,
    }),
  }),
});

skipOfflineCopy("chatSearch");

export const {
  useBlockedPlayersQuery,
  useSetBlockedMutation,
  useSetMutedMutation,
  useReportMessageMutation,
  useChatSearchInfiniteQuery,
} = chatEndpoints;
