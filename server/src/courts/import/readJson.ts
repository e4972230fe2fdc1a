import type { Point } from "@paddlerack/core/places/distance";
import { LRUCache } from "lru-cache";
import * as z from "zod";
import { findColumns, readCells, type Cells, type Column, type SourceRow } from "./columns";

const tagsSchema = z.record(z.string(), z.unknown());
const osmPoint = z.object({ lat: z.number(), lon: z.number() });

const elementSchema = osmPoint.partial().extend({
  type: z.string(),
  id: z.union([z.number(), z.string()]),
  tags: tagsSchema.optional(),
  center: osmPoint.optional(),
  bounds: z
    .object({ minlat: z.number(), minlon: z.number(), maxlat: z.number(), maxlon: z.number() })
    .optional(),
  nodes: z.array(z.number()).optional(),
});
type Element = z.infer<typeof elementSchema>;

const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: tagsSchema.nullish(),
  geometry: z.object({ coordinates: z.array(z.unknown()) }).nullish(),
});

const fileSchema = z.union([
  z.object({ elements: z.array(z.unknown()), remark: z.string().optional() }),
  z.object({ features: z.array(z.unknown()) }),
  z
    .array(tagsSchema)
    .transform((rows) => ({ features: rows.map((properties) => ({ properties })) })),
  z.looseObject({ type: z.literal("Feature") }).transform((one) => ({ features: [one] })),
]);

// Most elements of a file share a few sets of keys.
const columnsByKeys = new LRUCache<string, Map<Column, number>>({
  max: 500,
  memoMethod: (keys) => findColumns(keys.split("\n")),
});

function cellsOf(tags: Record<string, unknown>, points: Point[]): Cells {
  const values = Object.values(tags).map((value) => String(value ?? ""));
  const cells = readCells(columnsByKeys.memo(Object.keys(tags).join("\n")), values);
  if (points.length === 0) return cells;
  const middle = (axis: keyof Point): string => {
    const sorted = points.map((point) => point[axis]).sort((a, b) => a - b);
    return String(((sorted[0] ?? NaN) + (sorted.at(-1) ?? NaN)) / 2);
  };
  return { ...cells, lat: middle("lat"), lng: middle("lng") };
}

function outlineOf(element: Element, nodes: Map<Element["id"], Element>): Point[] {
  const { lat, lon } = element.center ?? element;
  if (lat !== undefined && lon !== undefined) return [{ lat, lng: lon }];
  if (element.bounds) {
    const { minlat, minlon, maxlat, maxlon } = element.bounds;
    return [
      { lat: minlat, lng: minlon },
      { lat: maxlat, lng: maxlon },
    ];
  }
  const corners = (element.nodes ?? []).flatMap((id) => nodes.get(id) ?? []);
  return corners.flatMap((corner) => outlineOf(corner, new Map()));
}

function readOverpass(entries: unknown[]): SourceRow[] {
  const elements = entries.map((entry) => elementSchema.safeParse(entry).data);
  const nodes = new Map(
    elements.flatMap((each) => (each?.type === "node" ? [[each.id, each]] : [])),
  );
  return elements.flatMap((element, index): SourceRow | [] => {
    const where = `element ${index + 1}`;
    if (!element) return { where, problem: "not an OpenStreetMap node, way or relation" };
    // An element with no tags is only a corner of another.
    if (!element.tags) return [];
    const osmId = `${element.type}/${element.id}`;
    const cells = { ...cellsOf(element.tags, outlineOf(element, nodes)), osmId };
    return { where: `${where} (${osmId})`, cells };
  });
}

function positionsIn(coordinates: unknown[]): Point[] {
  const [lng, lat] = coordinates;
  if (typeof lng === "number" && typeof lat === "number") return [{ lat, lng }];
  return coordinates.filter(Array.isArray).flatMap(positionsIn);
}

function readFeature(entry: unknown, index: number): SourceRow {
  const where = `feature ${index + 1}`;
  const feature = featureSchema.safeParse(entry).data;
  if (!feature) return { where, problem: "not a GeoJSON point, line or polygon" };
  // Some converters keep OpenStreetMap's tags a level down.
  const tags = { ...feature.properties, ...tagsSchema.safeParse(feature.properties?.tags).data };
  const cells = cellsOf(tags, positionsIn(feature.geometry?.coordinates ?? []));
  const osmId = /^(node|way|relation)\/\d+$/.exec(String(feature.id))?.[0];
  return { where, cells: { osmId, ...cells } };
}

export function readJson(text: string): SourceRow[] {
  const file = fileSchema.safeParse(JSON.parse(text)).data;
  if (!file) throw new Error('this JSON has neither Overpass "elements" nor GeoJSON "features".');
  if ("features" in file) return file.features.map(readFeature);
  if (file.remark?.includes("error")) {
    throw new Error(`Overpass did not finish this export (${file.remark}). Try a smaller area.`);
  }
  return readOverpass(file.elements);
}
