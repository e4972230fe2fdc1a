import { randomUUID } from "node:crypto";
import { LEAGUE_LIMITS, LEAGUES_NEED_PRO, type NewLeague } from "@paddlerack/core/leagues/forms";
import type { LeagueSummary } from "@paddlerack/core/leagues/league";
import { lockUser, requirePro } from "../accounts";
import { lockGroup } from "../groups";
import { createOnce } from "../platform/createOnce";
import { Refusal } from "../platform/refusal";
import type { Unit } from "../platform/transaction";
import { announceLeague, beginAdminChange, type LeagueCall } from "./access";
import { enterTeams } from "./teams";
import { readGroupLeagues } from "./views";

export async function startLeague(
  unit: Unit,
  userId: string,
  { clientId, teams, ...fields }: NewLeague,
): Promise<string> {
  await lockUser(unit, userId);
  await lockGroup(unit, fields.groupId);
  const others = await readGroupLeagues(unit.db, userId, fields.groupId);
  return createOnce(unit, { userId, clientId }, async () => {
    await requirePro(unit.db, userId, LEAGUES_NEED_PRO);
    if (others.length >= LEAGUE_LIMITS.perGroup) {
      throw new Refusal("league_limit", `A group holds at most ${LEAGUE_LIMITS.perGroup} leagues.`);
    }
    const league: LeagueSummary = {
      ...fields,
      id: randomUUID(),
      adminId: userId,
      status: "active",
    };
    await unit.db.insertInto("leagues").values(league).execute();
    await enterTeams(unit, league, teams);
    announceLeague(unit, league.groupId, league.id);
    return league.id;
  });
}

export async function setLeagueStatus(
  unit: Unit,
  call: LeagueCall,
  status: LeagueSummary["status"],
): Promise<void> {
  const { id } = await beginAdminChange(unit, call);
  await unit.db.updateTable("leagues").set({ status }).where("id", "=", id).execute();
}

export async function deleteLeague(unit: Unit, call: LeagueCall): Promise<void> {
  const { id } = await beginAdminChange(unit, call);
  await unit.db.deleteFrom("leagues").where("id", "=", id).execute();
}
