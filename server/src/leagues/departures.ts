import type { Unit } from "../platform/transaction";
import { announceLeague } from "./access";

/** A leaver's leagues pass to the group's owner. Their teams and results stay. */
export async function handOverLeagues(
  unit: Unit,
  { groupId, userId }: { groupId: string; userId: string },
): Promise<void> {
  const leagues = await unit.db
    .updateTable("leagues")
    .set((eb) => ({ adminId: eb.selectFrom("groups").select("ownerId").where("id", "=", groupId) }))
    .where((eb) => eb.and({ groupId, adminId: userId }))
    .returning("id")
    .execute();
  for (const { id } of leagues) announceLeague(unit, groupId, id);
}

/** A typed team name often holds its players' names, so it goes with a deleted account. */
export async function forgetTeamNames(unit: Unit, { userId }: { userId: string }): Promise<void> {
  const entries = unit.db.selectFrom("teamPlayers").where("userId", "=", userId);
  await unit.db
    .updateTable("teams")
    .set({ name: null })
    .where("id", "in", entries.select("teamId"))
    .execute();
  const leagues = await entries
    .innerJoin("leagues", "leagues.id", "teamPlayers.leagueId")
    .select(["leagues.id", "leagues.groupId"])
    .execute();
  for (const { id, groupId } of leagues) announceLeague(unit, groupId, id);
}
