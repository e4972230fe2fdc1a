import { idParamsSchema } from "@paddlerack/core/fields";
import { groupSchema } from "@paddlerack/core/groups/group";
import {
  codeEntrySchema,
  inviteLimitsSchema,
  invitePreviewSchema,
  inviteSchema,
  type Invite,
} from "@paddlerack/core/groups/invite";
import type { FastifyRequest } from "fastify";
import type { Context } from "../platform/context";
import { siteOrigin, type Api } from "../platform/http/api";
import { transact } from "../platform/transaction";
import { limitInvite, readInvite, regenerateInvite } from "./invites";
import { joinByCode, previewInvite } from "./joining";
import { readGroup } from "./views";

export function inviteRoutes(api: Api, context: Context): void {
  const params = idParamsSchema;
  const response = { 200: inviteSchema };
  const currentInvite = (request: FastifyRequest, groupId: string): Promise<Invite> =>
    readInvite(context, request.session.userId, groupId, siteOrigin(context.settings, request));

  api.post(
    "/groups/preview",
    {
      config: { public: true },
      schema: {
        summary: "What an invite code leads to",
        body: codeEntrySchema,
        response: { 200: invitePreviewSchema },
      },
    },
    ({ ip, optionalSession, body }) =>
      previewInvite(context, { address: ip, userId: optionalSession?.userId }, body.code),
  );

  api.post(
    "/groups/join",
    {
      schema: {
        summary: "Join a group with its invite code",
        body: codeEntrySchema,
        response: { 200: groupSchema },
      },
    },
    async ({ ip, session: { userId }, body }) =>
      readGroup(context, userId, await joinByCode(context, { address: ip, userId }, body.code)),
  );

  api.get(
    "/groups/:id/invite",
    { schema: { summary: "The invite, and who joined with it (admins)", params, response } },
    (request) => currentInvite(request, request.params.id),
  );

  api.patch(
    "/groups/:id/invite",
    {
      schema: {
        summary: "Set the code's expiry or maximum uses (admins)",
        params,
        body: inviteLimitsSchema,
        response,
      },
    },
    async (request) => {
      const { session, params, body } = request;
      await transact(context, (unit) => limitInvite(unit, session.userId, params.id, body));
      return currentInvite(request, params.id);
    },
  );

  api.post(
    "/groups/:id/invite/regenerate",
    { schema: { summary: "Void the code and make a new one (admins)", params, response } },
    async (request) => {
      const { session, params } = request;
      await transact(context, (unit) => regenerateInvite(unit, session.userId, params.id));
      return currentInvite(request, params.id);
    },
  );
}
