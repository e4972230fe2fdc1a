import type { Court, CourtCluster, CourtFields } from "@paddlerack/core/courts/court";
import type { Href } from "expo-router";
import Supercluster from "supercluster";
import type { QueuedWrite } from "@/slices/queuedWrites";
import { ZOOM, type Viewport } from "./mapGeometry";

/** A court on the map: one the server has, or a submission still on this device. */
export interface MapCourt
  extends CourtFields, Pick<Court, "id" | "favorite" | "ratingAvg" | "ratingCount"> {
  badge?: "Pending" | "Pending sync";
  href: Href;
}

export interface CourtFilter {
  indoor?: boolean;
  favoritesOnly: boolean;
}

export function fromCourt(court: Court): MapCourt {
  const badge = court.status === "pending" ? "Pending" : undefined;
  return { ...court, badge, href: `/courts/${court.id}` };
}

export function fromSubmission({ id, body }: QueuedWrite): MapCourt {
  const unrated = { favorite: false, ratingAvg: 0, ratingCount: 0 };
  return { ...(body as CourtFields), ...unrated, id, badge: "Pending sync", href: "/sync" };
}

export function passes(court: MapCourt, { indoor, favoritesOnly }: CourtFilter): boolean {
  return court.indoor === (indoor ?? court.indoor) && (court.favorite || !favoritesOnly);
}

export type Pin =
  | { kind: "court"; court: MapCourt }
  | (CourtCluster & { kind: "cluster"; courtIds: string[]; opensAtZoom: number });

interface Tally {
  count: number;
  courtIds: string[];
}

/**
 * Gathers pins that would overlap. Where the server sent counts in place of a full list, those
 * stand for the approved courts. A player's own pending courts always keep their pins.
 */
export function gatherPins(
  courts: MapCourt[],
  counts: CourtCluster[],
  { bounds, zoom }: Viewport,
): Pin[] {
  const approved = new Map(courts.filter(({ badge }) => !badge).map((court) => [court.id, court]));
  const spots =
    counts.length > 0
      ? counts.map((cluster) => ({ ...cluster, courtIds: [] }))
      : [...approved.values()].map(({ id, lat, lng }) => ({ lat, lng, count: 1, courtIds: [id] }));

  const level = Math.floor(zoom);
  const index = new Supercluster<Tally, Tally>({
    radius: 48,
    minZoom: Math.min(level, ZOOM.closest - 1),
    maxZoom: ZOOM.closest - 1,
    map: ({ count, courtIds }) => ({ count, courtIds }),
    reduce(sum, { count, courtIds }) {
      sum.count += count;
      sum.courtIds = sum.courtIds.concat(courtIds);
    },
  }).load(
    spots.map(({ lat, lng, ...properties }) => ({
      type: "Feature",
      properties,
      geometry: { type: "Point", coordinates: [lng, lat] },
    })),
  );

  const gathered = index
    .getClusters([bounds.west, bounds.south, bounds.east, bounds.north], level)
    .map(({ geometry, properties }): Pin => {
      const { count, courtIds } = properties;
      const court = count === 1 ? approved.get(courtIds[0] ?? "") : undefined;
      if (court) return { kind: "court", court };
      const [lng = 0, lat = 0] = geometry.coordinates;
      const splitsAt =
        "cluster_id" in properties ? index.getClusterExpansionZoom(properties.cluster_id) : 0;
      return {
        kind: "cluster",
        lat,
        lng,
        count,
        courtIds,
        opensAtZoom: Math.max(splitsAt, level + 2),
      };
    });
  return [
    ...gathered,
    ...courts.filter(({ badge }) => badge).map((court): Pin => ({ kind: "court", court })),
  ];
}
