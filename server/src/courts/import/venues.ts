import { COURT_LIMITS } from "@paddlerack/core/courts/court";
import { searchKey } from "../../places";
import type { Listing } from "./listing";
import { indexPoints } from "./pointIndex";

const NEIGHBOUR_METERS = 60;
/** Grounds are placed by their middle, which can be some way from their courts. */
const GROUNDS_METERS = 120;

export interface Venue extends Omit<Listing, "count" | "isGrounds" | "osmId"> {
  courtCount: number;
  osmIds: string[];
}

type Group = [Listing, ...Listing[]];

function combine(group: Group): Venue {
  const pitches = group.filter((listing) => !listing.isGrounds);
  const grounds = group.filter((listing) => listing.isGrounds);
  const placed = pitches.length > 0 ? pitches : grounds;
  const total = (listings: Listing[], value: (listing: Listing) => number): number =>
    listings.reduce((sum, listing) => sum + value(listing), 0);
  const mean = (axis: "lat" | "lng"): number =>
    Number((total(placed, (listing) => listing[axis]) / placed.length).toFixed(7));
  const counts = [total(pitches, ({ count }) => count), ...grounds.map(({ count }) => count)];
  return {
    where: group[0].where,
    isOsm: group[0].isOsm,
    lat: mean("lat"),
    lng: mean("lng"),
    name: group.find(({ name }) => name)?.name ?? "",
    address: group.find(({ address }) => address)?.address ?? "",
    courtCount: Math.min(
      COURT_LIMITS.courtCount,
      counts.reduce((a, b) => Math.max(a, b)),
    ),
    indoor: placed.some(({ indoor }) => indoor),
    surface: group.find(({ surface }) => surface !== "other")?.surface ?? "other",
    osmIds: group.flatMap(({ osmId }) => osmId ?? []).sort(),
  };
}

/** Chains of neighbours that have the same name, or none. */
function groupAlike(listings: Listing[]): Group[] {
  const near = indexPoints(listings);
  const placed = new Set<Listing>();
  const groups: Group[] = [];
  for (const first of listings) {
    if (placed.has(first)) continue;
    placed.add(first);
    const group: Group = [first];
    const isAlike = (other: Listing): boolean =>
      other.indoor === first.indoor &&
      other.isGrounds === first.isGrounds &&
      searchKey(other.name) === searchKey(first.name);
    // The loop also visits what it appends.
    for (const member of group) {
      for (const other of near(member, NEIGHBOUR_METERS)) {
        if (placed.has(other) || !isAlike(other)) continue;
        placed.add(other);
        group.push(other);
      }
    }
    groups.push(group);
  }
  return groups;
}

/** OpenStreetMap maps each court by itself, mostly unnamed. Players think in venues. */
export function mergeIntoVenues(listings: Listing[]): Venue[] {
  const groups = groupAlike(listings);
  const hosts = groups.filter(([first]) => first.name || first.isGrounds);
  const hostsNear = indexPoints(hosts.map((group) => ({ ...group[0], group })));

  const findHost = (group: Group): Group | undefined => {
    const [{ name, indoor, isGrounds }] = group;
    if (isGrounds) return undefined;
    const center = combine(group);
    const neighbours = hostsNear(center, NEIGHBOUR_METERS);
    return hostsNear(center, GROUNDS_METERS).find((host) =>
      host.isGrounds
        ? !name || !host.name || searchKey(name) === searchKey(host.name)
        : !name && host.indoor === indoor && neighbours.includes(host),
    )?.group;
  };

  const merged = new Map<Group, Listing[]>();
  const hostOf = new Map(groups.map((group) => [group, findHost(group)]));
  for (const group of groups) {
    // Unnamed courts may join named ones that themselves join their grounds.
    const host = hostOf.get(group) ?? group;
    const root = hostOf.get(host) ?? host;
    merged.set(root, (merged.get(root) ?? []).concat(root === group ? [] : group));
  }
  return [...merged].map(([root, guests]) => combine([...root, ...guests]));
}
