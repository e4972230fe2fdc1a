import { profileChangesSchema } from "@paddlerack/core/accounts/profile";
import { signedInSchema, signInProofSchema } from "@paddlerack/core/accounts/session";
import { playerSchema, userSchema } from "@paddlerack/core/accounts/user";
import { MINUTE } from "@paddlerack/core/durations";
import { idParamsSchema } from "@paddlerack/core/fields";
import { photoUploadSchema } from "@paddlerack/core/photos/photo";
import { PHOTO_BODY_LIMIT, preparePhoto } from "../photos";
import type { Context } from "../platform/context";
import type { Api } from "../platform/http/api";
import type { Limit } from "../platform/limits";
import { notFound } from "../platform/refusal";
import { transact } from "../platform/transaction";
import { deleteAccount } from "./deletion";
import { loadPlayers } from "./players";
import { changeProfile, replacePhoto } from "./profile";
import { revokeSessions } from "./sessions";
import { signInWithApple, signInWithCode } from "./signIn";
import { loadUser, presentUser } from "./users";

const PHOTO_UPLOADS: Limit = { name: "profile photos", count: 20, perMs: MINUTE };

export function sessionRoutes(api: Api, context: Context): void {
  api.post(
    "/auth/session",
    {
      config: { public: true },
      schema: {
        summary: "Exchange the login page's code, or Apple's identity token, for a session",
        body: signInProofSchema,
        response: { 200: signedInSchema },
      },
    },
    ({ body }) => ("code" in body ? signInWithCode(context, body) : signInWithApple(context, body)),
  );

  api.delete("/auth/session", { schema: { summary: "Sign out" } }, async ({ session }) => {
    await transact(context, (unit) => revokeSessions(unit, { sessionId: session.id }));
    return {};
  });
}

export function profileRoutes(api: Api, context: Context): void {
  const response = { 200: userSchema };

  api.get("/me", { schema: { summary: "My account", response } }, async ({ session }) =>
    presentUser(await loadUser(context.db, session.userId)),
  );

  api.put(
    "/me",
    { schema: { summary: "Change some of my profile", body: profileChangesSchema, response } },
    ({ session, body }) => transact(context, (unit) => changeProfile(unit, session.userId, body)),
  );

  api.delete("/me", { schema: { summary: "Delete my account", response } }, ({ session }) =>
    transact(context, (unit) => deleteAccount(unit, session.userId)),
  );

  api.put(
    "/me/photo",
    {
      bodyLimit: PHOTO_BODY_LIMIT,
      schema: { summary: "Set my photo", body: photoUploadSchema, response },
    },
    async ({ session, body }) => {
      await context.limits.spend(PHOTO_UPLOADS, session.userId);
      const bytes = await preparePhoto(body.base64);
      return transact(context, (unit) => replacePhoto(unit, session.userId, bytes));
    },
  );

  api.delete("/me/photo", { schema: { summary: "Remove my photo", response } }, ({ session }) =>
    transact(context, (unit) => replacePhoto(unit, session.userId, null)),
  );

  api.get(
    "/players/:id",
    {
      schema: {
        summary: "A player, as far as their privacy settings allow",
        params: idParamsSchema,
        response: { 200: playerSchema },
      },
    },
    async ({ session, params }) => {
      const player = (await loadPlayers(context.db, session.userId, [params.id])).get(params.id);
      if (!player) throw notFound();
      return player;
    },
  );
}
