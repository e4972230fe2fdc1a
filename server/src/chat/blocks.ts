import type { PlayerList } from "@paddlerack/core/chat/channel";
import type { SelectQueryBuilder } from "kysely";
import { loadPlayers, lockUser } from "../accounts";
import type { Database, Tables } from "../platform/database/tables";
import { invalidInput, notFound, Refusal } from "../platform/refusal";
import type { Unit } from "../platform/transaction";

const MAX_BLOCKS = 500;

export function blockedBy(
  db: Database,
  userId: string,
): SelectQueryBuilder<Tables, "blocks", { blockedId: string }> {
  return db.selectFrom("blocks").select("blockedId").where("blocks.userId", "=", userId);
}

export async function blockedIdsOf(db: Database, userId: string): Promise<string[]> {
  const rows = await blockedBy(db, userId).orderBy("createdAt").execute();
  return rows.map((row) => row.blockedId);
}

export async function listBlocked(db: Database, userId: string): Promise<PlayerList> {
  const ids = await blockedIdsOf(db, userId);
  const players = await loadPlayers(db, userId, ids);
  return { items: ids.flatMap((id) => players.get(id) ?? []) };
}

export async function block(unit: Unit, userId: string, blockedId: string): Promise<PlayerList> {
  if (blockedId === userId) throw invalidInput({ id: "You can't block yourself" });
  await lockUser(unit, userId);
  const { db, now } = unit;
  await db
    .selectFrom("users")
    .select("id")
    .where("id", "=", blockedId)
    .executeTakeFirstOrThrow(notFound);
  await db
    .insertInto("blocks")
    .values({ userId, blockedId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const blocked = await announceBlocks(unit, userId);
  if (blocked.items.length > MAX_BLOCKS) throw new Refusal("too_many_blocks");
  return blocked;
}

export async function unblock(unit: Unit, userId: string, blockedId: string): Promise<PlayerList> {
  await unit.db
    .deleteFrom("blocks")
    .where((eb) => eb.and({ userId, blockedId }))
    .execute();
  return announceBlocks(unit, userId);
}

async function announceBlocks(unit: Unit, userId: string): Promise<PlayerList> {
  const blocked = await listBlocked(unit.db, userId);
  const userIds = blocked.items.map((player) => player.userId);
  unit.afterCommit(({ realtime }) => realtime.emit({ userId }, "chat.blocks", { userIds }));
  return blocked;
}
