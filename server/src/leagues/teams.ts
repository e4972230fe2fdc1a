import { randomUUID } from "node:crypto";
import { LEAGUE_LIMITS, teamsProblem, type TeamForm } from "@paddlerack/core/leagues/forms";
import type { LeagueSummary } from "@paddlerack/core/leagues/league";
import { activeMemberIds } from "../groups";
import { createOnce } from "../platform/createOnce";
import { Refusal } from "../platform/refusal";
import type { Unit } from "../platform/transaction";
import { beginAdminChange, requireActive, type LeagueCall } from "./access";
import { loadTeams } from "./views";

export async function enterTeams(
  { db }: Unit,
  { id: leagueId, groupId, format }: LeagueSummary,
  forms: TeamForm[],
): Promise<void> {
  const everyTeam = [...(await loadTeams(db, leagueId)), ...forms];
  const problem = teamsProblem(format, everyTeam);
  if (problem) throw new Refusal("invalid_team", problem);
  if (everyTeam.length > LEAGUE_LIMITS.teams) {
    throw new Refusal(
      "league_limit",
      `A league holds at most ${LEAGUE_LIMITS.teams} participants.`,
    );
  }
  const members = new Set(await activeMemberIds(db, groupId));
  if (!forms.every(({ playerIds }) => playerIds.every((id) => members.has(id)))) {
    throw new Refusal("invalid_team", "Every player must be a member of the group.");
  }

  const { last } = await db
    .selectFrom("teams")
    .select((eb) => eb.fn.max<number | null>("position").as("last"))
    .where("leagueId", "=", leagueId)
    .executeTakeFirstOrThrow();
  const teams = forms.map(({ name, playerIds }, index) => ({
    row: { id: randomUUID(), leagueId, name: name || null, position: (last ?? 0) + index + 1 },
    playerIds,
  }));
  const players = teams.flatMap(({ row, playerIds }) =>
    playerIds.map((userId, position) => ({ leagueId, teamId: row.id, userId, position })),
  );
  await db
    .insertInto("teams")
    .values(teams.map(({ row }) => row))
    .execute();
  await db.insertInto("teamPlayers").values(players).execute();
}

export async function addTeam(
  unit: Unit,
  call: LeagueCall,
  { clientId, ...form }: TeamForm & { clientId?: string },
): Promise<void> {
  const league = await beginAdminChange(unit, call);
  await createOnce(unit, { userId: call.userId, clientId }, async () => {
    requireActive(league);
    await enterTeams(unit, league, [form]);
    return league.id;
  });
}

export async function removeTeam(unit: Unit, call: LeagueCall, teamId: string): Promise<void> {
  requireActive(await beginAdminChange(unit, call));
  const played = await unit.db
    .selectFrom("matches")
    .select("id")
    .where("leagueId", "=", call.leagueId)
    .where((eb) => eb.or({ firstTeamId: teamId, secondTeamId: teamId }))
    .limit(1)
    .executeTakeFirst();
  if (played) throw new Refusal("team_has_matches");
  await unit.db
    .deleteFrom("teams")
    .where((eb) => eb.and({ id: teamId, leagueId: call.leagueId }))
    .execute();
}
