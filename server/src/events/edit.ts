import type { EventEdit } from "@paddlerack/core/events/forms";
import { notify } from "../notifications";
import { createOnce } from "../platform/createOnce";
import { Refusal } from "../platform/refusal";
import type { Unit } from "../platform/transaction";
import { lockWithSeries } from "./cancel";
import { changeRecurrence, reviseLaterGames } from "./editSeries";
import { announceChange, type Game } from "./game";
import { oncePerUser } from "./notices";
import { requireOpen } from "./refusals";
import { reviseGame, type Revision } from "./revise";
import { eventChanged, eventShared } from "./signals";
import { difference, parseStart, readForm } from "./template";

export async function editGame(
  unit: Unit,
  hostId: string,
  eventId: string,
  form: EventEdit,
): Promise<void> {
  const game = await lockWithSeries(unit, hostId, eventId);
  await createOnce(unit, { userId: hostId, clientId: form.clientId }, async () => {
    requireOpen(game, unit.now);
    const { editCount } = game;
    if ((form.ifEditCount ?? editCount) !== editCount) {
      throw new Refusal("edit_conflict", undefined, { editCount });
    }
    const before = { ...game };
    const changes = await readForm(unit, hostId, game, form);
    const startAt = form.startAt ? parseStart(form.startAt, unit.now) : game.startAt;

    const isForFuture = form.scope === "future";
    const detached = game.detached || (game.seriesId !== null && !isForFuture);
    const own = await reviseGame(unit, game, { ...changes, startAt, detached });
    const later = isForFuture ? await reviseLaterGames(unit, before, game, changes) : [];
    const added = await changeRecurrence(unit, hostId, game, form);
    await publish(unit, hostId, own ? [own, ...later] : later, added);
    return eventId;
  });
}

async function publish(
  unit: Unit,
  byUserId: string,
  revisions: Revision[],
  alsoChanged: Game[],
): Promise<void> {
  const notices = revisions.flatMap((revision) => revision.notices);
  await notify(unit, oncePerUser(notices.filter(({ userId }) => userId !== byUserId)));
  // Groups and hosts that a game has just lost must hear of it too.
  const games = revisions.flatMap(({ before, after }) => [before, after]);
  await announceChange(unit, [...games, ...alsoChanged]);
  for (const { before, after } of revisions) {
    const narrowed =
      before.visibility !== after.visibility ||
      difference(before.groupIds, after.groupIds).length > 0 ||
      difference(before.hostIds, after.hostIds).length > 0;
    if (narrowed) unit.afterCommit(({ realtime }) => realtime.recheck({ eventId: after.id }));
  }

  const [first] = revisions;
  if (!first) return;
  const { id: eventId, groupIds } = first.after;
  const newGroupIds = difference(groupIds, first.before.groupIds);
  if (newGroupIds.length > 0) {
    await eventShared.raise(unit, { eventId, groupIds: newGroupIds, byUserId });
  }
  if (first.moved) {
    const keptGroupIds = difference(groupIds, newGroupIds);
    await eventChanged.raise(unit, { eventId, groupIds: keptGroupIds, byUserId });
  }
}
