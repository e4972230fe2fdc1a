import { accountDeleting } from "../accounts";
import { memberLeft } from "../groups";
import type { Feature } from "../platform/feature";
import { forgetTeamNames, handOverLeagues } from "./departures";
import { leagueRoutes } from "./routes";

export const leagues: Feature = {
  routes: leagueRoutes,
  bindings: [memberLeft.listen(handOverLeagues), accountDeleting.listen(forgetTeamNames)],
};
