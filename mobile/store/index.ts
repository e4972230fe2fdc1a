import { configureStore } from "@reduxjs/toolkit";
import { persistStore } from "redux-persist";
import { tokenStorage } from "@/services/tokenStorage";
import { api } from "@/slices/api";
import { signedIn, signedOut } from "@/slices/session";
import { ACCOUNT_KEY, offlineCopiesMiddleware } from "./offlineCopies";
import { reducers } from "./reducers";
import { signOutMiddleware } from "./signOut";

export const store = configureStore({
  reducer: reducers,
  middleware: (defaults) =>
    // Both development checks walk the whole cache on every action.
    defaults({ serializableCheck: false, immutableCheck: false }).concat(
      signOutMiddleware,
      api.middleware,
      offlineCopiesMiddleware,
    ),
});

export type RootState = ReturnType<typeof store.getState>;
export type AppDispatch = typeof store.dispatch;

/** Reads back what the last run left on the device. */
export async function restoreStore(): Promise<void> {
  const [token] = await Promise.all([
    tokenStorage.read(),
    new Promise<void>((resolve) => persistStore(store, null, resolve)),
  ]);
  const holdsAccount = store.getState().offlineCopies.copies.some(({ key }) => key === ACCOUNT_KEY);
  if (token) store.dispatch(signedIn(token));
  // A phone restored from a backup gets the stored data back, but not the token.
  else if (holdsAccount) store.dispatch(signedOut());
}
