import type { EventSummary } from "@paddlerack/core/events/event";
import type { OwnRsvpUpdate, RsvpUpdate } from "@paddlerack/core/events/socket";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

// The newest counts and own answer heard for each game, whether from a fetch, a write or the
// socket. Screens lay them over their copy of the game, so the order of arrival never matters.

/** The two are versioned apart: hearing new counts says nothing about a missed change of place. */
export interface GameNews {
  counts?: RsvpUpdate;
  own?: OwnRsvpUpdate;
}
type NewsByGame = Record<string, GameNews>;

/** What every fetched game and every answer to an RSVP says about its roster. */
type Snapshot = Pick<EventSummary, "id" | "version" | "going" | "waitlist" | "notGoing" | "myRsvp">;

const MOST_GAMES = 1000;

function keepNewer<Kind extends keyof GameNews>(
  byGame: NewsByGame,
  kind: Kind,
  update: NonNullable<GameNews[Kind]>,
): void {
  const news = (byGame[update.eventId] ??= {});
  if (update.version > (news[kind]?.version ?? -1)) news[kind] = update;
}

export const rosterNews = createSlice({
  name: "rosterNews",
  initialState: { byGame: {} as NewsByGame },
  reducers: {
    countsHeard({ byGame }, { payload }: PayloadAction<RsvpUpdate>) {
      keepNewer(byGame, "counts", payload);
    },
    ownRsvpHeard({ byGame }, { payload }: PayloadAction<OwnRsvpUpdate>) {
      keepNewer(byGame, "own", payload);
    },
    snapshotsHeard(state, { payload }: PayloadAction<Snapshot[]>) {
      for (const { id: eventId, version, going, waitlist, notGoing, myRsvp } of payload) {
        keepNewer(state.byGame, "counts", { eventId, version, going, waitlist, notGoing });
        keepNewer(state.byGame, "own", { eventId, version, myRsvp });
      }
      if (Object.keys(state.byGame).length > MOST_GAMES) {
        state.byGame = Object.fromEntries(Object.entries(state.byGame).slice(-MOST_GAMES));
      }
    },
  },
});

export const { countsHeard, ownRsvpHeard, snapshotsHeard } = rosterNews.actions;

/** A copy of a game, brought up to date. It is the same object when there is nothing newer. */
export function withNews<Game extends Snapshot>(game: Game, { counts, own }: GameNews = {}): Game {
  let live = game;
  if (own && own.version > game.version) live = { ...live, myRsvp: own.myRsvp };
  if (counts && counts.version > game.version) {
    const { version, going, waitlist, notGoing } = counts;
    live = { ...live, version, going, waitlist, notGoing };
  }
  return live;
}
