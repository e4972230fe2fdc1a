import type { Court } from "@paddlerack/core/courts/court";
import { isInside } from "@paddlerack/core/places/distance";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { failureOf, isGone } from "@/lib/failure";
import { courtEndpoints } from "./courtEndpoints";

const MOST_KEPT = 1000;

interface State {
  /** Favourites first, then the most recently seen. */
  courts: Court[];
}

function remember(known: Court[], fresh: Court[]): State {
  const ids = new Set(fresh.map(({ id }) => id));
  const courts = [...fresh, ...known.filter(({ id }) => !ids.has(id))];
  courts.sort((a, b) => Number(b.favorite) - Number(a.favorite));
  return { courts: courts.slice(0, MOST_KEPT) };
}

const { courtArea, courtSearch, favoriteCourts, court } = courtEndpoints.endpoints;

/** Every court the server has shown. The map draws from here, with or without a connection. */
export const knownCourts = createSlice({
  name: "knownCourts",
  initialState: { courts: [] } as State,
  reducers: {
    courtReceived: (state, { payload }: PayloadAction<Court>) => remember(state.courts, [payload]),
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(courtArea.matchFulfilled, (state, { payload, meta }) => {
        const { bounds, indoor } = meta.arg.originalArgs;
        // A complete answer also says which courts are no longer there.
        const isAnswered = (known: Court): boolean =>
          payload.clusters.length === 0 &&
          isInside(bounds, known) &&
          known.indoor === (indoor ?? known.indoor);
        return remember(
          state.courts.filter((known) => !isAnswered(known)),
          payload.items,
        );
      })
      .addMatcher(favoriteCourts.matchFulfilled, (state, { payload }) =>
        remember(
          state.courts.map((known) => (known.favorite ? { ...known, favorite: false } : known)),
          payload.items,
        ),
      )
      .addMatcher(courtSearch.matchFulfilled, (state, { payload }) =>
        remember(state.courts, payload.items),
      )
      .addMatcher(court.matchFulfilled, (state, { payload }) => remember(state.courts, [payload]))
      .addMatcher(court.matchRejected, (state, { payload, meta }) =>
        payload && isGone(failureOf(payload))
          ? { courts: state.courts.filter(({ id }) => id !== meta.arg.originalArgs) }
          : state,
      ),
});

export const { courtReceived } = knownCourts.actions;
