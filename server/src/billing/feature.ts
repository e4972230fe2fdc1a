import { MINUTE } from "@paddlerack/core/durations";
import { accountDeleting } from "../accounts";
import type { Feature } from "../platform/feature";
import { billingRoutes } from "./routes";
import { lapseSubscriptions } from "./subscriptions";

export const billing: Feature = {
  routes: billingRoutes,
  bindings: [
    accountDeleting.listen(async ({ db }, { userId }) => {
      await db.deleteFrom("subscriptions").where("userId", "=", userId).execute();
    }),
  ],
  jobs: [{ name: "Pro expiry", everyMs: MINUTE, run: lapseSubscriptions }],
};
