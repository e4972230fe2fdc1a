import { randomUUID } from "node:crypto";
import type { Database } from "../platform/database/tables";
import { notFound } from "../platform/refusal";
import type { Unit } from "../platform/transaction";

/** Takes what `preparePhoto` made, and returns the photo's id. */
export async function storePhoto({ db, now }: Unit, bytes: Buffer): Promise<string> {
  const id = randomUUID();
  await db.insertInto("photos").values({ id, bytes, createdAt: now }).execute();
  return id;
}

export async function discardPhoto({ db }: Unit, photoId: string | null): Promise<void> {
  if (photoId) await db.deleteFrom("photos").where("id", "=", photoId).execute();
}

export async function readPhoto(db: Database, photoId: string): Promise<Buffer> {
  const { bytes } = await db
    .selectFrom("photos")
    .select("bytes")
    .where("id", "=", photoId)
    .executeTakeFirstOrThrow(notFound);
  return bytes;
}

export function photoPath(photoId: string | null): string | null {
  return photoId && `/api/photos/${photoId}`;
}
