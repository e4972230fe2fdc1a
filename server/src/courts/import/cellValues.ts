import { COURT_LIMITS, type Surface } from "@paddlerack/core/courts/court";
import {
  parseDegrees,
  parsePoint,
  parseSmallNumber,
  type Axis,
} from "@paddlerack/core/places/coordinates";
import type { Point } from "@paddlerack/core/places/distance";
import type { Cells } from "./columns";

/** Thrown for a cell that can't be read. It costs only its own row. */
export class BadCell extends Error {}

const YES = /^(y|yes|true|t|1(\.0+)?|x|✓)$/i;
const NO = /^(n|no|false|f|0(\.0+)?)$/i;

export const isYes = (text = ""): boolean => YES.test(text);
export const isNo = (text = ""): boolean => NO.test(text);

function readDegrees(text: string | undefined, axis: Axis): number {
  if (text === undefined) throw new BadCell(`no ${axis}`);
  const degrees = parseDegrees(text, axis);
  if (degrees === undefined) throw new BadCell(`"${text}" is not a ${axis} in decimal degrees`);
  return degrees;
}

/** One cell that holds "lat, lng", or "POINT (lng lat)". */
function readPosition(text: string): Point {
  const point = parsePoint(text.replace(/^POINT ?\( ?(\S+) (\S+) ?\)$/i, "$2 $1"));
  if (!point) throw new BadCell(`"${text}" is not a latitude and a longitude`);
  return point;
}

export function readPoint({ lat, lng, position }: Cells): Point {
  const point =
    position && !lat && !lng
      ? readPosition(position)
      : { lat: readDegrees(lat, "latitude"), lng: readDegrees(lng, "longitude") };
  if (point.lat === 0 && point.lng === 0) throw new BadCell("0, 0 is not a real position");
  return point;
}

export function readCount(text: string): number {
  const count = parseSmallNumber(text.replace(/ ?courts?$/i, ""));
  if (Number.isInteger(count) && count >= 1 && count <= COURT_LIMITS.courtCount) return count;
  throw new BadCell(
    `court count "${text}" is not a whole number from 1 to ${COURT_LIMITS.courtCount}`,
  );
}

export function readIndoor({ indoor, outdoor, building }: Cells, isOsm: boolean): boolean {
  if (indoor === undefined) {
    return isOsm ? building !== undefined && !/^(no|roof)$/.test(building) : isNo(outdoor);
  }
  if (isYes(indoor) || /^(in$|indoor|inside|both|room)/i.test(indoor)) return true;
  if (isNo(indoor) || /^(out$|outdoor|outside|covered)/i.test(indoor) || isOsm) return false;
  throw new BadCell(`indoor "${indoor}" is not yes, no, indoor or outdoor`);
}

export function readSurface(text = ""): Surface {
  if (/concrete|cement/i.test(text)) return "concrete";
  if (/asphalt|tarmac|blacktop/i.test(text)) return "asphalt";
  return /sports?.?court|modular|tile|plastic/i.test(text) ? "sport-court" : "other";
}

const OSM_TYPES: Record<string, string> = { n: "node", w: "way", r: "relation" };

/** "way/123", from that form, from "w123", or from an id and a type. */
export function readOsmId({ osmId = "", osmType = "" }: Cells): string | null {
  const [, prefix = osmType, number] = /^(?:([a-z]+)\/?)?(\d+)(?:\.0)?$/i.exec(osmId) ?? [];
  if (!number) return null;
  const type = OSM_TYPES[prefix.charAt(0).toLowerCase()];
  return type ? `${type}/${number}` : number;
}
