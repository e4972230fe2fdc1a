import { accountDeleting } from "../accounts";
import type { Feature } from "../platform/feature";
import { requireMember } from "./access";
import { appLinkFiles } from "./appLinks";
import { leaveEveryGroup } from "./departures";
import { groupRoutes } from "./groupRoutes";
import { invitePage } from "./invitePage";
import { inviteRoutes } from "./inviteRoutes";
import { memberRoutes } from "./memberRoutes";

export const groups: Feature = {
  routes(api, context) {
    groupRoutes(api, context);
    inviteRoutes(api, context);
    memberRoutes(api, context);
  },
  pages(site, context) {
    invitePage(site, context);
    appLinkFiles(site, context.settings);
  },
  rooms: { groupId: ({ db }, userId, groupId) => requireMember(db, userId, groupId) },
  bindings: [accountDeleting.listen(leaveEveryGroup)],
};
