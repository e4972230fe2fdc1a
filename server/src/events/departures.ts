import { closure } from "@paddlerack/core/events/eligibility";
import { notify, type Notice } from "../notifications";
import type { Unit } from "../platform/transaction";
import { cancelGames } from "./cancel";
import { announceChange, lockGames, updateGame, type Game } from "./game";
import { oncePerUser } from "./notices";
import { dismissOutsiders, findOutsiders } from "./outsiders";
import { changeRoster } from "./rosters";
import { lockSeries, shortenSeries } from "./series";
import { difference } from "./template";

/** All of them, not just one group's: a host may be changing a game's groups at this moment. */
async function lockAnsweredGames(unit: Unit, userId: string): Promise<Game[]> {
  const answered = await unit.db
    .selectFrom("rsvps")
    .select("eventId as id")
    .where("userId", "=", userId)
    .where("startAt", ">", unit.now)
    .orderBy("startAt")
    .orderBy("eventId")
    .execute();
  return (await lockGames(unit, answered)).filter((game) => !closure(game, unit.now));
}

/** Frees an ex-member's future spots, unless they host the game or are in another of its groups. */
export async function releaseMember(unit: Unit, { userId }: { userId: string }): Promise<void> {
  for (const game of await lockAnsweredGames(unit, userId)) {
    const outsiderIds = await findOutsiders(unit.db, game);
    if (outsiderIds.includes(userId)) await dismiss(unit, game, userId);
  }
}

async function dismiss(unit: Unit, game: Game, userId: string): Promise<void> {
  await changeRoster(unit, game, (lineup) => lineup.dismiss([userId]));
}

/** A deleted group's games stay with their hosts and their other groups. */
export async function releaseGroup(unit: Unit, { groupId }: { groupId: string }): Promise<void> {
  const { db, now } = unit;
  const shared = await db
    .selectFrom("eventGroups")
    .select("eventId as id")
    .where("groupId", "=", groupId)
    .where("startAt", ">", now)
    .orderBy("startAt")
    .execute();
  const games = (await lockGames(unit, shared)).filter((game) => !closure(game, now));
  await announceChange(unit, games);
  await db.deleteFrom("eventGroups").where("groupId", "=", groupId).execute();

  const notices: Notice[] = [];
  for (const game of games) {
    game.groupIds = difference(game.groupIds, [groupId]);
    await updateGame(unit, game, {});
    const outsiderIds = await findOutsiders(db, game);
    await changeRoster(unit, game, (lineup) => {
      notices.push(...dismissOutsiders(game, lineup, outsiderIds));
    });
    unit.afterCommit(({ realtime }) => realtime.recheck({ eventId: game.id }));
  }
  await notify(unit, oncePerUser(notices));
}

export async function releaseAccount(unit: Unit, { userId }: { userId: string }): Promise<void> {
  await stopSeries(unit, userId);
  await giveUpHosting(unit, userId);
  await eraseAnswers(unit, userId);
  await unit.db.deleteFrom("sentReminders").where("userId", "=", userId).execute();
}

async function stopSeries(unit: Unit, organizerId: string): Promise<void> {
  const running = await unit.db
    .selectFrom("series")
    .select("id")
    .where("organizerId", "=", organizerId)
    .where("nextStartAt", "is not", null)
    .execute();
  for (const { id } of running) {
    const series = await lockSeries(unit, id);
    await shortenSeries(unit, series, series.nextOccurrence);
  }
}

async function giveUpHosting(unit: Unit, userId: string): Promise<void> {
  const { db, now } = unit;
  const hosted = await db
    .selectFrom("eventHosts")
    .select("eventId as id")
    .where("userId", "=", userId)
    .where("startAt", ">", now)
    .orderBy("startAt")
    .execute();
  const games = (await lockGames(unit, hosted)).filter((game) => !closure(game, now));
  await db.deleteFrom("eventHosts").where("userId", "=", userId).execute();

  const hostless = new Map<string, Game[]>();
  for (const game of games) {
    game.hostIds = difference(game.hostIds, [userId]);
    const key = game.seriesId ?? game.id;
    if (game.hostIds.length === 0) hostless.set(key, [...(hostless.get(key) ?? []), game]);
    else await updateGame(unit, game, { editCount: game.editCount + 1 });
  }
  for (const together of hostless.values()) {
    await cancelGames(unit, together, null, "Its host has deleted their account.");
  }
  await announceChange(
    unit,
    games.filter((game) => game.hostIds.length > 0),
  );
}

async function eraseAnswers(unit: Unit, userId: string): Promise<void> {
  for (const game of await lockAnsweredGames(unit, userId)) await dismiss(unit, game, userId);

  // What remains is past or cancelled, where nobody moves up.
  const { db } = unit;
  const mine = db.selectFrom("rsvps").select("eventId").where("userId", "=", userId);
  for (const state of ["going", "waitlist", "notGoing"] as const) {
    await db
      .updateTable("events")
      .set((eb) => ({ [state]: eb(state, "-", 1), version: eb("version", "+", 1) }))
      .where("id", "in", mine.where("state", "=", state))
      .execute();
  }
  await db.deleteFrom("rsvps").where("userId", "=", userId).execute();
}
