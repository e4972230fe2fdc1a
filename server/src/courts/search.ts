import { COURT_LIMITS, type Court } from "@paddlerack/core/courts/court";
import { nearestFirst, type Point } from "@paddlerack/core/places/distance";
import type { Place, ReverseLookup } from "@paddlerack/core/places/place";
import { sql, type RawBuilder } from "kysely";
import {
  nameFit,
  prominence,
  readingsOf,
  searchKey,
  searchTowns,
  timeZoneAt,
  townAt,
  type RankedPlace,
} from "../places";
import type { Database } from "../platform/database/tables";
import { distinctCourts, nearestCourts } from "./nearby";
import { readCourts, visibleCourts } from "./visibility";

const MOST_PLACES = 10;
const MOST_WORDS = 8;
/** A word that more courts share than this, such as "park", finds only those nearby. */
const CANDIDATES_PER_WORD = 200;
/** Among suggestions, a court ranks like a town of this many people. */
const COURT_POPULATION = 20_000;
const LAST_CHARACTER = "\u{10FFFF}";

interface Search {
  q: string;
  near?: Point;
}

/** Courts whose name has a word beginning with each word typed. Nothing typed matches all. */
export async function searchCourts(
  db: Database,
  viewerId: string,
  { q, near, limit }: Search & { limit: number },
): Promise<Court[]> {
  const readings = readingsOf(q).map((words) => words.slice(0, MOST_WORDS));
  if (q && readings.length === 0) return [];
  // Words hold only letters and digits, so none of them is a LIKE wildcard.
  const hasWord = (word: string): RawBuilder<boolean> =>
    sql<boolean>`' ' || search_name like ${`% ${word}%`}`;
  const matching = q
    ? visibleCourts(db, viewerId).where((eb) =>
        eb.or(readings.map((words) => eb.and(words.map(hasWord)))),
      )
    : visibleCourts(db, viewerId);

  const nearby = near ? await nearestCourts(matching, viewerId, { origin: near, limit }) : [];
  if (nearby.length === limit || (near && !q)) return nearby;
  if (!q) return readCourts(matching.limit(limit), viewerId);

  const candidates = [...new Set(readings.flat())].map(
    (word) => sql`select court_id from (
      select court_id from court_words where word >= ${word} and word < ${word + LAST_CHARACTER}
      order by word limit ${CANDIDATES_PER_WORD}
    ) as candidates`,
  );
  const anywhere = await readCourts(
    matching.where(sql<boolean>`id in (${sql.join(candidates, sql` union all `)})`),
    viewerId,
  );
  const courts = distinctCourts(nearby, anywhere);
  return (near ? nearestFirst(courts, near) : courts).slice(0, limit);
}

function rankCourt({ id, name, address, lat, lng }: Court, { q, near }: Search): RankedPlace {
  const place = { kind: "court" as const, id, name, detail: address, label: name, lat, lng };
  const fit = nameFit(searchKey(name), searchKey(q)) ?? -1;
  return { place, score: fit + prominence(place, COURT_POPULATION, near) };
}

export async function searchPlaces(
  db: Database,
  viewerId: string,
  { kind, ...search }: Search & { kind?: Place["kind"] },
): Promise<Place[]> {
  if (!search.q) return [];
  const towns = kind === "court" ? [] : await searchTowns(search.q, search.near, MOST_PLACES);
  const limit = kind === "court" ? MOST_PLACES : MOST_PLACES / 2;
  const courts = kind === "town" ? [] : await searchCourts(db, viewerId, { ...search, limit });
  return [...towns, ...courts.map((court) => rankCourt(court, search))]
    .sort((a, b) => b.score - a.score)
    .slice(0, MOST_PLACES)
    .map(({ place }) => place);
}

/** Courts so close to the point that they may be the same place. */
export function courtsAt(db: Database, viewerId: string, origin: Point): Promise<Court[]> {
  const reaches = [COURT_LIMITS.duplicateMeters];
  return nearestCourts(visibleCourts(db, viewerId), viewerId, { origin, limit: 3, reaches });
}

export async function lookUpPoint(
  db: Database,
  viewerId: string,
  point: Point,
): Promise<ReverseLookup> {
  const town = await townAt(point);
  const [court] = await courtsAt(db, viewerId, point);
  return { address: court?.address || town?.label || "", town, timeZone: timeZoneAt(point) };
}
