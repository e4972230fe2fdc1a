import { COURT_LIMITS, type Court, type CourtFields } from "@paddlerack/core/courts/court";
import { searchKey } from "../../places";
import type { Database } from "../../platform/database/tables";
import { indexPoints } from "./pointIndex";
import type { Venue } from "./venues";

export interface Listed extends Pick<
  Court,
  "id" | "name" | "lat" | "lng" | "indoor" | "source" | "osmId"
> {
  imported: string | null;
}

/** The fields that a file gave, with an empty name and address where it gave none. */
export function fieldsOf({
  name,
  lat,
  lng,
  address,
  courtCount,
  indoor,
  surface,
}: Venue): CourtFields {
  return { name, lat, lng, address, courtCount, indoor, surface };
}

export function lastImport({ imported }: Listed): CourtFields | undefined {
  return imported === null ? undefined : JSON.parse(imported);
}

/** Whether the court came from a file of this venue's kind, so that the venue may update it. */
export function isOwnedBy(court: Listed, venue: Venue): boolean {
  return court.imported !== null && (court.source === "osm") === venue.isOsm;
}

function isSameVenue(court: Listed, venue: Venue): boolean {
  const before = lastImport(court);
  if (!before || !isOwnedBy(court, venue)) return true;
  const sameName = !venue.name || !before.name || searchKey(before.name) === searchKey(venue.name);
  return sameName && before.indoor === venue.indoor;
}

/** Pairs venues with courts that are already listed: by OpenStreetMap id, else by position. */
export async function matchListed(db: Database, venues: Venue[]): Promise<Map<Venue, Listed>> {
  const courts = await db
    .selectFrom("courts")
    .select(["id", "name", "lat", "lng", "indoor", "source", "osmId", "imported"])
    // An imported court counts even when rejected, or each import would bring it back.
    .where((eb) => eb.or([eb("status", "=", "approved"), eb("imported", "is not", null)]))
    .execute();
  const byOsmId = new Map(courts.map((court) => [court.osmId, court]));
  // By where the file put them, as a moderator may have moved the pin since.
  const near = indexPoints(courts.map((court) => ({ ...(lastImport(court) ?? court), court })));
  const closeTo = (venue: Venue, meters: number): Listed[] =>
    near(venue, meters).map(({ court }) => court);

  const matches = new Map<Venue, Listed>();
  const taken = new Set<Listed>();
  const finders: ((venue: Venue) => Listed[])[] = [
    (venue) => venue.osmIds.flatMap((id) => byOsmId.get(id) ?? []),
    (venue) =>
      closeTo(venue, COURT_LIMITS.duplicateMeters).filter((court) => isSameVenue(court, venue)),
    // What is left on the very same spot has been renamed or roofed.
    (venue) => closeTo(venue, 1),
  ];
  for (const find of finders) {
    for (const venue of venues) {
      const court = matches.has(venue) ? undefined : find(venue).find((each) => !taken.has(each));
      if (!court) continue;
      matches.set(venue, court);
      if (isOwnedBy(court, venue)) taken.add(court);
    }
  }
  return matches;
}
