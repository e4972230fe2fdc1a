import type { LeagueSummary } from "@paddlerack/core/leagues/league";
import { lockGroup, requireMember } from "../groups";
import type { Database } from "../platform/database/tables";
import { notFound, Refusal } from "../platform/refusal";
import type { Unit } from "../platform/transaction";

export interface LeagueCall {
  userId: string;
  leagueId: string;
}

export async function requireVisibleLeague(
  db: Database,
  { userId, leagueId }: LeagueCall,
): Promise<LeagueSummary> {
  const league = await db
    .selectFrom("leagues")
    .selectAll()
    .where("id", "=", leagueId)
    .executeTakeFirstOrThrow(notFound);
  await requireMember(db, userId, league.groupId);
  return league;
}

export function announceLeague(unit: Unit, groupId: string, leagueId: string): void {
  unit.afterCommit(({ realtime }) =>
    realtime.emit({ groupId }, "league.updated", { groupId, leagueId }),
  );
}

/** Opens every change. It takes the group's lock, so it also takes turns with members leaving. */
export async function beginAdminChange(unit: Unit, call: LeagueCall): Promise<LeagueSummary> {
  const { groupId } = await requireVisibleLeague(unit.db, call);
  await lockGroup(unit, groupId);
  const league = await requireVisibleLeague(unit.db, call);
  if (league.adminId !== call.userId) {
    throw new Refusal("forbidden", "Only the league's admin can do that.");
  }
  announceLeague(unit, groupId, league.id);
  return league;
}

export function requireActive({ status }: LeagueSummary): void {
  if (status === "finished") throw new Refusal("league_finished");
}
