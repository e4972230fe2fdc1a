import { METERS_PER_DEGREE, type Point } from "@paddlerack/core/places/distance";
import type { TownLabel } from "@paddlerack/core/places/place";
import type { Feature, FeatureCollection } from "geojson";
import type { ExpressionSpecification, StyleSpecification } from "maplibre-gl";
import type { MapColors } from "@/constants/mapColors";
import { borders, land } from "./outlines";

const RINGS_KM = [0.25, 1, 2, 5, 10, 25];
const METERS_PER_PIXEL_AT_ZOOM_0 = 78_272;
const FONT = ["Inter_600SemiBold"];

const collection = (features: Feature[]): FeatureCollection => ({
  type: "FeatureCollection",
  features,
});
const parallel = (lat: number): number => Math.cos((lat * Math.PI) / 180);
const byZoom = (...stops: (number | string)[]): ExpressionSpecification =>
  ["interpolate", ["linear"], ["zoom"], ...stops] as ExpressionSpecification;

export function townFeatures(towns: TownLabel[]): FeatureCollection {
  return collection(
    towns.map(({ name, population, lat, lng }) => {
      // The radius of a disc that would hold these people at a suburb's density.
      const meters = 11 * Math.sqrt(Math.min(population, 400_000)) + 300;
      const pixels = meters / parallel(lat) / METERS_PER_PIXEL_AT_ZOOM_0;
      const geometry = { type: "Point" as const, coordinates: [lng, lat] };
      return { type: "Feature", geometry, properties: { name, population, pixels } };
    }),
  );
}

/** With no streets to judge by, rings round the player, or the place they looked up, give the map its scale. */
export function ringFeatures(center: Point | null | undefined): FeatureCollection {
  if (!center) return collection([]);
  return collection(
    RINGS_KM.map((km) => {
      const reach = (km * 1000) / METERS_PER_DEGREE;
      const coordinates = Array.from({ length: 97 }, (_, step) => [
        center.lng + (reach * Math.sin((step * Math.PI) / 48)) / parallel(center.lat),
        center.lat + reach * Math.cos((step * Math.PI) / 48),
      ]);
      const properties = {
        label: km < 1 ? `${km * 1000} m` : `${km} km`,
        fromZoom: 10.5 - Math.log2(km),
      };
      return { type: "Feature", geometry: { type: "LineString", coordinates }, properties };
    }),
  );
}

/** Coasts, borders and towns, from data that ships with the app. It names no outside host. */
export function outlineStyle(colors: MapColors): StyleSpecification {
  const textPaint = {
    "text-color": colors.label,
    "text-halo-color": colors.land,
    "text-halo-width": 1.2,
  };
  const isLegible: ExpressionSpecification = [">=", ["zoom"], ["get", "fromZoom"]];
  return {
    version: 8,
    sources: {
      land: { type: "geojson", data: land, maxzoom: 8, attribution: "Natural Earth" },
      borders: { type: "geojson", data: borders, maxzoom: 8 },
      "outline-towns": { type: "geojson", data: collection([]), attribution: "GeoNames" },
      "outline-rings": { type: "geojson", data: collection([]) },
    },
    layers: [
      // Close up, the coast is too rough to trust, and would put seaside courts in the sea.
      {
        id: "water",
        type: "background",
        paint: { "background-color": byZoom(10, colors.water, 12.5, colors.land) },
      },
      { id: "land", type: "fill", source: "land", paint: { "fill-color": colors.land } },
      {
        id: "built-up",
        type: "circle",
        source: "outline-towns",
        paint: {
          "circle-color": colors.town,
          "circle-opacity": byZoom(11, 0.75, 13.5, 0.2),
          "circle-blur": 0.35,
          "circle-radius": [
            "interpolate",
            ["exponential", 2],
            ["zoom"],
            0,
            ["get", "pixels"],
            14,
            ["*", ["get", "pixels"], 2 ** 14],
          ],
        },
      },
      {
        id: "borders",
        type: "line",
        source: "borders",
        maxzoom: 11,
        paint: { "line-color": colors.border, "line-width": 0.8 },
      },
      {
        id: "rings",
        type: "line",
        source: "outline-rings",
        filter: isLegible,
        paint: { "line-color": colors.ring, "line-dasharray": [3, 3] },
      },
      {
        id: "ring-labels",
        type: "symbol",
        source: "outline-rings",
        filter: isLegible,
        layout: {
          "symbol-placement": "line",
          "symbol-spacing": 500,
          "text-field": ["get", "label"],
          "text-font": FONT,
          "text-size": 10,
        },
        paint: textPaint,
      },
      {
        id: "town-names",
        type: "symbol",
        source: "outline-towns",
        layout: {
          "text-field": ["get", "name"],
          "text-font": FONT,
          "text-size": ["step", ["get", "population"], 11, 20_000, 12.5, 100_000, 14],
          "text-padding": 10,
          "text-offset": [0, 1.5],
          "symbol-sort-key": ["-", ["get", "population"]],
        },
        paint: textPaint,
      },
    ],
  };
}
