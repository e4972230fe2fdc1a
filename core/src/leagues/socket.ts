export interface LeagueServerEvents {
  /** To the group's room: a hint to fetch the league, and the group's list, again. */
  "league.updated": { groupId: string; leagueId: string };
}
