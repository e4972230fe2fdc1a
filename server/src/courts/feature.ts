import { accountDeleting } from "../accounts";
import type { Feature } from "../platform/feature";
import { courtRoutes } from "./routes";
import { searchRoutes } from "./searchRoutes";

export const courts: Feature = {
  routes(api, context) {
    courtRoutes(api, context);
    searchRoutes(api, context);
  },
  bindings: [
    accountDeleting.listen(async ({ db }, { userId }) => {
      await db.deleteFrom("favorites").where("userId", "=", userId).execute();
      await db.updateTable("reviews").set({ userId: null }).where("userId", "=", userId).execute();
      await db
        .updateTable("courts")
        .set({ submittedBy: null })
        .where("submittedBy", "=", userId)
        .execute();
    }),
  ],
};
