import { DAY, HOUR } from "@paddlerack/core/durations";
import type { Feature } from "./feature";

// Longer than any phone is likely to hold a write offline.
const RECEIPT_LIFETIME = 180 * DAY;

export const housekeeping: Feature = {
  jobs: [
    {
      name: "housekeeping",
      everyMs: HOUR,
      async run({ db, clock }) {
        const now = clock.now();
        await db.deleteFrom("rateWindows").where("resetsAt", "<", now).execute();
        await db
          .deleteFrom("writeReceipts")
          .where("createdAt", "<", now - RECEIPT_LIFETIME)
          .execute();
      },
    },
  ],
};
