import { randomUUID } from "node:crypto";
import { LEAGUE_LIMITS, type MatchForm } from "@paddlerack/core/leagues/forms";
import type { Match } from "@paddlerack/core/leagues/league";
import { matchProblem } from "@paddlerack/core/leagues/scores";
import { createOnce } from "../platform/createOnce";
import type { MatchesTable } from "../platform/database/tables/leagues";
import { notFound, Refusal } from "../platform/refusal";
import type { Unit } from "../platform/transaction";
import { beginAdminChange, requireActive, type LeagueCall } from "./access";
import { loadTeams, presentMatch } from "./views";

async function checkedResult(
  { db }: Unit,
  { userId, leagueId }: LeagueCall,
  { teamAId, teamBId, bestOf, games, playedAt }: MatchForm,
): Promise<Omit<MatchesTable, "id" | "createdAt">> {
  const problem = matchProblem(bestOf, games);
  if (problem) {
    const { game, message } = problem;
    throw new Refusal("invalid_score", `Game ${game + 1}: ${message}`, { game });
  }
  const teamIds = (await loadTeams(db, leagueId)).map(({ id }) => id);
  if (!teamIds.includes(teamAId) || !teamIds.includes(teamBId)) {
    throw new Refusal("invalid_team", "Both sides must be in this league.");
  }
  return {
    leagueId,
    firstTeamId: teamAId,
    secondTeamId: teamBId,
    bestOf,
    games: JSON.stringify(games),
    playedAt: Date.parse(playedAt),
    enteredBy: userId,
  };
}

export async function addMatch(unit: Unit, call: LeagueCall, form: MatchForm): Promise<Match> {
  const league = await beginAdminChange(unit, call);
  const matches = unit.db.selectFrom("matches").where("leagueId", "=", league.id);
  const id = await createOnce(unit, { userId: call.userId, clientId: form.clientId }, async () => {
    requireActive(league);
    const { count } = await matches
      .select((eb) => eb.fn.countAll<number>().as("count"))
      .executeTakeFirstOrThrow();
    if (count >= LEAGUE_LIMITS.matches) {
      throw new Refusal("league_limit", `A league holds at most ${LEAGUE_LIMITS.matches} matches.`);
    }
    const row = {
      ...(await checkedResult(unit, call, form)),
      id: randomUUID(),
      createdAt: unit.now,
    };
    await unit.db.insertInto("matches").values(row).execute();
    return row.id;
  });
  return presentMatch(
    await matches.selectAll().where("id", "=", id).executeTakeFirstOrThrow(notFound),
  );
}

export async function correctMatch(
  unit: Unit,
  call: LeagueCall,
  matchId: string,
  form: MatchForm,
): Promise<Match> {
  requireActive(await beginAdminChange(unit, call));
  const row = await unit.db
    .updateTable("matches")
    .set(await checkedResult(unit, call, form))
    .where((eb) => eb.and({ id: matchId, leagueId: call.leagueId }))
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  return presentMatch(row);
}

export async function deleteMatch(unit: Unit, call: LeagueCall, matchId: string): Promise<void> {
  requireActive(await beginAdminChange(unit, call));
  await unit.db
    .deleteFrom("matches")
    .where((eb) => eb.and({ id: matchId, leagueId: call.leagueId }))
    .execute();
}
