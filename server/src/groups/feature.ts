import { accountDeleting } from "../accounts";
import type { Feature } from "../platform/feature";
import { requireMember } from "./access";
import { leaveEveryGroup } from "./departures";
import { groupRoutes } from "./groupRoutes";
import { inviteRoutes } from "./inviteRoutes";
import { memberRoutes } from "./memberRoutes";

export const groups: Feature = {
  routes(api, context) {
    groupRoutes(api, context);
    inviteRoutes(api, context);
    memberRoutes(api, context);
  },
  rooms: { groupId: ({ db }, userId, groupId) => requireMember(db, userId, groupId) },
  bindings: [accountDeleting.listen(leaveEveryGroup)],
};
