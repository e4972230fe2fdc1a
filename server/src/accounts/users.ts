import { randomUUID } from "node:crypto";
import { fromThousandths } from "@paddlerack/core/accounts/dupr";
import type { User } from "@paddlerack/core/accounts/user";
import type { Insertable, Selectable, Updateable } from "kysely";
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

/** Returns nothing when the email has an account, also one that is being made this instant. */
export function insertUserIfEmailFree(
  { db, now }: Unit,
  user: NewUser,
): Promise<UserRow | undefined> {
  return db
    .insertInto("users")
    .values({ ...user, id: randomUUID(), createdAt: now })
    .onConflict((conflict) => conflict.column("email").doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function findUserByEmail(db: Database, email: string): Promise<UserRow | undefined> {
  return db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();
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

/** Writes the columns that are defined, and tells the user's open apps. */
export async function updateUser(
  unit: Unit,
  userId: string,
  columns: Updateable<UsersTable>,
): Promise<User> {
  const row = await unit.db
    .updateTable("users")
    .set((eb) => ({ ...columns, version: eb("version", "+", 1) }))
    .where("id", "=", userId)
    .where("deletedAt", "is", null)
    .returningAll()
    .executeTakeFirstOrThrow(signedOut);
  const user = presentUser(row);
  unit.afterCommit(({ realtime }) => realtime.emit({ userId }, "me.updated", user));
  return user;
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
