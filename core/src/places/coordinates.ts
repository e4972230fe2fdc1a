import type { Point } from "./distance";

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const AXES = {
  latitude: { most: 90, hemisphere: /[NS]$/i },
  longitude: { most: 180, hemisphere: /[EW]$/i },
};

export type Axis = keyof typeof AXES;

/** For numbers below a thousand, in which a comma can only be a decimal point. NaN if it isn't one. */
export function parseSmallNumber(text: string): number {
  const plain = text
    .normalize("NFKC")
    .trim()
    .replace(/^'/, "")
    .replace(/[−–]/, "-")
    .replace(",", ".");
  return DECIMAL.test(plain) ? Number(plain) : NaN;
}

/** Reads "-121.3", "-121,3" and "121.3° W". */
export function parseDegrees(text: string, axis: Axis): number | undefined {
  const { most, hemisphere } = AXES[axis];
  const number = parseSmallNumber(text.replace(hemisphere, "").replace("°", ""));
  const degrees = /[SW]$/i.test(text) ? -Math.abs(number) : number;
  return Math.abs(degrees) <= most ? degrees : undefined;
}

/** Reads a latitude and then a longitude, as map apps copy them. */
export function parsePoint(text: string): Point | undefined {
  const bare = text.trim().replace(/^\(|\)$/g, "");
  for (const gap of [/\s*;\s*/, /\s*,\s+/, /\s+/, /\s*,/]) {
    const [latText = "", lngText = "", ...rest] = bare.split(gap);
    const lat = parseDegrees(latText, "latitude");
    const lng = parseDegrees(lngText, "longitude");
    if (lat !== undefined && lng !== undefined && rest.length === 0) return { lat, lng };
  }
  return undefined;
}

/** To about a metre. */
export function formatPoint({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
