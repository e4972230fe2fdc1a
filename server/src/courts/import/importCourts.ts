import { COURT_LIMITS, type CourtFields } from "@paddlerack/core/courts/court";
import { v7 as newId } from "uuid";
import { townAt } from "../../places";
import type { Context } from "../../platform/context";
import { chunks } from "../../platform/database/chunks";
import { transact } from "../../platform/transaction";
import { insertCourts, updateCourt, type NewCourt } from "../store";
import type { SourceRow } from "./columns";
import { toListing, type Listing, type Skip } from "./listing";
import { readCsv } from "./readCsv";
import { readJson } from "./readJson";
import { fieldsOf, isOwnedBy, lastImport, matchListed } from "./reconcile";
import { mergeIntoVenues, type Venue } from "./venues";

export interface ImportReport {
  rows: number;
  /** Rows that became part of another row's venue. */
  merged: number;
  added: CourtFields[];
  updated: CourtFields[];
  unchanged: number;
  skipped: Skip[];
}

function readListings(rows: SourceRow[]): { listings: Listing[]; skipped: Skip[] } {
  const namesSports = rows.some((row) => "cells" in row && row.cells.sport !== undefined);
  const listings = new Map<string, Listing>();
  const skipped: Skip[] = [];
  for (const row of rows) {
    const listing = toListing(row, namesSports);
    if ("reason" in listing) {
      skipped.push(listing);
      continue;
    }
    const identity = listing.osmId ?? JSON.stringify("cells" in row && row.cells);
    if (listings.has(identity))
      skipped.push({ where: row.where, reason: "repeats an earlier row" });
    else listings.set(identity, listing);
  }
  return { listings: [...listings.values()], skipped };
}

/** Fills a missing name and address from the nearest town. */
async function completed(venue: Venue): Promise<CourtFields> {
  const town = venue.name && venue.address ? null : await townAt(venue);
  const name = town ? `${town.name} pickleball courts` : "Pickleball courts";
  return {
    ...fieldsOf(venue),
    name: venue.name || name.slice(0, COURT_LIMITS.nameLength),
    address: venue.address || (town?.label ?? ""),
  };
}

/** Only what the file itself has changed is written, so a moderator's corrections stay. */
function changesSince(
  before: CourtFields | undefined,
  venue: Venue,
  fields: CourtFields,
): Partial<CourtFields> {
  const keys = Object.keys(fields) as (keyof CourtFields)[];
  const changed = keys.filter((key) => venue[key] !== before?.[key]);
  return Object.fromEntries(changed.map((key) => [key, fields[key]]));
}

/** Saves in small transactions, so that a running server carries on and a rerun picks up. */
export async function importCourts(
  context: Context,
  text: string,
  onProgress?: (done: number, total: number) => void,
): Promise<ImportReport> {
  const rows = /^\s*(\[\s*)?\{/.test(text) ? readJson(text) : readCsv(text);
  const { listings, skipped } = readListings(rows);
  const venues = mergeIntoVenues(listings);
  const matches = await matchListed(context.db, venues);
  const merged = listings.length - venues.length;
  const report: ImportReport = {
    rows: rows.length,
    merged,
    added: [],
    updated: [],
    unchanged: 0,
    skipped,
  };

  let done = 0;
  for (const batch of chunks(venues)) {
    const additions: NewCourt[] = [];
    const updates = new Map<string, Parameters<typeof updateCourt>[2]>();
    for (const venue of batch) {
      const court = matches.get(venue);
      const imported = JSON.stringify(fieldsOf(venue));
      if (!court) {
        const fields = await completed(venue);
        const [source, osmId] = [venue.isOsm ? "osm" : "user", venue.osmIds[0]] as const;
        additions.push({ ...fields, id: newId(), status: "approved", source, osmId, imported });
        report.added.push(fields);
      } else if (!isOwnedBy(court, venue)) {
        skipped.push({ where: venue.where, reason: "already listed from another source" });
      } else if (court.imported === imported) {
        report.unchanged++;
      } else {
        const fields = await completed(venue);
        updates.set(court.id, { ...changesSince(lastImport(court), venue, fields), imported });
        report.updated.push(fields);
      }
    }
    await transact(context, async (unit) => {
      await insertCourts(unit, additions);
      for (const [id, changes] of updates) await updateCourt(unit, id, changes);
    });
    onProgress?.((done += batch.length), venues.length);
  }
  return report;
}
