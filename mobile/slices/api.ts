import type { UnknownAction } from "@reduxjs/toolkit";
import { createApi } from "@reduxjs/toolkit/query/react";
import { baseQuery } from "@/store/baseQuery";

export type Tag = string | { type: string; id?: string | number };

/** Each resource adds its own tags and endpoints, in a file beside this one. */
export const api = createApi({
  baseQuery,
  tagTypes: [] as string[],
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 30,
  endpoints: () => ({}),
});

/** An action that invalidates any resource's tags. It waits for fetches already under way. */
export function invalidateTags(tags: Tag[]): UnknownAction {
  return api.util.invalidateTags(tags);
}
