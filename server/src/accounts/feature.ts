import { userSchema } from "@paddlerack/core/accounts/user";
import type { Feature } from "../platform/feature";
import { loadUser, presentUser } from "./users";

export const accounts: Feature = {
  routes(api, { db }) {
    api.get(
      "/me",
      { schema: { summary: "My account", response: { 200: userSchema } } },
      async ({ session }) => presentUser(await loadUser(db, session.userId)),
    );
  },
};
