import { idParamsSchema, pageSchema } from "@paddlerack/core/fields";
import {
  discoverQuerySchema,
  groupChangesSchema,
  groupSchema,
  myGroupsSchema,
  nearbyGroupSchema,
  newGroupSchema,
} from "@paddlerack/core/groups/group";
import { PHOTO_BODY_LIMIT } from "../photos";
import type { Context } from "../platform/context";
import type { Api } from "../platform/http/api";
import { transact } from "../platform/transaction";
import { deleteGroup } from "./departures";
import { discoverGroups } from "./discover";
import { createGroup, editGroup } from "./editing";
import { readGroup, readMyGroups } from "./views";

export function groupRoutes(api: Api, context: Context): void {
  const params = idParamsSchema;
  const response = { 200: groupSchema };

  api.get(
    "/groups",
    { schema: { summary: "My groups and pending requests", response: { 200: myGroupsSchema } } },
    ({ session }) => readMyGroups(context, session.userId),
  );

  api.post(
    "/groups",
    {
      bodyLimit: PHOTO_BODY_LIMIT,
      schema: { summary: "Create a group", body: newGroupSchema, response },
    },
    async ({ session: { userId }, body }) =>
      readGroup(context, userId, await createGroup(context, userId, body)),
  );

  api.get(
    "/groups/discover",
    {
      schema: {
        summary: "Public groups near a point, nearest first",
        querystring: discoverQuerySchema,
        response: { 200: pageSchema(nearbyGroupSchema) },
      },
    },
    ({ session, query }) => discoverGroups(context.db, session.userId, query),
  );

  api.get("/groups/:id", { schema: { summary: "One of my groups", params, response } }, (request) =>
    readGroup(context, request.session.userId, request.params.id),
  );

  api.patch(
    "/groups/:id",
    {
      bodyLimit: PHOTO_BODY_LIMIT,
      schema: { summary: "Edit a group (admins)", params, body: groupChangesSchema, response },
    },
    async ({ session: { userId }, params: { id }, body }) => {
      await editGroup(context, userId, id, body);
      return readGroup(context, userId, id);
    },
  );

  api.delete(
    "/groups/:id",
    { schema: { summary: "Delete a group (its owner)", params } },
    async ({ session, params: { id } }) => {
      await transact(context, (unit) => deleteGroup(unit, session.userId, id));
      return {};
    },
  );
}
