import {
  boundsAround,
  centerOf,
  normalizeBounds,
  widthDegrees,
  type Bounds,
  type Point,
} from "@paddlerack/core/places/distance";

export interface Camera extends Point {
  zoom: number;
}

export interface Viewport extends Camera {
  bounds: Bounds;
}

export const ZOOM = { country: 2.2, region: 8.5, town: 11, street: 15, closest: 18 } as const;

export const WORLD: Bounds = { west: -180, south: -90, east: 180, north: 90 };

/** Where a map starts when nothing says where its player is. */
export const OVERVIEW: Camera = { lat: 39, lng: -97, zoom: ZOOM.country };

/** The distance from the middle of a phone's screen to its top, at zoom 0 on the equator. */
const HALF_SCREEN_METERS = 30_000_000;

export function cameraOn({ lat, lng }: Point, zoom: number): Camera {
  return { lat, lng, zoom };
}

/** Roughly what a camera will show, for use until the map itself has said. */
export function viewportOf(camera: Camera): Viewport {
  const meters = (HALF_SCREEN_METERS / 2 ** camera.zoom) * Math.cos((camera.lat * Math.PI) / 180);
  return { ...camera, bounds: boundsAround(camera, meters) };
}

export function bboxParameter({ west, south, east, north }: Bounds): string {
  return [west, south, east, north].join(",");
}

/** A little more than the viewport, on a grid, so that a small pan asks for nothing new. */
export function snapOutward(bounds: Bounds): Bounds {
  const width = widthDegrees(bounds);
  const step = 2 ** Math.floor(Math.log2(Math.max(width / 2, 0.002)));
  const down = (degrees: number): number => Math.floor(degrees / step) * step;
  return normalizeBounds({
    west: down(bounds.west),
    south: down(bounds.south),
    east: down(bounds.west + width) + step,
    north: down(bounds.north) + step,
  });
}

/** Shows all the points on a phone's screen, no closer than a town. */
export function cameraFitting(points: Point[]): Camera {
  const [lats, lngs] = [points.map(({ lat }) => lat), points.map(({ lng }) => lng)];
  const bounds = {
    west: Math.min(...lngs),
    south: Math.min(...lats),
    east: Math.max(...lngs),
    north: Math.max(...lats),
  };
  const span = Math.max(widthDegrees(bounds), bounds.north - bounds.south);
  const zoom = Math.min(ZOOM.town, Math.max(1, Math.log2(180 / span)));
  return { ...centerOf(bounds), zoom };
}

/** To about 1 km: near enough to rank a search by, and steady while the device's fix wanders. */
export function roughly(point: Point | null): Point | undefined {
  const round = (degrees: number): number => Math.round(degrees * 100) / 100;
  return point ? { lat: round(point.lat), lng: round(point.lng) } : undefined;
}
