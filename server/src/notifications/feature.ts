import { DAY, HOUR } from "@paddlerack/core/durations";
import { accountDeleting } from "../accounts";
import type { Feature } from "../platform/feature";
import { notificationRoutes } from "./routes";

const KEPT_FOR = 90 * DAY;

export const notifications: Feature = {
  routes: notificationRoutes,
  bindings: [
    accountDeleting.listen(async ({ db }, { userId }) => {
      await db
        .deleteFrom("notifications")
        .where((eb) => eb.or({ userId, aboutUserId: userId }))
        .execute();
    }),
  ],
  jobs: [
    {
      name: "notification expiry",
      everyMs: HOUR,
      async run({ db, clock }) {
        const cutoff = clock.now() - KEPT_FOR;
        await db.deleteFrom("notifications").where("createdAt", "<", cutoff).execute();
      },
    },
  ],
};
