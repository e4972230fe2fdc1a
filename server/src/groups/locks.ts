import type { Updateable } from "kysely";
import type { GroupsTable } from "../platform/database/tables/groups";
import { notFound } from "../platform/refusal";
import type { Unit } from "../platform/transaction";
import type { GroupRow } from "./access";

/** Makes changes to one group take turns. Check permissions after it, so that they can't be stale. */
export async function tryLockGroup({ db }: Unit, groupId: string): Promise<GroupRow | undefined> {
  return db
    .updateTable("groups")
    .set((eb) => ({ version: eb("version", "+", 1) }))
    .where("id", "=", groupId)
    .returningAll()
    .executeTakeFirst();
}

export async function lockGroup(unit: Unit, groupId: string): Promise<GroupRow> {
  const group = await tryLockGroup(unit, groupId);
  if (!group) throw notFound();
  return group;
}

/** Writes to a group that this transaction has locked. */
export function saveGroup(
  { db }: Unit,
  { id, version }: GroupRow,
  changes: Updateable<GroupsTable>,
): Promise<GroupRow> {
  return db
    .updateTable("groups")
    .set({ ...changes, version })
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
