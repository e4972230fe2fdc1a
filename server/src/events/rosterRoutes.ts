import {
  eventDetailSchema,
  nudgeResultSchema,
  rsvpResultSchema,
  unansweredSchema,
  type EventDetail,
} from "@paddlerack/core/events/event";
import {
  answerSchema,
  historyItemSchema,
  hostAdditionSchema,
  newGuestSchema,
} from "@paddlerack/core/events/rsvp";
import { idParamsSchema as params, idSchema, pageSchema } from "@paddlerack/core/fields";
import * as z from "zod";
import type { Context } from "../platform/context";
import type { Api } from "../platform/http/api";
import type { Session } from "../platform/session";
import { transact, type Unit } from "../platform/transaction";
import { answerGame } from "./answers";
import { readDetail } from "./detail";
import { readHistory } from "./history";
import { nudge, readUnanswered } from "./nudges";
import {
  acknowledgeSpot,
  addToRoster,
  bringGuest,
  moveToFront,
  removeFromRoster,
} from "./rosterActions";

const response = { 200: eventDetailSchema };
const entryParams = params.extend({ entryId: idSchema });

export function rosterRoutes(api: Api, context: Context): void {
  /** Carries out an action, which checks its own access, and answers with the fresh game. */
  async function act<Input>(
    { session: { userId }, params: { id } }: { session: Session; params: { id: string } },
    action: (unit: Unit, userId: string, eventId: string, input: Input) => Promise<void>,
    input: Input,
  ): Promise<EventDetail> {
    await transact(context, (unit) => action(unit, userId, id, input));
    return readDetail(context, userId, id);
  }

  api.put(
    "/events/:id/rsvp",
    {
      schema: {
        summary: "Answer a game",
        params,
        body: answerSchema,
        response: { 200: rsvpResultSchema },
      },
    },
    ({ session: { userId }, params: { id }, body: { state } }) =>
      answerGame(context, id, { userId, state }),
  );

  api.post(
    "/events/:id/rsvp/acknowledge",
    { schema: { summary: "Acknowledge my promotion", params, response } },
    (request) => act(request, acknowledgeSpot, undefined),
  );

  api.post(
    "/events/:id/guests",
    { schema: { summary: "Bring a guest", params, body: newGuestSchema, response } },
    (request) => act(request, bringGuest, request.body),
  );

  api.post(
    "/events/:id/roster",
    { schema: { summary: "Add a player or a guest", params, body: hostAdditionSchema, response } },
    (request) => act(request, addToRoster, request.body),
  );

  api.delete(
    "/events/:id/roster/:entryId",
    { schema: { summary: "Remove a player or a guest", params: entryParams, response } },
    (request) => act(request, removeFromRoster, request.params.entryId),
  );

  api.post(
    "/events/:id/roster/:entryId/front",
    { schema: { summary: "Move to the front of the waitlist", params: entryParams, response } },
    (request) => act(request, moveToFront, request.params.entryId),
  );

  api.get(
    "/events/:id/history",
    {
      schema: {
        summary: "A roster's history, newest first",
        params,
        querystring: z.object({ cursor: z.coerce.number().pipe(z.int32()).optional() }),
        response: { 200: pageSchema(historyItemSchema) },
      },
    },
    ({ session, params: { id }, query }) =>
      readHistory(context.db, session.userId, id, query.cursor),
  );

  api.get(
    "/events/:id/unanswered",
    { schema: { summary: "Who has not answered", params, response: { 200: unansweredSchema } } },
    ({ session, params: { id } }) => readUnanswered(context, session.userId, id),
  );

  api.post(
    "/events/:id/nudge",
    {
      schema: {
        summary: "Nudge those who have not answered",
        params,
        response: { 200: nudgeResultSchema },
      },
    },
    ({ session, params: { id } }) => transact(context, (unit) => nudge(unit, session.userId, id)),
  );
}
