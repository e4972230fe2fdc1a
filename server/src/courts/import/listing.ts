import { courtFieldsSchema, type Surface } from "@paddlerack/core/courts/court";
import type { Point } from "@paddlerack/core/places/distance";
import {
  BadCell,
  isNo,
  isYes,
  readCount,
  readIndoor,
  readOsmId,
  readPoint,
  readSurface,
} from "./cellValues";
import type { Cells, SourceRow } from "./columns";

/** What one row says: a single court, or a whole venue. */
export interface Listing extends Point {
  where: string;
  /** Empty where the row gives none. */
  name: string;
  address: string;
  count: number;
  /** A sports centre or a park, which holds courts without being one. */
  isGrounds: boolean;
  indoor: boolean;
  surface: Surface;
  isOsm: boolean;
  osmId: string | null;
}

export interface Skip {
  where: string;
  reason: string;
  /** The operator can mend it, so it is reported by line rather than counted. */
  isFault?: boolean;
}

// "Court 3" tells the courts of one venue apart, and names no venue.
const COURT_LABEL = /^(pickle ?ball)? ?(courts?)? ?(#? ?\d+|[a-z])?$/i;
const GROUNDS = /cent(re|er)|hall|park|ground|stadium|resort|club|golf/i;
const textSchema = courtFieldsSchema.pick({ name: true, address: true }).partial();

function whyLeftOut({ sport, pickleball, access }: Cells, isOsm: boolean): string | undefined {
  const isPickleball = /pickle.?ball/i.test(sport ?? "") || isYes(pickleball);
  if (!isPickleball && (sport || isOsm || isNo(pickleball))) return "not pickleball";
  return /private|residents|^no$/i.test(access ?? "") ? "private access" : undefined;
}

function addressOf({ address, houseNumber, street, city }: Cells): string {
  const start = address ?? (street && [houseNumber, street].filter(Boolean).join(" "));
  return start && city && !start.includes(`, ${city}`) ? `${start}, ${city}` : (start ?? "");
}

function describe(cells: Cells, where: string, isOsm: boolean): Listing {
  const name = COURT_LABEL.test(cells.name ?? "") ? undefined : cells.name;
  const address = addressOf(cells);
  const [issue] = textSchema.safeParse({ name, address }).error?.issues ?? [];
  if (issue) throw new BadCell(`${issue.path.join()}: ${issue.message.toLowerCase()}`);
  const isGrounds = GROUNDS.test(cells.leisure ?? "");
  return {
    ...readPoint(cells),
    where,
    name: name ?? "",
    address,
    count: cells.count === undefined ? 1 : readCount(cells.count),
    isGrounds,
    indoor: readIndoor(cells, isOsm),
    surface: readSurface(cells.surface),
    isOsm,
    osmId: readOsmId(cells),
  };
}

export function toListing(row: SourceRow, namesSports: boolean): Listing | Skip {
  const { where } = row;
  if ("problem" in row) return { where, reason: row.problem, isFault: true };
  const isOsm = row.cells.osmId !== undefined;
  const reason = whyLeftOut(row.cells, isOsm && namesSports);
  if (reason) return { where, reason };
  try {
    return describe(row.cells, where, isOsm);
  } catch (error) {
    if (!(error instanceof BadCell)) throw error;
    return { where, reason: error.message, isFault: true };
  }
}
