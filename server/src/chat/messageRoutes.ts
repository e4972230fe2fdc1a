import {
  draftSchema,
  editSchema,
  messageParamsSchema as params,
  pinSchema,
  reactSchema,
  reportSchema,
} from "@paddlerack/core/chat/inputs";
import { messageSchema } from "@paddlerack/core/chat/message";
import { idParamsSchema } from "@paddlerack/core/fields";
import type { Context } from "../platform/context";
import type { Api } from "../platform/http/api";
import type { Session } from "../platform/session";
import { transact } from "../platform/transaction";
import { reportMessage } from "./reports";
import { deleteMessage, editMessage, react, setPinned, type Target } from "./revise";
import { sendMessage } from "./send";

const response = { 200: messageSchema };

function targetOf(request: { session: Session; params: { id: string; seq: number } }): Target {
  return { userId: request.session.userId, channelId: request.params.id, seq: request.params.seq };
}

export function messageRoutes(api: Api, context: Context): void {
  api.post(
    "/channels/:id/messages",
    { schema: { summary: "Send a message", params: idParamsSchema, body: draftSchema, response } },
    ({ session, params, body }) => sendMessage(context, session.userId, params.id, body),
  );

  api.patch(
    "/channels/:id/messages/:seq",
    { schema: { summary: "Edit my message", params, body: editSchema, response } },
    (request) =>
      transact(context, (unit) => editMessage(unit, targetOf(request), request.body.text)),
  );

  api.delete(
    "/channels/:id/messages/:seq",
    { schema: { summary: "Delete my message or, as an admin, anyone's", params, response } },
    (request) => transact(context, (unit) => deleteMessage(unit, targetOf(request))),
  );

  api.put(
    "/channels/:id/messages/:seq/reaction",
    { schema: { summary: "Add or take back a reaction", params, body: reactSchema, response } },
    (request) => transact(context, (unit) => react(unit, targetOf(request), request.body)),
  );

  api.put(
    "/channels/:id/messages/:seq/pin",
    { schema: { summary: "Pin or unpin a message", params, body: pinSchema, response } },
    (request) =>
      transact(context, (unit) => setPinned(unit, targetOf(request), request.body.pinned)),
  );

  api.post(
    "/channels/:id/messages/:seq/report",
    {
      schema: {
        summary: "Report a message to the moderators",
        params,
        body: reportSchema.nullish(),
      },
    },
    async (request) => {
      const report = request.body ?? reportSchema.parse({});
      await transact(context, (unit) => reportMessage(unit, targetOf(request), report));
      return {};
    },
  );
}
