import { randomUUID } from "node:crypto";
import { fromThousandths } from "@paddlerack/core/accounts/dupr";
import type { User } from "@paddlerack/core/accounts/user";
import type { Insertable, Selectable } from "kysely";
import { photoPath } from "../photos";
import { toInstant } from "../platform/clock";
import type { Database } from "../platform/database/tables";
import type { UsersTable } from "../platform/database/tables/accounts";
import { Refusal } from "../platform/refusal";
import type { Unit } from "../platform/transaction";

export type UserRow = Selectable<UsersTable>;
export type NewUser = Omit<Insertable<UsersTable>, "id" | "createdAt">;

const signedOut = (): Refusal => new Refusal("signed_out");

export function insertUser({ db, now }: Unit, user: NewUser): Promise<UserRow> {
  return db
    .insertInto("users")
    .values({ ...user, id: randomUUID(), createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function loadUser(db: Database, userId: string): Promise<UserRow> {
  return db
    .selectFrom("users")
    .selectAll()
    .where("id", "=", userId)
    .where("deletedAt", "is", null)
    .executeTakeFirstOrThrow(signedOut);
}

/** Makes one user's writes take turns, and keeps them from racing the account's deletion. */
export function lockUser({ db }: Unit, userId: string): Promise<UserRow> {
  return db
    .updateTable("users")
    .set((eb) => ({ version: eb("version", "+", 1) }))
    .where("id", "=", userId)
    .where("deletedAt", "is", null)
    .returningAll()
    .executeTakeFirstOrThrow(signedOut);
}

export async function requirePro(db: Database, userId: string, message: string): Promise<void> {
  if (!(await loadUser(db, userId)).isPro) throw new Refusal("pro_required", message);
}

export function presentUser(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    displayName: row.displayName,
    photoUrl: photoPath(row.photoId),
    dupr: fromThousandths(row.duprThousandths),
    skillLevel: row.skillLevel,
    showDupr: row.showDupr,
    profileVisibility: row.profileVisibility,
    notif: { reminders: row.notifyReminders, chat: row.notifyChat, rsvp: row.notifyRsvp },
    reminderLeadMin: row.reminderLeadMin,
    isPro: row.isPro,
    profileComplete: row.profileComplete,
    createdAt: toInstant(row.createdAt),
  };
}
