import type { Middleware } from "@reduxjs/toolkit";
import { tokenStorage } from "@/services/tokenStorage";
import { api } from "@/slices/api";
import { signedOut } from "@/slices/session";

type CleanUp = () => unknown;

const cleanUps = new Set<CleanUp>([tokenStorage.clear]);

/** For what a feature keeps outside the store. Persisted slices are emptied without this. */
export function onSignOut(cleanUp: CleanUp): void {
  cleanUps.add(cleanUp);
}

export const signOutMiddleware: Middleware = (store) => (next) => (action) => {
  const result = next(action);
  if (signedOut.match(action)) {
    store.dispatch(api.util.resetApiState());
    for (const cleanUp of cleanUps) void cleanUp();
  }
  return result;
};
