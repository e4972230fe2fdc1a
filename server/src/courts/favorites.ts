import { COURT_LIMITS, type Court } from "@paddlerack/core/courts/court";
import { lockUser } from "../accounts";
import type { Database } from "../platform/database/tables";
import { Refusal } from "../platform/refusal";
import type { Unit } from "../platform/transaction";
import { readCourts, requireVisibleCourt, visibleCourts } from "./visibility";

export function readFavorites(db: Database, userId: string): Promise<Court[]> {
  const ids = db.selectFrom("favorites").select("courtId").where("userId", "=", userId);
  return readCourts(visibleCourts(db, userId).where("id", "in", ids).orderBy("searchName"), userId);
}

export async function addFavorite(unit: Unit, userId: string, courtId: string): Promise<void> {
  const { db, now } = unit;
  await lockUser(unit, userId);
  if ((await requireVisibleCourt(db, userId, courtId)).favorite) return;
  if ((await readFavorites(db, userId)).length >= COURT_LIMITS.favoritesPerPlayer) {
    throw new Refusal("too_many_favorites");
  }
  await db.insertInto("favorites").values({ userId, courtId, createdAt: now }).execute();
}

export async function removeFavorite(db: Database, userId: string, courtId: string): Promise<void> {
  await db
    .deleteFrom("favorites")
    .where((eb) => eb.and({ userId, courtId }))
    .execute();
}
