import type { Point } from "@paddlerack/core/places/distance";
import { around } from "geokdbush";
import KDBush from "kdbush";

/** Gives a function that finds the items within some metres of a point, nearest first. */
export function indexPoints<Item extends Point>(
  items: Item[],
): (point: Point, meters: number) => Item[] {
  const index = new KDBush(items.length);
  for (const { lat, lng } of items) index.add(lng, lat);
  index.finish();
  // The cap keeps a file with thousands of rows on one spot from taking quadratic time.
  return ({ lat, lng }, meters) =>
    around(index, lng, lat, 200, meters / 1000).flatMap((position) => items[position] ?? []);
}
