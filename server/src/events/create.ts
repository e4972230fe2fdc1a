import type { NewEvent } from "@paddlerack/core/events/forms";
import { lockUser } from "../accounts";
import { notify } from "../notifications";
import { createOnce } from "../platform/createOnce";
import type { Unit } from "../platform/transaction";
import { announceChange } from "./game";
import { insertGame, seatOrganizer } from "./insert";
import { cohostNotices } from "./notices";
import { requireProForSeries, startSeries } from "./series";
import { eventShared } from "./signals";
import { blankTemplate, difference, parseStart, readForm } from "./template";

/** Returns the id of the game, or of a series' first. */
export async function createGame(unit: Unit, organizerId: string, form: NewEvent): Promise<string> {
  await lockUser(unit, organizerId);
  return createOnce(unit, { userId: organizerId, clientId: form.clientId }, async () => {
    const { recurrence, playing: organizerPlays = false } = form;
    if (recurrence) await requireProForSeries(unit.db, organizerId);
    const startAt = parseStart(form.startAt, unit.now);
    const blank = blankTemplate(organizerId);
    const changes = await readForm(unit, organizerId, { ...blank, organizerId }, form);

    const placement = { organizerId, startAt, seriesId: null, occurrence: null };
    const game = await insertGame(unit, { ...blank, ...changes }, placement);
    if (organizerPlays) await seatOrganizer(unit, game);
    const later = recurrence
      ? await startSeries(unit, game, recurrence, { organizerId, organizerPlays })
      : [];

    const { id: eventId, groupIds, hostIds } = game;
    await notify(unit, cohostNotices(game, difference(hostIds, [organizerId])));
    await announceChange(unit, [game, ...later]);
    if (groupIds.length > 0) {
      await eventShared.raise(unit, { eventId, groupIds, byUserId: organizerId });
    }
    return eventId;
  });
}
