import type { Court } from "@paddlerack/core/courts/court";
import type { Selectable, SelectQueryBuilder } from "kysely";
import type { Database, Tables } from "../platform/database/tables";
import type { CourtsTable } from "../platform/database/tables/courts";
import { notFound } from "../platform/refusal";

const SHOWN = [
  "id",
  "name",
  "lat",
  "lng",
  "address",
  "timeZone",
  "courtCount",
  "indoor",
  "surface",
  "status",
  "submittedBy",
  "source",
  "osmId",
  "ratingSum",
  "ratingCount",
] as const;

type CourtRow = Pick<Selectable<CourtsTable>, (typeof SHOWN)[number]> & { favorite: unknown };
export type CourtQuery = SelectQueryBuilder<Tables, "courts", CourtRow>;

/** Every read of courts starts here: approved ones, and the viewer's own pending ones. */
export function visibleCourts(db: Database, viewerId: string): CourtQuery {
  return db
    .selectFrom("courts")
    .select(SHOWN)
    .select((eb) =>
      eb
        .selectFrom("favorites")
        .select("favorites.createdAt")
        .where("favorites.userId", "=", viewerId)
        .whereRef("favorites.courtId", "=", "courts.id")
        .as("favorite"),
    )
    .where((eb) =>
      eb.or([eb("status", "=", "approved"), eb.and({ status: "pending", submittedBy: viewerId })]),
    );
}

export async function readCourts(query: CourtQuery, viewerId: string): Promise<Court[]> {
  const rows = await query.execute();
  return rows.map(({ ratingSum, ...row }) => ({
    ...row,
    submittedBy: row.submittedBy === viewerId ? viewerId : null,
    ratingAvg: row.ratingCount && Math.round((ratingSum / row.ratingCount) * 100) / 100,
    favorite: row.favorite !== null,
  }));
}

export async function requireVisibleCourt(
  db: Database,
  viewerId: string,
  courtId: string,
): Promise<Court> {
  const [court] = await readCourts(visibleCourts(db, viewerId).where("id", "=", courtId), viewerId);
  if (!court) throw notFound();
  return court;
}
