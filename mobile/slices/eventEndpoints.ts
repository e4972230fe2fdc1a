import { DAY } from "@paddlerack/core/durations";
import type {
  EventDetail,
  EventSummary,
  NudgeResult,
  RsvpResult,
  Unanswered,
} from "@paddlerack/core/events/event";
import type { SeriesPreview, SeriesPreviewQuery } from "@paddlerack/core/events/forms";
import type { Answer, HistoryItem, HostAddition, NewGuest } from "@paddlerack/core/events/rsvp";
import type { Page } from "@paddlerack/core/fields";
import type { ThunkAction, ThunkDispatch, UnknownAction } from "@reduxjs/toolkit";
import { noteServerTime, serverNow } from "@/services/events/serverClock";
import { skipOfflineCopy } from "@/store/offlineCopies";
import { api, type Tag } from "./api";
import { snapshotsHeard } from "./rosterNews";

/** One group's games, or with no `groupId` the personal calendar. */
export interface CalendarView {
  groupId?: string;
}

export const PERSONAL: CalendarView = {};
export const ALL_GAME_TAGS: Tag[] = ["Event", "Calendar"];

const CALENDAR_LIMIT = 500;
const PAST_PAGE = 20;

const gameTag = (_data: unknown, _error: unknown, id: string): { type: "Event"; id: string }[] => [
  { type: "Event", id },
];

const cursorPaging = {
  initialPageParam: "",
  getNextPageParam: (page: Page<unknown>): string | null => page.cursor,
};

type CacheState = { api: ReturnType<typeof api.reducer> };
type Thunk = ThunkAction<void, CacheState, undefined, UnknownAction>;

interface Lifecycle<Data> {
  dispatch: ThunkDispatch<CacheState, undefined, UnknownAction>;
  queryFulfilled: Promise<{ data: Data }>;
}

/** Dispatches what follows from a call's answer. Its failure is reported elsewhere. */
function whenAnswered<Data>(actionFor: (data: Data) => UnknownAction | Thunk) {
  return async (_arg: unknown, { dispatch, queryFulfilled }: Lifecycle<Data>): Promise<void> => {
    const answer = await queryFulfilled.catch(() => null);
    if (answer) dispatch(actionFor(answer.data));
  };
}

function newerOf(held: EventDetail, arrived: EventDetail): EventDetail {
  return arrived.version >= held.version ? arrived : held;
}

const hearGame = whenAnswered((game: EventSummary) => snapshotsHeard([game]));

export const gameQueries = api
  .enhanceEndpoints({ addTagTypes: ["Event", "Calendar", "Unanswered"] })
  .injectEndpoints({
    endpoints: (build) => ({
      game: build.query<EventDetail, string>({
        query: (id) => `/events/${id}`,
        transformResponse(game: EventDetail) {
          noteServerTime(game.serverTime);
          return game;
        },
        // A slow fetch may land after the answer to a later write.
        merge: newerOf,
        providesTags: gameTag,
        onQueryStarted: hearGame,
      }),
      gameSummary: build.query<EventSummary, string>({
        query: (id) => `/events/${id}/summary`,
        providesTags: gameTag,
        onQueryStarted: hearGame,
      }),
      calendar: build.query<Page<EventSummary>, CalendarView>({
        query: ({ groupId }) => ({
          url: "/calendar",
          // From a day back, so that someone running late still finds a game that is under way.
          params: {
            groupId,
            from: new Date(serverNow() - DAY).toISOString(),
            limit: CALENDAR_LIMIT,
          },
        }),
        providesTags: ["Calendar"],
        onQueryStarted: whenAnswered(({ items }: Page<EventSummary>) => snapshotsHeard(items)),
      }),
      pastGames: build.infiniteQuery<Page<EventSummary>, CalendarView, string>({
        infiniteQueryOptions: cursorPaging,
        query: ({ queryArg: { groupId }, pageParam }) => ({
          url: "/calendar",
          params: {
            groupId,
            order: "desc",
            to: new Date(serverNow()).toISOString(),
            limit: PAST_PAGE,
            cursor: pageParam || undefined,
          },
        }),
        keepUnusedDataFor: 0,
      }),
      rosterHistory: build.infiniteQuery<Page<HistoryItem>, string, string>({
        infiniteQueryOptions: cursorPaging,
        query: ({ queryArg: id, pageParam }) => ({
          url: `/events/${id}/history`,
          params: { cursor: pageParam || undefined },
        }),
        keepUnusedDataFor: 0,
      }),
      unansweredMembers: build.query<Unanswered, string>({
        query: (id) => `/events/${id}/unanswered`,
        providesTags: (_data, _error, id) => [{ type: "Unanswered", id }],
      }),
      seriesPreview: build.query<SeriesPreview, SeriesPreviewQuery>({
        query: (params) => ({ url: "/series/preview", params }),
      }),
    }),
  });

skipOfflineCopy("pastGames", "rosterHistory", "unansweredMembers", "seriesPreview");

/** Takes in the game that a write answered with, unless a newer copy is held. */
export function gameReceived(game: EventDetail): Thunk {
  return (dispatch, getState) => {
    const { endpoints, util } = gameQueries;
    const held = endpoints.game.select(game.id)(getState()).data;
    dispatch(snapshotsHeard([game]));
    // Patching, unlike an upsert, lets a fetch that is under way still land.
    if (held) dispatch(util.updateQueryData("game", game.id, () => newerOf(held, game)));
    else dispatch(util.upsertQueryEntries([{ endpointName: "game", arg: game.id, value: game }]));
  };
}

const hearWrittenGame = whenAnswered(gameReceived);

interface Entry {
  id: string;
  entryId: string;
}

export const rosterWrites = gameQueries.injectEndpoints({
  endpoints: (build) => ({
    answerGame: build.mutation<RsvpResult, { id: string } & Answer>({
      query: ({ id, ...body }) => ({ method: "PUT", url: `/events/${id}/rsvp`, body }),
      extraOptions: { quiet: ["dupr_missing", "dupr_out_of_range"] },
      onQueryStarted: whenAnswered(
        ({ eventId, state, position, unacknowledged, ...counts }: RsvpResult) =>
          snapshotsHeard([{ ...counts, id: eventId, myRsvp: { state, position, unacknowledged } }]),
      ),
      // A refusal means that the copy on screen is out of date.
      invalidatesTags: (result, _error, { id }) =>
        result ? [] : [{ type: "Event", id }, "Calendar"],
    }),
    acknowledgeSpot: build.mutation<EventDetail, string>({
      query: (id) => ({ method: "POST", url: `/events/${id}/rsvp/acknowledge` }),
      onQueryStarted: hearWrittenGame,
    }),
    bringGuest: build.mutation<EventDetail, { id: string } & NewGuest>({
      query: ({ id, ...body }) => ({ method: "POST", url: `/events/${id}/guests`, body }),
      onQueryStarted: hearWrittenGame,
    }),
    addToRoster: build.mutation<EventDetail, { id: string } & HostAddition>({
      query: ({ id, ...body }) => ({ method: "POST", url: `/events/${id}/roster`, body }),
      onQueryStarted: hearWrittenGame,
    }),
    removeFromRoster: build.mutation<EventDetail, Entry>({
      query: ({ id, entryId }) => ({ method: "DELETE", url: `/events/${id}/roster/${entryId}` }),
      onQueryStarted: hearWrittenGame,
    }),
    moveToFront: build.mutation<EventDetail, Entry>({
      query: ({ id, entryId }) => ({
        method: "POST",
        url: `/events/${id}/roster/${entryId}/front`,
      }),
      onQueryStarted: hearWrittenGame,
    }),
    nudgeUnanswered: build.mutation<NudgeResult, string>({
      query: (id) => ({ method: "POST", url: `/events/${id}/nudge` }),
      invalidatesTags: (_data, _error, id) => [{ type: "Unanswered", id }],
    }),
  }),
});

export const {
  useGameQuery,
  useGameSummaryQuery,
  useCalendarQuery,
  usePastGamesInfiniteQuery,
  useRosterHistoryInfiniteQuery,
  useUnansweredMembersQuery,
  useSeriesPreviewQuery,
  useAnswerGameMutation,
  useAcknowledgeSpotMutation,
  useBringGuestMutation,
  useAddToRosterMutation,
  useRemoveFromRosterMutation,
  useMoveToFrontMutation,
  useNudgeUnansweredMutation,
} = rosterWrites;
