import { eventDetailSchema, eventSummarySchema } from "@paddlerack/core/events/event";
import {
  calendarQuerySchema,
  cancellationSchema,
  eventEditSchema,
  newEventSchema,
  seriesPreviewQuerySchema,
  seriesPreviewSchema,
} from "@paddlerack/core/events/forms";
import { idParamsSchema as params, pageSchema } from "@paddlerack/core/fields";
import type { Context } from "../platform/context";
import type { Api } from "../platform/http/api";
import { transact } from "../platform/transaction";
import { requireVisibleEvent } from "./access";
import { readCalendar } from "./calendar";
import { cancelAsHost } from "./cancel";
import { createGame } from "./create";
import { readDetail } from "./detail";
import { editGame } from "./edit";
import { previewSeries } from "./series";
import { viewGame } from "./summaries";

const response = { 200: eventDetailSchema };

export function eventRoutes(api: Api, context: Context): void {
  api.post(
    "/events",
    { schema: { summary: "Create a game or a series", body: newEventSchema, response } },
    async ({ session: { userId }, body }) => {
      const eventId = await transact(context, (unit) => createGame(unit, userId, body));
      // A reused client id can return something else of this user's.
      await requireVisibleEvent(context.db, userId, eventId);
      return readDetail(context, userId, eventId);
    },
  );

  api.get(
    "/events/:id",
    { schema: { summary: "A game with its roster", params, response } },
    async ({ session: { userId }, params: { id } }) => {
      await requireVisibleEvent(context.db, userId, id);
      return readDetail(context, userId, id);
    },
  );

  api.get(
    "/events/:id/summary",
    { schema: { summary: "A game, for a card", params, response: { 200: eventSummarySchema } } },
    async ({ session: { userId }, params: { id } }) => {
      await requireVisibleEvent(context.db, userId, id);
      return (await viewGame(context, userId, id)).summary;
    },
  );

  api.patch(
    "/events/:id",
    { schema: { summary: "Edit a game, or all future", params, body: eventEditSchema, response } },
    async ({ session: { userId }, params: { id }, body }) => {
      await transact(context, (unit) => editGame(unit, userId, id, body));
      return readDetail(context, userId, id);
    },
  );

  api.delete(
    "/events/:id",
    {
      schema: {
        summary: "Cancel a game, or all future",
        params,
        body: cancellationSchema.nullish(),
        response,
      },
    },
    async ({ session: { userId }, params: { id }, body }) => {
      await transact(context, (unit) => cancelAsHost(unit, userId, id, body ?? {}));
      return readDetail(context, userId, id);
    },
  );

  api.get(
    "/calendar",
    {
      schema: {
        summary: "My games, or a group's, by start",
        querystring: calendarQuerySchema,
        response: { 200: pageSchema(eventSummarySchema) },
      },
    },
    ({ session, query }) => readCalendar(context, session.userId, query),
  );

  api.get(
    "/series/preview",
    {
      schema: {
        summary: "The dates that a series would have",
        querystring: seriesPreviewQuerySchema,
        response: { 200: seriesPreviewSchema },
      },
    },
    ({ session, query }) => previewSeries(context.db, session.userId, query),
  );
}
