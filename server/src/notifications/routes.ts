import { idSchema, typedText } from "@paddlerack/core/fields";
import { notificationPageSchema } from "@paddlerack/core/notifications/notification";
import * as z from "zod";
import type { Context } from "../platform/context";
import type { Api } from "../platform/http/api";
import { transact } from "../platform/transaction";
import { readInbox, settle } from "./inbox";
import { savePushToken } from "./push";

export function notificationRoutes(api: Api, context: Context): void {
  api.get(
    "/notifications",
    {
      schema: {
        summary: "My notifications, newest first",
        querystring: z.object({ cursor: idSchema.optional() }),
        response: { 200: notificationPageSchema },
      },
    },
    ({ session, query }) => readInbox(context.db, session.userId, query.cursor),
  );

  api.post(
    "/notifications/read",
    {
      schema: {
        summary: "Mark some or all of my notifications as read",
        body: z.object({ ids: z.array(idSchema).min(1).max(500).optional() }).nullish(),
      },
    },
    async ({ session, body }) => {
      await transact(context, (unit) => settle(unit, session.userId, { ids: body?.ids }));
      return {};
    },
  );

  api.put(
    "/me/push-token",
    {
      schema: {
        summary: "Register this device for pushes",
        body: z.object({ token: typedText(1, 512) }),
      },
    },
    async ({ session, body }) => {
      await savePushToken(context, session, body.token);
      return {};
    },
  );
}
