import { randomUUID } from "node:crypto";
import { guestBlock } from "@paddlerack/core/events/eligibility";
import { asPlayer, type Person } from "@paddlerack/core/events/lineup";
import type { HostAddition, NewGuest } from "@paddlerack/core/events/rsvp";
import { createOnce } from "../platform/createOnce";
import type { Unit } from "../platform/transaction";
import { lockAsHost, lockAsViewer, requireHost, requireKnownPlayers } from "./admission";
import { explainBlock, refuseIf } from "./refusals";
import { changeRoster } from "./rosters";

function newGuest(guestName: string, guestOf: string | null): Person {
  return { entryId: randomUUID(), userId: null, guestName, guestOf };
}

export async function acknowledgeSpot(unit: Unit, userId: string, eventId: string): Promise<void> {
  const { game } = await lockAsViewer(unit, userId, eventId);
  await changeRoster(unit, game, (lineup) => lineup.acknowledge(userId));
}

export async function bringGuest(
  unit: Unit,
  userId: string,
  eventId: string,
  { name, clientId }: NewGuest,
): Promise<void> {
  const { game, viewer } = await lockAsViewer(unit, userId, eventId);
  await createOnce(unit, { userId, clientId }, async () => {
    const guest = newGuest(name, userId);
    await changeRoster(unit, game, (lineup) => {
      const block = guestBlock(game, viewer, lineup, unit.now) ?? lineup.join(guest, userId);
      if (block) throw explainBlock(block, game, viewer);
    });
    return guest.entryId;
  });
}

/** The host vouches for them, so neither the DUPR range nor the opening time applies. */
export async function addToRoster(
  unit: Unit,
  hostId: string,
  eventId: string,
  addition: HostAddition,
): Promise<void> {
  const game = await lockAsHost(unit, hostId, eventId);
  const seat = async (person: Person): Promise<string> => {
    await changeRoster(unit, game, (lineup) => refuseIf(lineup.join(person, hostId)));
    return person.entryId;
  };
  if ("name" in addition) {
    const receipt = { userId: hostId, clientId: addition.clientId };
    await createOnce(unit, receipt, () => seat(newGuest(addition.name, null)));
    return;
  }
  const strangers = [addition.userId].filter((id) => !game.hostIds.includes(id));
  await requireKnownPlayers(unit, hostId, game, "userId", strangers);
  await seat(asPlayer(addition.userId));
}

export async function removeFromRoster(
  unit: Unit,
  userId: string,
  eventId: string,
  entryId: string,
): Promise<void> {
  const { game, viewer } = await lockAsViewer(unit, userId, eventId);
  await changeRoster(unit, game, (lineup) => {
    const entry = lineup.find(entryId);
    if (entry && entry.guestOf !== userId) requireHost(viewer);
    lineup.remove(entryId, userId);
  });
}

export async function moveToFront(
  unit: Unit,
  hostId: string,
  eventId: string,
  entryId: string,
): Promise<void> {
  const game = await lockAsHost(unit, hostId, eventId);
  await changeRoster(unit, game, (lineup) => refuseIf(lineup.moveToFront(entryId, hostId)));
}
