import { HOUR, SECOND } from "@paddlerack/core/durations";
import { accountDeleting } from "../accounts";
import { groupDeleting, memberLeft } from "../groups";
import type { Feature } from "../platform/feature";
import { requireVisibleEvent } from "./access";
import { releaseAccount, releaseGroup, releaseMember } from "./departures";
import { announceOpenings } from "./openings";
import { forgetOldReminders, sendReminders } from "./reminders";
import { rosterRoutes } from "./rosterRoutes";
import { eventRoutes } from "./routes";
import { topUpDueSeries } from "./series";

export const events: Feature = {
  routes(api, context) {
    eventRoutes(api, context);
    rosterRoutes(api, context);
  },
  rooms: { eventId: ({ db }, userId, id) => requireVisibleEvent(db, userId, id) },
  bindings: [
    memberLeft.listen(releaseMember),
    groupDeleting.listen(releaseGroup),
    accountDeleting.listen(releaseAccount),
  ],
  jobs: [
    { name: "series top-up", everyMs: HOUR, run: topUpDueSeries },
    { name: "sign-up openings", everyMs: 2 * SECOND, run: announceOpenings },
    { name: "reminders", everyMs: 15 * SECOND, run: sendReminders },
    { name: "reminder expiry", everyMs: HOUR, run: forgetOldReminders },
  ],
};
