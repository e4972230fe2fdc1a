import { DELETED_PLAYER_NAME } from "@paddlerack/core/accounts/user";
import type { CourtDetail, Review, ReviewFields } from "@paddlerack/core/courts/review";
import type { Page } from "@paddlerack/core/fields";
import type { Selectable } from "kysely";
import { v7 as newId } from "uuid";
import { loadPlayers, lockUser } from "../accounts";
import { toInstant } from "../platform/clock";
import type { Database } from "../platform/database/tables";
import type { ReviewsTable } from "../platform/database/tables/courts";
import type { Unit } from "../platform/transaction";
import { requireVisibleCourt } from "./visibility";

const PAGE_SIZE = 30;

async function presentReviews(
  db: Database,
  viewerId: string,
  rows: Selectable<ReviewsTable>[],
): Promise<Review[]> {
  const players = await loadPlayers(
    db,
    viewerId,
    rows.flatMap(({ userId }) => userId ?? []),
  );
  return rows.map((row) => {
    const author = row.userId === null ? undefined : players.get(row.userId);
    return {
      ...row,
      displayName: author?.displayName ?? DELETED_PLAYER_NAME,
      photoUrl: author?.photoUrl ?? null,
      createdAt: toInstant(row.createdAt),
      updatedAt: toInstant(row.updatedAt),
    };
  });
}

export async function readCourtDetail(
  db: Database,
  userId: string,
  courtId: string,
): Promise<CourtDetail> {
  const court = await requireVisibleCourt(db, userId, courtId);
  const rows = await db
    .selectFrom("reviews")
    .selectAll()
    .where((eb) => eb.and({ userId, courtId }))
    .execute();
  const [myReview = null] = await presentReviews(db, userId, rows);
  return { ...court, myReview };
}

export async function readReviews(
  db: Database,
  viewerId: string,
  courtId: string,
  cursor?: string,
): Promise<Page<Review>> {
  await requireVisibleCourt(db, viewerId, courtId);
  const shown = db
    .selectFrom("reviews")
    .selectAll()
    .where((eb) => eb.and({ courtId, hidden: false }));
  const rows = await (cursor ? shown.where("id", "<", cursor) : shown)
    .orderBy("id", "desc")
    .limit(PAGE_SIZE + 1)
    .execute();
  const items = await presentReviews(db, viewerId, rows.slice(0, PAGE_SIZE));
  return { items, cursor: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
}

/** A second review edits the first, and one that a moderator hid stays hidden. */
export async function saveReview(
  unit: Unit,
  userId: string,
  courtId: string,
  fields: ReviewFields,
): Promise<CourtDetail> {
  const { db, now } = unit;
  await lockUser(unit, userId);
  await requireVisibleCourt(db, userId, courtId);
  await db
    .insertInto("reviews")
    .values({ ...fields, id: newId(), courtId, userId, createdAt: now, updatedAt: now })
    .onConflict((conflict) =>
      conflict.columns(["userId", "courtId"]).doUpdateSet({ ...fields, updatedAt: now }),
    )
    .execute();
  return readCourtDetail(db, userId, courtId);
}
