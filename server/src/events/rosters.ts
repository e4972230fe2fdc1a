import { isPlaying, Lineup, type Entry, type Move } from "@paddlerack/core/events/lineup";
import type { MyRsvp } from "@paddlerack/core/events/rsvp";
import { notify } from "../notifications";
import { chunks } from "../platform/database/chunks";
import type { Database } from "../platform/database/tables";
import type { Unit } from "../platform/transaction";
import { audienceOf, updateGame, type Game } from "./game";
import { moveNotices } from "./notices";

export async function loadLineup(
  db: Database,
  { id, playerLimit }: Pick<Game, "id" | "playerLimit">,
): Promise<Lineup> {
  const entries = await db
    .selectFrom("rsvps")
    .select(["entryId", "userId", "guestName", "guestOf", "state", "ticket", "unacknowledged"])
    .where("eventId", "=", id)
    .execute();
  return new Lineup(playerLimit, entries);
}

/** The players, going or waiting, who should hear of a change to the game. */
export function playerIdsOf(lineup: Lineup): string[] {
  return lineup.entries.filter(isPlaying).flatMap((entry) => entry.userId ?? []);
}

/**
 * The one way to change a locked game's roster. It stores whatever `change` did to the lineup,
 * with its history and notifications, and broadcasts once. If that is nothing, nothing happens.
 */
export async function changeRoster(
  unit: Unit,
  game: Game,
  change: (lineup: Lineup) => void,
): Promise<Lineup> {
  const lineup = await loadLineup(unit.db, game);
  const before = new Set(lineup.entries);
  const stoodBefore = lineup.standings();
  change(lineup);

  const written = lineup.entries.filter((entry) => !before.has(entry));
  const erased = [...before].filter((entry) => !lineup.find(entry.entryId));
  if (written.length === 0 && erased.length === 0) return lineup;

  await storeEntries(unit, game, written, erased);
  await storeHistory(unit, game, lineup.moves);
  const historyCount = game.historyCount + lineup.moves.length;
  await updateGame(unit, game, { ...lineup.counts, historyCount });
  await notify(
    unit,
    lineup.moves.flatMap((move) => moveNotices(game, move)),
  );
  broadcast(unit, game, stoodBefore, lineup);
  return lineup;
}

async function storeEntries(
  { db, now }: Unit,
  { id: eventId, startAt }: Game,
  written: Entry[],
  erased: Entry[],
): Promise<void> {
  for (const entryIds of chunks(erased.map((entry) => entry.entryId))) {
    await db
      .deleteFrom("rsvps")
      .where("eventId", "=", eventId)
      .where("entryId", "in", entryIds)
      .execute();
  }
  for (const entries of chunks(written)) {
    await db
      .insertInto("rsvps")
      .values(entries.map((entry) => ({ ...entry, eventId, startAt, updatedAt: now })))
      .onConflict((conflict) =>
        conflict.columns(["eventId", "entryId"]).doUpdateSet((eb) => ({
          state: eb.ref("excluded.state"),
          ticket: eb.ref("excluded.ticket"),
          unacknowledged: eb.ref("excluded.unacknowledged"),
          updatedAt: now,
        })),
      )
      .execute();
  }
}

async function storeHistory({ db, now }: Unit, game: Game, moves: Move[]): Promise<void> {
  const lines = moves.map(({ action, person: { userId, guestName }, byUserId }, index) => ({
    eventId: game.id,
    line: game.historyCount + index + 1,
    action,
    userId,
    guestName,
    byUserId: byUserId === userId ? null : byUserId,
    at: now,
  }));
  for (const batch of chunks(lines)) await db.insertInto("rosterHistory").values(batch).execute();
}

function standsTheSame(a: MyRsvp | undefined, b: MyRsvp | undefined): boolean {
  return (
    a?.state === b?.state && a?.position === b?.position && a?.unacknowledged === b?.unacknowledged
  );
}

function broadcast(unit: Unit, game: Game, before: Map<string, MyRsvp>, lineup: Lineup): void {
  const after = lineup.standings();
  const userIds = new Set([...before.keys(), ...after.keys()]);
  const audience = audienceOf(game, userIds);
  const { id: eventId, version } = game;
  const update = { eventId, ...lineup.counts, version };
  unit.afterCommit(({ realtime }) => {
    for (const userId of userIds) {
      const myRsvp = after.get(userId);
      if (standsTheSame(before.get(userId), myRsvp)) continue;
      realtime.emit({ userId }, "rsvp.mine", { eventId, version, myRsvp: myRsvp ?? null });
    }
    realtime.emit(audience, "rsvp.updated", update);
  });
}
