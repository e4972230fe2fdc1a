import { opensAt } from "@paddlerack/core/events/eligibility";
import type { Notice } from "../notifications";
import type { Database } from "../platform/database/tables";
import { Refusal } from "../platform/refusal";
import type { Unit } from "../platform/transaction";
import { updateGame, type Game } from "./game";
import { insertCircle } from "./insert";
import { cohostNotices, describeStart, noticesAbout } from "./notices";
import { dismissOutsiders, findOutsiders } from "./outsiders";
import { changeRoster, playerIdsOf } from "./rosters";
import { difference, pickTemplate, requireCoherent, type Template } from "./template";

export interface Revision {
  before: Game;
  after: Game;
  /** Whether its time or place changed. */
  moved: boolean;
  /** Not yet sent, so that an edit of a series can tell each player once. */
  notices: Notice[];
}

function fingerprint(game: Game): string {
  const { groupIds, hostIds, ...settings } = pickTemplate(game);
  return JSON.stringify([settings, game.startAt, groupIds.toSorted(), hostIds.toSorted()]);
}

/** Applies a host's changes to one locked game. Returns nothing if it was like that already. */
export async function reviseGame(
  unit: Unit,
  game: Game,
  changes: Partial<Template> & { startAt: number; detached?: boolean },
): Promise<Revision | undefined> {
  const before = { ...game };
  const wanted = { ...game, ...changes };
  if (fingerprint(wanted) === fingerprint(before)) return;
  requireCoherent(wanted);

  const { groupIds, hostIds, ...settings } = pickTemplate(wanted);
  await updateGame(unit, game, {
    ...settings,
    startAt: wanted.startAt,
    detached: wanted.detached,
    announceAt: nextAnnouncement(before, wanted, unit.now),
    editCount: game.editCount + 1,
  });
  Object.assign(game, { groupIds, hostIds });
  await storeCircleAndStart(unit, game);

  const outsiderIds = await findOutsiders(unit.db, game);
  let lost: Notice[] = [];
  const lineup = await changeRoster(unit, game, (draft) => {
    lost = dismissOutsiders(game, draft, outsiderIds);
    if (draft.setLimit(game.playerLimit)) throw limitRefusal(game, draft.counts.going);
  });

  const news = (await describeMove(unit.db, before, game)).join("\n");
  const title = `Changed: ${game.title}`;
  const notices = [
    ...lost,
    ...(news ? noticesAbout(game, playerIdsOf(lineup), "changed", title, news) : []),
    ...cohostNotices(game, difference(hostIds, before.hostIds)),
  ];
  return { before, after: game, moved: news !== "", notices };
}

function limitRefusal(game: Game, going: number): Refusal {
  const which = game.seriesId ? ` on ${describeStart(game)}` : "";
  const message = `${going} players are going${which}, so the limit can't be lower than that.`;
  return new Refusal("limit_below_going", message, { going });
}

/** Sign-ups that an edit opens early are announced at once. */
function nextAnnouncement(before: Game, wanted: Game, now: number): number | null {
  const opening = opensAt(wanted);
  if (opening !== null && opening > now) return opening;
  return before.announceAt === null ? null : now;
}

async function storeCircleAndStart(unit: Unit, game: Game): Promise<void> {
  const { db } = unit;
  const { id, startAt } = game;
  await db.deleteFrom("eventGroups").where("eventId", "=", id).execute();
  await db.deleteFrom("eventHosts").where("eventId", "=", id).execute();
  await insertCircle(unit, game, game);
  await db
    .updateTable("rsvps")
    .set({ startAt })
    .where("eventId", "=", id)
    .where("startAt", "!=", startAt)
    .execute();
}

async function describePlace(db: Database, { courtId, locationText }: Game): Promise<string> {
  const court = courtId
    ? await db.selectFrom("courts").select("name").where("id", "=", courtId).executeTakeFirst()
    : undefined;
  return [court?.name, locationText].filter(Boolean).join(", ");
}

async function describeMove(db: Database, before: Game, after: Game): Promise<string[]> {
  const lines: string[] = [];
  if (before.startAt !== after.startAt) {
    lines.push(`Now ${describeStart(after)} (was ${describeStart(before)}).`);
  }
  if (before.durationMin !== after.durationMin) {
    lines.push(`Now ${after.durationMin} minutes (was ${before.durationMin}).`);
  }
  if (before.courtId !== after.courtId || before.locationText !== after.locationText) {
    const [was, now] = [await describePlace(db, before), await describePlace(db, after)];
    lines.push(`Now at ${now} (was ${was}).`);
  }
  return lines;
}
