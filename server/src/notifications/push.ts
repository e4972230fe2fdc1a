import type { Notification } from "@paddlerack/core/notifications/notification";
import type { Context } from "../platform/context";
import type { Session } from "../platform/session";
import { transact } from "../platform/transaction";

export interface Push {
  send(userId: string, notification: Notification): void;
}

/** Logs, and reaches the user's open apps. A closed app finds it in its list later. */
export function localPush({ realtime, log }: Pick<Context, "realtime" | "log">): Push {
  return {
    send(userId, notification) {
      log.info({ userId, kind: notification.kind }, "push");
      realtime.emit({ userId }, "notification", notification);
    },
  };
}

/** A token belongs to the session that last sent it, and ends with that session. */
export function savePushToken(context: Context, session: Session, token: string): Promise<void> {
  return transact(context, async ({ db }) => {
    await db
      .deleteFrom("pushTokens")
      .where((eb) => eb.or({ token, sessionId: session.id }))
      .execute();
    await db
      .insertInto("pushTokens")
      .values({ sessionId: session.id, userId: session.userId, token })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}
