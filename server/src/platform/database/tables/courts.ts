import type { Court, Surface } from "@paddlerack/core/courts/court";
import type { Generated, GeneratedAlways } from "kysely";

/** Courts are indexed by band of latitude, then by longitude. */
export const BANDS_PER_DEGREE = 10;

/** The grids on which `courtTiles` counts approved courts, coarsest first. */
export const TILES_PER_DEGREE = [1 / 16, 1 / 4, 1, 4, 16, 64];

export interface CourtsTable {
  id: string;
  name: string;
  /** The name as `searchKey` gives it. */
  searchName: string;
  lat: number;
  lng: number;
  latBand: GeneratedAlways<number>;
  address: string;
  timeZone: string;
  courtCount: number;
  indoor: boolean;
  surface: Surface;
  status: Court["status"];
  submittedBy: string | null;
  source: Court["source"];
  osmId: string | null;
  /** What the last import said, as JSON, so that a moderator's corrections outlast the next. */
  imported: string | null;
  /** Kept by triggers on `reviews`. */
  ratingSum: Generated<number>;
  ratingCount: Generated<number>;
  createdAt: number;
}

export interface ReviewsTable {
  /** A version 7 UUID, so that ids sort by time. */
  id: string;
  courtId: string;
  userId: string | null;
  stars: number;
  text: string;
  hidden: Generated<boolean>;
  createdAt: number;
  updatedAt: number;
}

/** Kept by triggers on `courts`. */
export interface CourtTilesTable {
  level: number;
  y: number;
  x: number;
  indoor: boolean;
  total: number;
  latSum: number;
  lngSum: number;
}

export interface CourtsTables {
  courts: CourtsTable;
  /** Each word of each `searchName`. */
  courtWords: { word: string; courtId: string };
  courtTiles: CourtTilesTable;
  reviews: ReviewsTable;
  favorites: { userId: string; courtId: string; createdAt: number };
}
