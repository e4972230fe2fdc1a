import { HOUR } from "@paddlerack/core/durations";
import type { Feature } from "../platform/feature";
import { dropExpiredCodes } from "./codes";
import { profileRoutes, sessionRoutes } from "./routes";

export const accounts: Feature = {
  routes(api, context) {
    sessionRoutes(api, context);
    profileRoutes(api, context);
  },
  jobs: [{ name: "code expiry", everyMs: HOUR, run: dropExpiredCodes }],
};
