import {
  NOTIFICATION_TOGGLES,
  type NotificationKind,
} from "@paddlerack/core/notifications/notification";
import { v7 as timeOrderedId } from "uuid";
import { chunks } from "../platform/database/chunks";
import type { NotificationsTable } from "../platform/database/tables/notifications";
import type { Unit } from "../platform/transaction";
import { presentNotification } from "./inbox";
import { localPush } from "./push";

export interface Notice {
  userId: string;
  kind: NotificationKind;
  title: string;
  body: string;
  eventId?: string;
  groupId?: string;
  /** Whom the text names or quotes. It is removed when their account is deleted. */
  aboutUserId?: string;
  /** A handle by which the sender can later `retract` or `settle` it. */
  topic?: string;
}

/**
 * Records notices in the transaction that causes them, and pushes them after it commits. One that
 * the user's toggles silence is listed as already read, and isn't pushed.
 */
export async function notify(unit: Unit, notices: Notice[]): Promise<void> {
  for (const batch of chunks(notices)) {
    const recipientIds = batch.map((notice) => notice.userId);
    const recipients = await unit.db
      .selectFrom("users")
      .select(["id", "notifyReminders as reminders", "notifyChat as chat", "notifyRsvp as rsvp"])
      .where("id", "in", recipientIds)
      .where("deletedAt", "is", null)
      .execute();
    const togglesOf = new Map(recipients.map((user) => [user.id, user]));

    const rows = batch.flatMap((notice): NotificationsTable[] => {
      const toggles = togglesOf.get(notice.userId);
      if (!toggles) return [];
      const toggle = NOTIFICATION_TOGGLES[notice.kind];
      const { eventId = null, groupId = null, aboutUserId = null, topic = null, ...text } = notice;
      const read = toggle !== null && !toggles[toggle];
      const id = timeOrderedId();
      return [{ ...text, id, eventId, groupId, aboutUserId, topic, read, createdAt: unit.now }];
    });
    if (rows.length === 0) continue;

    await unit.db.insertInto("notifications").values(rows).execute();
    unit.afterCommit((outside) => {
      const push = localPush(outside);
      for (const row of rows) if (!row.read) push.send(row.userId, presentNotification(row));
    });
  }
}

/** Removes every notice on a topic, such as those that quote a deleted message. */
export async function retract({ db }: Unit, topic: string): Promise<void> {
  await db.deleteFrom("notifications").where("topic", "=", topic).execute();
}

/** Removes some users' notices about a group that they can no longer see. */
export async function withdraw(
  { db }: Unit,
  userIds: string[],
  { groupId, kinds }: { groupId: string; kinds: NotificationKind[] },
): Promise<void> {
  for (const ids of chunks(userIds)) {
    await db
      .deleteFrom("notifications")
      .where("userId", "in", ids)
      .where("groupId", "=", groupId)
      .where("kind", "in", kinds)
      .execute();
  }
}
