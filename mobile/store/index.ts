import { configureStore } from "@reduxjs/toolkit";
import { persistStore } from "redux-persist";
import { tokenStorage } from "@/services/tokenStorage";
import { api } from "@/slices/api";
import { signedIn } from "@/slices/session";
import { offlineCopiesMiddleware } from "./offlineCopies";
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
  if (token) store.dispatch(signedIn(token));
}
