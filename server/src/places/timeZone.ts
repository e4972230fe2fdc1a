import type { Point } from "@paddlerack/core/places/distance";
import lookUp from "@photostructure/tz-lookup";

export function timeZoneAt({ lat, lng }: Point): string {
  return lookUp(lat, lng);
}
