import type { CourtArea, CourtCluster } from "@paddlerack/core/courts/court";
import {
  centerOf,
  isInside,
  longitudeRanges,
  widthDegrees,
  type Bounds,
} from "@paddlerack/core/places/distance";
import type { Database } from "../platform/database/tables";
import { TILES_PER_DEGREE } from "../platform/database/tables/courts";
import { distinctCourts, gridRows, inside, nearestCourts } from "./nearby";
import { readCourts, visibleCourts } from "./visibility";

const MOST_TILES = 800;

interface AreaQuery {
  bbox: Bounds;
  indoor?: boolean;
  limit: number;
}

export async function readArea(
  db: Database,
  viewerId: string,
  { bbox, indoor, limit }: AreaQuery,
): Promise<CourtArea> {
  const all = visibleCourts(db, viewerId);
  const wanted = indoor === undefined ? all : all.where("indoor", "=", indoor);
  const found = await readCourts(inside(wanted, bbox).limit(limit + 1), viewerId);
  if (found.length <= limit) return { items: found, clusters: [] };

  // Clusters leave out the viewer's pending courts, so those are always listed.
  const mine = wanted.where("submittedBy", "=", viewerId).where("status", "=", "pending");
  const pending = await readCourts(mine, viewerId);
  const central = await nearestCourts(wanted, viewerId, { origin: centerOf(bbox), limit });
  const items = distinctCourts(pending, central, found).filter((court) => isInside(bbox, court));
  return { items: items.slice(0, limit), clusters: await readClusters(db, bbox, indoor) };
}

/** Reads running totals, so a continent costs what a town does. */
async function readClusters(db: Database, bbox: Bounds, indoor?: boolean): Promise<CourtCluster[]> {
  const tileCount = (scale: number): number =>
    (widthDegrees(bbox) * scale + 1) * ((bbox.north - bbox.south) * scale + 1);
  const fitting = TILES_PER_DEGREE.filter((scale) => tileCount(scale) <= MOST_TILES);
  const scale = Math.max(...fitting);
  const column = (lng: number): number => Math.floor((lng + 180) * scale);

  const tiles = await db
    .selectFrom("courtTiles")
    .select(({ fn }) => [
      fn.sum<number>("total").as("count"),
      fn.sum<number>("latSum").as("latSum"),
      fn.sum<number>("lngSum").as("lngSum"),
    ])
    .where("level", "=", TILES_PER_DEGREE.indexOf(scale))
    .where("y", "in", gridRows(bbox, scale))
    .where((eb) =>
      eb.or(
        longitudeRanges(bbox).map(([west, east]) => eb.between("x", column(west), column(east))),
      ),
    )
    .where("total", ">", 0)
    .$if(indoor !== undefined, (query) => query.where("indoor", "=", Boolean(indoor)))
    .groupBy(["y", "x"])
    .execute();
  const mean = (sum: number, count: number): number => Number((sum / count).toFixed(5));
  return tiles.map(({ count, latSum, lngSum }) => ({
    lat: mean(latSum, count),
    lng: mean(lngSum, count),
    count,
  }));
}
