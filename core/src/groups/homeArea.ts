import type { Point } from "../places/distance";

/** Rounded to about 1 km, because the exact spot is often somebody's house. */
export function roundToArea({ lat, lng }: Point): Point {
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 };
}
