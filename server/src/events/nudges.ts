import { DAY } from "@paddlerack/core/durations";
import { closure, signupsAreOpen } from "@paddlerack/core/events/eligibility";
import type { NudgeResult, Unanswered } from "@paddlerack/core/events/event";
import { notify } from "../notifications";
import { toInstant } from "../platform/clock";
import type { Context } from "../platform/context";
import type { Database } from "../platform/database/tables";
import type { EventsTable } from "../platform/database/tables/events";
import { Refusal } from "../platform/refusal";
import type { Unit } from "../platform/transaction";
import { requireVisibleEvent } from "./access";
import { lockAsHost, requireHost } from "./admission";
import { loadCircle, updateGame } from "./game";
import { noticesAbout } from "./notices";
import { playerLookup } from "./people";
import { opensAtInstant } from "./refusals";

const MAX_LISTED = 500;

function nextNudgeAt({ nudgedAt }: EventsTable, now: number): string | null {
  return nudgedAt !== null && nudgedAt + DAY > now ? toInstant(nudgedAt + DAY) : null;
}

export function mayNudge(event: EventsTable, now: number): boolean {
  return !closure(event, now) && signupsAreOpen(event, now) && !nextNudgeAt(event, now);
}

/** Members of the game's groups with no answer. A host learns only of groups that they are in. */
export async function findUnanswered(
  db: Database,
  eventId: string,
  hostId?: string,
): Promise<string[]> {
  let query = db
    .selectFrom("eventGroups")
    .innerJoin("memberships as member", "member.groupId", "eventGroups.groupId")
    .leftJoin("rsvps", (join) =>
      join.on("rsvps.eventId", "=", eventId).onRef("rsvps.entryId", "=", "member.userId"),
    )
    .select("member.userId")
    .distinct()
    .where("eventGroups.eventId", "=", eventId)
    .where("member.state", "=", "active")
    .where("rsvps.entryId", "is", null);
  if (hostId) {
    const hostsGroups = db
      .selectFrom("memberships")
      .select("groupId")
      .where("userId", "=", hostId)
      .where("state", "=", "active");
    query = query.where("member.groupId", "in", hostsGroups).where("member.userId", "!=", hostId);
  }
  return (await query.execute()).map(({ userId }) => userId);
}

export async function readUnanswered(
  { db, clock }: Context,
  hostId: string,
  eventId: string,
): Promise<Unanswered> {
  const event = await requireVisibleEvent(db, hostId, eventId);
  requireHost({ isHost: (await loadCircle(db, eventId)).hostIds.includes(hostId) });
  const userIds = await findUnanswered(db, eventId, hostId);
  const listed = userIds.slice(0, MAX_LISTED);
  const players = listed.map(await playerLookup(db, hostId, listed));
  return {
    items: players.sort((a, b) => a.displayName.localeCompare(b.displayName, "en")),
    total: userIds.length,
    nextNudgeAt: nextNudgeAt(event, clock.now()),
  };
}

export async function nudge(unit: Unit, hostId: string, eventId: string): Promise<NudgeResult> {
  const { db, now } = unit;
  const game = await lockAsHost(unit, hostId, eventId);
  if (!signupsAreOpen(game, now)) {
    throw new Refusal("signups_not_open", undefined, { opensAt: opensAtInstant(game) });
  }
  const wait = nextNudgeAt(game, now);
  if (wait) throw new Refusal("nudged_recently", undefined, { nextNudgeAt: wait });

  const userIds = await findUnanswered(db, eventId, hostId);
  await updateGame(unit, game, { nudgedAt: now });
  await notify(unit, noticesAbout(game, userIds, "nudge", "Are you playing?"));
  return { nudged: userIds.length, nextNudgeAt: toInstant(now + DAY) };
}
