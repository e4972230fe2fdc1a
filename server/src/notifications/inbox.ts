import type { Notification, NotificationPage } from "@paddlerack/core/notifications/notification";
import { toInstant } from "../platform/clock";
import type { Database } from "../platform/database/tables";
import type { NotificationsTable } from "../platform/database/tables/notifications";
import type { Unit } from "../platform/transaction";

const PAGE_SIZE = 100;

export function presentNotification(row: NotificationsTable): Notification {
  const { id, kind, title, body, eventId, groupId, read } = row;
  return { id, kind, title, body, eventId, groupId, read, at: toInstant(row.createdAt) };
}

async function countUnread(db: Database, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom("notifications")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where("userId", "=", userId)
    .where("read", "=", false)
    .executeTakeFirstOrThrow();
  return count;
}

export async function readInbox(
  db: Database,
  userId: string,
  cursor?: string,
): Promise<NotificationPage> {
  const mine = db.selectFrom("notifications").selectAll().where("userId", "=", userId);
  const rows = await (cursor ? mine.where("id", "<", cursor) : mine)
    .orderBy("id", "desc")
    .limit(PAGE_SIZE + 1)
    .execute();
  const items = rows.slice(0, PAGE_SIZE).map(presentNotification);
  return {
    items,
    cursor: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null,
    unreadCount: await countUnread(db, userId),
  };
}

/** Marks a user's notices as read, all of them unless narrowed, and tells their other devices. */
export async function settle(
  unit: Unit,
  userId: string,
  only: { ids?: string[]; groupId?: string; kinds?: Notification["kind"][]; topic?: string } = {},
): Promise<void> {
  let unread = unit.db
    .updateTable("notifications")
    .set({ read: true })
    .where("userId", "=", userId)
    .where("read", "=", false);
  if (only.ids) unread = unread.where("id", "in", only.ids);
  if (only.groupId) unread = unread.where("groupId", "=", only.groupId);
  if (only.kinds) unread = unread.where("kind", "in", only.kinds);
  if (only.topic) unread = unread.where("topic", "=", only.topic);
  const { numUpdatedRows } = await unread.executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return;

  const unreadCount = await countUnread(unit.db, userId);
  unit.afterCommit(({ realtime }) =>
    realtime.emit({ userId }, "notifications.read", { unreadCount }),
  );
}
