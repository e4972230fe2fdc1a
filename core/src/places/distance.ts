import { distance } from "@turf/distance";

export interface Point {
  lat: number;
  lng: number;
}

/** In degrees. `west` is greater than `east` when the box crosses the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const METERS_PER_DEGREE = 111_195;
const RADIANS = Math.PI / 180;

/** Along the great circle. */
export function distanceMeters(from: Point, to: Point): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: "meters" });
}

export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;
}

/** Brings a map's viewport, which may run past ±180° or round the world, into range. */
export function normalizeBounds({ west, south, east, north }: Bounds): Bounds {
  const latitudes = { south: Math.max(-90, south), north: Math.min(90, north) };
  return east - west >= 360
    ? { ...latitudes, west: -180, east: 180 }
    : { ...latitudes, west: wrapLongitude(west), east: wrapLongitude(east) };
}

/** The smallest box that holds every point within `meters` of `center`. */
export function boundsAround({ lat, lng }: Point, meters: number): Bounds {
  const reach = meters / METERS_PER_DEGREE;
  const coversPole = Math.abs(lat) + reach >= 90;
  const width = coversPole
    ? 360
    : Math.asin(Math.sin(reach * RADIANS) / Math.cos(lat * RADIANS)) / RADIANS;
  return normalizeBounds({
    west: lng - width,
    south: lat - reach,
    east: lng + width,
    north: lat + reach,
  });
}

/** The box's longitudes as one range, or as two where it crosses the antimeridian. */
export function longitudeRanges({ west, east }: Bounds): [number, number][] {
  return west <= east
    ? [[west, east]]
    : [
        [west, 180],
        [-180, east],
      ];
}

export function widthDegrees({ west, east }: Bounds): number {
  return west <= east ? east - west : east - west + 360;
}

export function centerOf(bounds: Bounds): Point {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lng: wrapLongitude(bounds.west + widthDegrees(bounds) / 2),
  };
}

export function isInside(bounds: Bounds, { lat, lng }: Point): boolean {
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    longitudeRanges(bounds).some(([west, east]) => lng >= west && lng <= east)
  );
}

export function nearestFirst<Item extends Point>(items: readonly Item[], origin: Point): Item[] {
  return items
    .map((item) => ({ item, meters: distanceMeters(origin, item) }))
    .sort((a, b) => a.meters - b.meters)
    .map(({ item }) => item);
}
