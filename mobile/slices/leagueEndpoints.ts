import type { Page } from "@paddlerack/core/fields";
import type { League, LeagueSummary } from "@paddlerack/core/leagues/league";
import { api } from "./api";

// The group's tag brings its catch-up after a rejoin, and a refetch when its members change.
export const leagueEndpoints = api
  .enhanceEndpoints({ addTagTypes: ["League", "Group"] })
  .injectEndpoints({
    endpoints: (build) => ({
      groupLeagues: build.query<Page<LeagueSummary>, string>({
        query: (groupId) => `/groups/${groupId}/leagues`,
        providesTags: (_page, _error, id) => ["League", { type: "Group", id }],
      }),
      league: build.query<League, string>({
        query: (id) => `/leagues/${id}`,
        providesTags: (league) => ["League", { type: "Group", id: league?.groupId }],
      }),
    }),
  });

export const { useGroupLeaguesQuery, useLeagueQuery } = leagueEndpoints;
