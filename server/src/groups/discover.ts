import type { Page } from "@paddlerack/core/fields";
import type { DiscoverQuery, NearbyGroup } from "@paddlerack/core/groups/group";
import { boundsAround, distanceMeters, longitudeRanges } from "@paddlerack/core/places/distance";
import type { Database } from "../platform/database/tables";
import { loadStandings } from "./access";
import { presentPublicGroup } from "./views";

const PAGE_SIZE = 30;

/** The index finds a box around the point, and true distance trims it to a circle. */
export async function discoverGroups(
  db: Database,
  userId: string,
  { radiusKm, cursor, ...center }: DiscoverQuery,
): Promise<Page<NearbyGroup>> {
  const box = boundsAround(center, radiusKm * 1000);
  const inBox = await db
    .selectFrom("groups")
    .selectAll()
    .where("visibility", "=", "public")
    .where((eb) => eb.between("lat", box.south, box.north))
    .where((eb) => eb.or(longitudeRanges(box).map(([west, east]) => eb.between("lng", west, east))))
    .orderBy("memberCount", "desc")
    .orderBy("id")
    .execute();
  const nearby = inBox
    .map((group) => ({ group, km: distanceMeters(center, group) / 1000 }))
    .filter(({ km }) => km <= radiusKm)
    .sort((a, b) => a.km - b.km);

  const standingWith = await loadStandings(db, userId);
  const end = cursor + PAGE_SIZE;
  return {
    items: nearby.slice(cursor, end).map(({ group, km }) => ({
      ...presentPublicGroup(group, standingWith(group.id)),
      distanceKm: Math.round(km * 10) / 10,
    })),
    cursor: end < nearby.length ? String(end) : null,
  };
}
