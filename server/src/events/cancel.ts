import type { Cancellation } from "@paddlerack/core/events/forms";
import { notify, type Notice } from "../notifications";
import type { Unit } from "../platform/transaction";
import { admit, requireAdmitted, requireHost } from "./admission";
import { announceChange, updateGame, type Game } from "./game";
import { describeStart, noticesAbout, oncePerUser } from "./notices";
import { requireOpen } from "./refusals";
import { loadLineup, playerIdsOf } from "./rosters";
import { lockOccurrences, lockSeries, lockSeriesOf, shortenSeries } from "./series";
import { eventCancelled } from "./signals";
import { difference } from "./template";

/** Locks a game, after its series, for a host who may go on to change the later games too. */
export async function lockWithSeries(unit: Unit, hostId: string, eventId: string): Promise<Game> {
  const { game, admitted } = await admit(unit, eventId, [hostId], () =>
    lockSeriesOf(unit, eventId),
  );
  requireHost(requireAdmitted(admitted, hostId));
  return game;
}

/** Cancelling again changes nothing, so a retry is safe. */
export async function cancelAsHost(
  unit: Unit,
  hostId: string,
  eventId: string,
  { scope, reason }: Cancellation,
): Promise<void> {
  const game = await lockWithSeries(unit, hostId, eventId);
  const games = game.status === "scheduled" ? [game] : [];
  if (games.length > 0) requireOpen(game, unit.now);

  if (scope === "future" && game.seriesId && game.occurrence !== null) {
    const series = await lockSeries(unit, game.seriesId);
    games.push(...(await lockOccurrences(unit, series, game.occurrence + 1)));
    await shortenSeries(unit, series, game.occurrence);
  }
  await cancelGames(unit, games, hostId, reason || null);
}

/** Cancels one locked game, or several of one series, and tells each of their people once. */
export async function cancelGames(
  unit: Unit,
  games: Game[],
  byUserId: string | null,
  cancelReason: string | null,
): Promise<void> {
  const [first] = games;
  if (!first) return;
  const notices: Notice[] = [];
  for (const game of games) {
    await updateGame(unit, game, { status: "cancelled", cancelReason, announceAt: null });
    const people = [...playerIdsOf(await loadLineup(unit.db, game)), ...game.hostIds];
    const extent = game === games.at(-1) ? "" : ", and the games after it";
    const body = `${describeStart(game)}${extent}. ${cancelReason ?? ""}`.trim();
    const recipients = difference(people, byUserId ? [byUserId] : []);
    notices.push(...noticesAbout(game, recipients, "cancelled", `Cancelled: ${game.title}`, body));
  }
  await notify(unit, oncePerUser(notices));
  await announceChange(unit, games);
  await eventCancelled.raise(unit, { eventId: first.id, groupIds: first.groupIds, byUserId });
}
