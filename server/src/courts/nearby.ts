import type { Court } from "@paddlerack/core/courts/court";
import {
  boundsAround,
  distanceMeters,
  longitudeRanges,
  type Bounds,
  type Point,
} from "@paddlerack/core/places/distance";
import { sql } from "kysely";
import { BANDS_PER_DEGREE } from "../platform/database/tables/courts";
import { readCourts, type CourtQuery } from "./visibility";

const WIDENING_METERS = [5_000, 25_000, 100_000];

/** Naming each row of a grid lets the index seek to its longitudes; a range would scan them all. */
export function gridRows({ south, north }: Bounds, perDegree: number): number[] {
  const first = Math.floor((south + 90) * perDegree);
  const last = Math.floor((north + 90) * perDegree);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function inside(query: CourtQuery, bounds: Bounds): CourtQuery {
  const bands = gridRows(bounds, BANDS_PER_DEGREE);
  return query
    .where((eb) => eb.between("lat", bounds.south, bounds.north))
    .where((eb) =>
      eb.or(
        longitudeRanges(bounds).map(([west, east]) =>
          eb.and([eb("latBand", "in", bands), eb.between("lng", west, east)]),
        ),
      ),
    );
}

/** Nearest first. It looks further, up to the last of `reaches`, only while it has too few. */
export async function nearestCourts(
  query: CourtQuery,
  viewerId: string,
  {
    origin,
    limit,
    reaches = WIDENING_METERS,
  }: { origin: Point; limit: number; reaches?: number[] },
): Promise<Court[]> {
  const across = sql`(180 - abs(180 - abs(lng - ${origin.lng}))) * ${Math.cos((origin.lat * Math.PI) / 180)}`;
  const nearest = query.orderBy(sql`power(lat - ${origin.lat}, 2) + power(${across}, 2)`);
  let courts: Court[] = [];
  for (const meters of reaches) {
    const boxed = inside(nearest, boundsAround(origin, meters)).limit(limit);
    courts = await readCourts(boxed, viewerId);
    courts = courts.filter((court) => distanceMeters(origin, court) <= meters);
    if (courts.length === limit) break;
  }
  return courts;
}

export function distinctCourts(...lists: Court[][]): Court[] {
  return [...new Map(lists.flat().map((court) => [court.id, court])).values()];
}
