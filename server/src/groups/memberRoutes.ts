import { idParamsSchema, idSchema } from "@paddlerack/core/fields";
import { groupRoleSchema, publicGroupSchema } from "@paddlerack/core/groups/group";
import { memberListSchema } from "@paddlerack/core/groups/member";
import * as z from "zod";
import type { Context } from "../platform/context";
import type { Api } from "../platform/http/api";
import { transact, type Unit } from "../platform/transaction";
import { allowBack, leaveGroup, removeMember } from "./departures";
import { readMembers } from "./memberList";
import { approveRequest, askToJoin, endRequest } from "./requests";
import { changeRole, handOver } from "./roles";

const playerParams = idParamsSchema.extend({ userId: idSchema });

export function memberRoutes(api: Api, context: Context): void {
  async function write(work: (unit: Unit) => Promise<void>): Promise<object> {
    await transact(context, work);
    return {};
  }

  api.get(
    "/groups/:id/members",
    {
      schema: {
        summary: "Members and, for admins, requests and removed players",
        params: idParamsSchema,
        response: { 200: memberListSchema },
      },
    },
    ({ session, params }) => readMembers(context.db, session.userId, params.id),
  );

  api.patch(
    "/groups/:id/members/:userId",
    {
      schema: {
        summary: "Promote or demote an admin (the owner)",
        params: playerParams,
        body: z.object({ role: groupRoleSchema }),
      },
    },
    ({ session, params: { id, userId }, body: { role } }) =>
      write((unit) => changeRole(unit, session.userId, id, { userId, role })),
  );

  api.delete(
    "/groups/:id/members/:userId",
    {
      schema: {
        summary: "Leave, or remove a member (admins). An owner who leaves names a successor",
        params: playerParams,
        querystring: z.object({ successorId: idSchema.optional() }),
      },
    },
    ({ session, params: { id, userId }, query }) =>
      write((unit) =>
        userId === session.userId
          ? leaveGroup(unit, userId, id, query.successorId)
          : removeMember(unit, session.userId, id, userId),
      ),
  );

  api.put(
    "/groups/:id/owner",
    {
      schema: {
        summary: "Hand the group to another member (the owner)",
        params: idParamsSchema,
        body: z.object({ userId: idSchema }),
      },
    },
    ({ session, params, body }) =>
      write((unit) => handOver(unit, session.userId, params.id, body.userId)),
  );

  api.delete(
    "/groups/:id/removals/:userId",
    { schema: { summary: "Allow a removed player back (admins)", params: playerParams } },
    ({ session, params: { id, userId } }) =>
      write((unit) => allowBack(unit, session.userId, id, userId)),
  );

  api.post(
    "/groups/:id/requests",
    {
      schema: {
        summary: "Ask to join a public group",
        params: idParamsSchema,
        response: { 200: publicGroupSchema },
      },
    },
    ({ session, params }) =>
      transact(context, (unit) => askToJoin(unit, session.userId, params.id)),
  );

  api.post(
    "/groups/:id/requests/:userId/approve",
    { schema: { summary: "Approve a request (admins)", params: playerParams } },
    ({ session, params: { id, userId } }) =>
      write((unit) => approveRequest(unit, session.userId, id, userId)),
  );

  api.delete(
    "/groups/:id/requests/:userId",
    { schema: { summary: "Withdraw my request, or decline one (admins)", params: playerParams } },
    ({ session, params: { id, userId } }) =>
      write((unit) => endRequest(unit, session.userId, id, userId)),
  );
}
