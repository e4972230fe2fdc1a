import type { FeatureCollection, MultiLineString, Position } from "geojson";
import { feature, mesh } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";

type Atlas<Name extends string> = Topology<Record<Name, GeometryCollection>>;

const world: Atlas<"countries"> = require("world-atlas/countries-50m.json");
const unitedStates: Atlas<"states" | "nation"> = require("us-atlas/states-10m.json");

const ANTARCTICA = "010";

/** The atlases let a shape jump from 180° to -180°, which a flat map draws as a line round the world. */
function unwrap(line: Position[]): Position[] {
  let previous = line[0]?.[0] ?? 0;
  return line.map(([lng = 0, lat = 0]) => {
    previous = lng - 360 * Math.round((lng - previous) / 360);
    return [previous, lat];
  });
}

const shapes = [
  ...feature(world, world.objects.countries).features.filter(({ id }) => id !== ANTARCTICA),
  ...feature(unitedStates, unitedStates.objects.nation).features,
];

export const land: FeatureCollection = {
  type: "FeatureCollection",
  features: shapes
    .flatMap(({ geometry }) => {
      if (geometry.type === "MultiPolygon") return geometry.coordinates;
      return geometry.type === "Polygon" ? [geometry.coordinates] : [];
    })
    .map((rings) => ({
      type: "Feature",
      properties: null,
      geometry: { type: "Polygon", coordinates: rings.map(unwrap) },
    })),
};

const isShared = (one: unknown, other: unknown): boolean => one !== other;

export const borders: MultiLineString = {
  type: "MultiLineString",
  coordinates: [
    ...mesh(world, world.objects.countries, isShared).coordinates,
    ...mesh(unitedStates, unitedStates.objects.states, isShared).coordinates,
  ],
};
