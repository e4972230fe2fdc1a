import type { League, LeagueSummary, Match, Team } from "@paddlerack/core/leagues/league";
import { sideAWon, type GameScore } from "@paddlerack/core/leagues/scores";
import { rankTeams } from "@paddlerack/core/leagues/standings";
import { requireMember } from "../groups";
import type { Database } from "../platform/database/tables";
import type { MatchesTable } from "../platform/database/tables/leagues";
import { requireVisibleLeague, type LeagueCall } from "./access";

export function presentMatch(row: MatchesTable): Match {
  const games: GameScore[] = JSON.parse(row.games);
  return {
    id: row.id,
    leagueId: row.leagueId,
    teamAId: row.firstTeamId,
    teamBId: row.secondTeamId,
    bestOf: row.bestOf,
    games,
    winnerTeamId: sideAWon(games) ? row.firstTeamId : row.secondTeamId,
    playedAt: new Date(row.playedAt).toISOString(),
    enteredBy: row.enteredBy,
  };
}

export async function loadTeams(db: Database, leagueId: string): Promise<Team[]> {
  const rows = await db
    .selectFrom("teams")
    .innerJoin("teamPlayers", "teamPlayers.teamId", "teams.id")
    .innerJoin("users", "users.id", "teamPlayers.userId")
    .select(["teams.id", "teams.name", "teamPlayers.userId", "users.displayName"])
    .where("teams.leagueId", "=", leagueId)
    .orderBy("teams.position")
    .orderBy("teamPlayers.position")
    .execute();
  const teams = new Map<string, Team>();
  for (const { id, name, userId, displayName } of rows) {
    const playerIds = [...(teams.get(id)?.playerIds ?? []), userId];
    const playerNames = [...(teams.get(id)?.playerNames ?? []), displayName];
    teams.set(id, { id, leagueId, name: name ?? playerNames.join(" & "), playerIds, playerNames });
  }
  return [...teams.values()];
}

export async function readLeague(db: Database, call: LeagueCall): Promise<League> {
  const league = await requireVisibleLeague(db, call);
  const rows = await db
    .selectFrom("matches")
    .selectAll()
    .where("leagueId", "=", league.id)
    .orderBy("playedAt", "desc")
    .orderBy("createdAt", "desc")
    .orderBy("id")
    .execute();
  const matches = rows.map(presentMatch);
  const teams = await loadTeams(db, league.id);
  const administer = league.adminId === call.userId;
  return {
    ...league,
    teams,
    matches,
    standings: rankTeams(teams, matches, league),
    can: { administer, changeResults: administer && league.status === "active" },
  };
}

export async function readGroupLeagues(
  db: Database,
  userId: string,
  groupId: string,
): Promise<LeagueSummary[]> {
  await requireMember(db, userId, groupId);
  return db
    .selectFrom("leagues")
    .selectAll()
    .where("groupId", "=", groupId)
    .orderBy("status")
    .orderBy("startDate", "desc")
    .orderBy("id")
    .execute();
}
