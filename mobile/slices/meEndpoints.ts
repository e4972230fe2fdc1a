import type { User } from "@paddlerack/core/accounts/user";
import type { UnknownAction } from "@reduxjs/toolkit";
import { api } from "./api";

export const meEndpoints = api.enhanceEndpoints({ addTagTypes: ["Me"] }).injectEndpoints({
  endpoints: (build) => ({
    me: build.query<User, undefined>({ query: () => "/me", providesTags: ["Me"] }),
  }),
});

/** An action that puts a fresh copy of the account in the cache. */
export function meReceived(user: User): UnknownAction {
  return meEndpoints.util.upsertQueryEntries([{ endpointName: "me", arg: undefined, value: user }]);
}
