import {
  createSlice,
  isAction,
  type Middleware,
  type PayloadAction,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { createTransform } from "redux-persist";
import { failureOf, isGone } from "@/lib/failure";
import { api } from "@/slices/api";

// The last answer to each query, kept apart from RTK Query's cache because that cache drops
// whatever is invalidated or unused, and that is just what a court with no signal needs.

type ApiState = ReturnType<typeof api.reducer>;
interface Copy {
  key: string;
  data: unknown;
}
interface State {
  api: ApiState;
  offlineCopies: { copies: Copy[] };
}

const MOST_COPIES = 300;
/** In characters. Android can't read back a stored value of over 2 MB. */
export const STORED_COPIES_LIMIT = 900_000;
/** The account is never the copy to make room: no screen opens without it. */
export const ACCOUNT_KEY = "me(undefined)";

const skippedEndpoints = new Set<string>();

/** Keeps these endpoints' answers off the device, such as searches made while typing. */
export function skipOfflineCopy(...endpointNames: string[]): void {
  for (const name of endpointNames) skippedEndpoints.add(name);
}

export const offlineCopies = createSlice({
  name: "offlineCopies",
  initialState: { copies: [] as Copy[] },
  reducers: {
    /** Newest first. A copy with no data is a removal. */
    copiesChanged(state, { payload: changed }: PayloadAction<Copy[]>) {
      const keys = new Set(changed.map(({ key }) => key));
      const copies = [...changed, ...state.copies.filter(({ key }) => !keys.has(key))]
        .filter(({ data }) => data !== undefined)
        .sort((a, b) => Number(b.key === ACCOUNT_KEY) - Number(a.key === ACCOUNT_KEY));
      return { copies: copies.slice(0, MOST_COPIES) };
    },
  },
});

export const boundStoredCopies = createTransform<Copy[], Copy[]>(
  (copies) => {
    let room = STORED_COPIES_LIMIT;
    return copies.filter((copy) => {
      const size = JSON.stringify(copy).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  },
  null,
  { whitelist: ["copies"] },
);

const COPY_RESTORED = "offlineCopies/restored";

/** RTK Query's reducer, which can also fill a query that is still waiting for its first answer. */
export function apiReducer(state: ApiState | undefined, action: UnknownAction): ApiState {
  if (!state || action.type !== COPY_RESTORED) return api.reducer(state, action);
  const { key, data } = action.payload as Copy;
  const queries = { ...state.queries, [key]: { ...state.queries[key], data } };
  return { ...state, queries } as ApiState;
}

export const offlineCopiesMiddleware: Middleware<object, State> = (store) => (next) => (action) => {
  const before = store.getState().api.queries;
  const result = next(action);
  const after = store.getState().api.queries;
  if (after === before || (isAction(action) && action.type === COPY_RESTORED)) return result;

  const changed: Copy[] = [];
  for (const [key, entry] of Object.entries(after)) {
    if (!entry || entry === before[key] || skippedEndpoints.has(entry.endpointName ?? "")) continue;
    if (entry.status === "rejected" && isGone(failureOf(entry.error))) {
      changed.push({ key, data: undefined });
    } else if (entry.data === undefined) {
      const copy = store.getState().offlineCopies.copies.find((each) => each.key === key);
      if (copy) store.dispatch({ type: COPY_RESTORED, payload: copy });
    } else if (entry.data !== before[key]?.data) {
      changed.push({ key, data: entry.data });
    }
  }
  if (changed.length > 0) store.dispatch(offlineCopies.actions.copiesChanged(changed));
  return result;
};
