import { HOUR } from "@paddlerack/core/durations";
import type { Feature } from "../platform/feature";
import { dropExpiredCodes } from "./codes";
import { loginPages } from "./login/pages";
import { profileRoutes, sessionRoutes } from "./routes";

export const accounts: Feature = {
  routes(api, context) {
    sessionRoutes(api, context);
    profileRoutes(api, context);
  },
  pages: loginPages,
  jobs: [{ name: "code expiry", everyMs: HOUR, run: dropExpiredCodes }],
};
