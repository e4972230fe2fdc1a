import type { LeagueSummary } from "@paddlerack/core/leagues/league";
import type { BestOf } from "@paddlerack/core/leagues/scores";

export interface TeamsTable {
  id: string;
  leagueId: string;
  /** Null when it goes by its players' names, which are never copied here. */
  name: string | null;
  position: number;
}

export interface MatchesTable {
  id: string;
  leagueId: string;
  firstTeamId: string;
  secondTeamId: string;
  bestOf: BestOf;
  /** JSON. */
  games: string;
  playedAt: number;
  enteredBy: string;
  createdAt: number;
}

export interface LeaguesTables {
  leagues: LeagueSummary;
  teams: TeamsTable;
  teamPlayers: { leagueId: string; userId: string; teamId: string; position: number };
  matches: MatchesTable;
}
