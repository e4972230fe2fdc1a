import { longitudeRanges, type Bounds, type Point } from "@paddlerack/core/places/distance";
import type { Place, TownLabel } from "@paddlerack/core/places/place";
import { around, distance } from "geokdbush";
import { loadGazetteer, type Town } from "./gazetteer";
import { readingsOf } from "./searchKey";

const REVERSE_REACH_KM = 80;
const MOST_LABELS = 80;

export interface RankedPlace {
  place: Place;
  score: number;
}

const kilometers = (a: Point, b: Point): number => distance(a.lng, a.lat, b.lng, b.lat);

function presentTown({ id, name, region, lat, lng }: Town): Place {
  const label = `${name}, ${region.short}`;
  return { kind: "town", id: String(id), name, detail: region.full, label, lat, lng };
}

/** Ten times the people is worth about seven times the distance. */
export function prominence(place: Point, population: number, near?: Point): number {
  const remoteness = near ? Math.log10(1 + kilometers(place, near) / 25) : 0;
  return Math.log10(population + 500) - 1.2 * remoteness;
}

/** What a match adds to a place's prominence; undefined when no word begins with `typed`. */
export function nameFit(key: string, typed: string): number | undefined {
  if (key === typed) return 1.5;
  if (key.startsWith(typed)) return 0;
  return key.includes(` ${typed}`) ? -1 : undefined;
}

/** For a query read as a name and then a region: "portland" and "me". */
function qualifiedFit(town: Town, name: string, region: string): number | undefined {
  if (!town.key.startsWith(name)) return undefined;
  const isWhole = town.key === name;
  if (!isWhole && town.key[name.length] !== " ") return undefined;
  if (!town.region.spellings.some((spelling) => spelling.startsWith(region))) return undefined;
  // "san j" is more likely on its way to San Jose than to a San-something in Japan.
  return isWhole ? 0.5 : region.length > 1 ? -1 : undefined;
}

export async function searchTowns(
  query: string,
  near: Point | undefined,
  limit: number,
): Promise<RankedPlace[]> {
  const { byInitial } = await loadGazetteer();
  const fits = new Map<Town, number>();
  // A ZIP code after the state adds nothing that we know.
  for (const words of readingsOf(query.replace(/\s\d{5}(-\d{4})?$/, ""))) {
    const typed = words.join(" ");
    const splits = words.slice(1, 7).map((_word, index) => ({
      name: words.slice(0, index + 1).join(" "),
      region: words.slice(index + 1).join(" "),
    }));
    for (const town of byInitial.get(typed.charAt(0)) ?? []) {
      let fit = nameFit(town.key, typed);
      for (const { name, region } of splits) fit ??= qualifiedFit(town, name, region);
      if (fit !== undefined && !fits.has(town)) fits.set(town, fit);
    }
  }
  return [...fits]
    .map(([town, fit]) => ({ town, score: fit + prominence(town, town.population, near) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, limit)
    .map(({ town, score }) => ({ place: presentTown(town), score }));
}

/** The town that a point most likely lies in: a city reaches further than a village does. */
export async function townAt(point: Point): Promise<Place | null> {
  const { towns, index } = await loadGazetteer();
  const remoteness = (town: Town): number =>
    kilometers(town, point) / (town.population + 1000) ** 0.25;
  const [town] = around(index, point.lng, point.lat, 6, REVERSE_REACH_KM)
    .flatMap((position) => towns[position] ?? [])
    .sort((a, b) => remoteness(a) - remoteness(b));
  return town ? presentTown(town) : null;
}

/** The largest towns in an area, largest first. */
export async function townLabels(bounds: Bounds): Promise<TownLabel[]> {
  const { towns, index } = await loadGazetteer();
  const positions = longitudeRanges(bounds).flatMap(([west, east]) =>
    index.range(west, bounds.south, east, bounds.north),
  );
  return [...Uint32Array.from(positions).sort().subarray(0, MOST_LABELS)]
    .flatMap((position) => towns[position] ?? [])
    .map(({ name, population, lat, lng }) => ({ name, population, lat, lng }));
}
