import { randomUUID } from "node:crypto";
import { joinBlock, opensAt } from "@paddlerack/core/events/eligibility";
import { asPlayer } from "@paddlerack/core/events/lineup";
import type { EventsTable } from "../platform/database/tables/events";
import type { Unit } from "../platform/transaction";
import { holdUsers } from "./admission";
import type { Circle, Game } from "./game";
import { changeRoster } from "./rosters";
import type { Template } from "./template";

type Placement = Pick<EventsTable, "organizerId" | "startAt" | "seriesId" | "occurrence">;

export async function insertGame(
  unit: Unit,
  { groupIds, hostIds, ...settings }: Template,
  placement: Placement,
): Promise<Game> {
  const { db, now } = unit;
  const opening = opensAt({ ...settings, ...placement });
  const event: EventsTable = {
    ...settings,
    ...placement,
    // Random, because a private link is nothing more than this id.
    id: randomUUID(),
    detached: false,
    status: "scheduled",
    cancelReason: null,
    announceAt: opening !== null && opening > now ? opening : null,
    nudgedAt: null,
    going: 0,
    waitlist: 0,
    notGoing: 0,
    historyCount: 0,
    version: 1,
    editCount: 0,
    createdAt: now,
  };
  await db.insertInto("events").values(event).execute();
  await insertCircle(unit, event, { groupIds, hostIds });
  return { ...event, groupIds, hostIds };
}

export async function insertCircle(
  { db }: Unit,
  { id: eventId, startAt }: EventsTable,
  { groupIds, hostIds }: Circle,
): Promise<void> {
  const shares = groupIds.map((groupId) => ({ eventId, groupId, startAt }));
  if (shares.length > 0) await db.insertInto("eventGroups").values(shares).execute();
  const hosts = hostIds.map((userId) => ({ eventId, userId, startAt }));
  if (hosts.length > 0) await db.insertInto("eventHosts").values(hosts).execute();
}

/** "I'm playing". An organizer outside the game's own DUPR range is left out of it. */
export async function seatOrganizer(unit: Unit, game: Game): Promise<void> {
  const userId = game.organizerId;
  const duprThousandths = (await holdUsers(unit, [userId])).get(userId) ?? null;
  if (joinBlock(game, { userId, duprThousandths, isHost: true }, unit.now)) return;
  await changeRoster(unit, game, (lineup) => lineup.join(asPlayer(userId)));
}
