import {
  COURT_LIMITS,
  courtAreaSchema,
  courtListSchema,
  courtSchema,
  courtSubmissionSchema,
} from "@paddlerack/core/courts/court";
import {
  courtDetailSchema,
  reviewFieldsSchema,
  reviewSchema,
} from "@paddlerack/core/courts/review";
import { idParamsSchema, idSchema, pageSchema } from "@paddlerack/core/fields";
import { bboxSchema } from "@paddlerack/core/places/place";
import * as z from "zod";
import type { Context } from "../platform/context";
import type { Api } from "../platform/http/api";
import { transact } from "../platform/transaction";
import { readArea } from "./area";
import { addFavorite, readFavorites, removeFavorite } from "./favorites";
import { readCourtDetail, readReviews, saveReview } from "./reviews";
import { submitCourt } from "./submit";

export function courtRoutes(api: Api, context: Context): void {
  const { db } = context;
  const params = idParamsSchema;

  api.get(
    "/courts",
    {
      schema: {
        summary: "The courts in an area, with clusters when there are too many to list",
        querystring: z.object({
          bbox: bboxSchema,
          indoor: z.stringbool().optional(),
          limit: z.coerce
            .number()
            .int()
            .min(1)
            .max(COURT_LIMITS.perArea)
            .default(COURT_LIMITS.perArea),
        }),
        response: { 200: courtAreaSchema },
      },
    },
    ({ session, query }) => readArea(db, session.userId, query),
  );

  api.post(
    "/courts",
    {
      schema: {
        summary: "Submit a court for approval",
        body: courtSubmissionSchema,
        response: { 201: courtSchema },
      },
    },
    async ({ session, body }, reply) =>
      reply.code(201).send(await submitCourt(context, session.userId, body)),
  );

  api.get(
    "/courts/:id",
    {
      schema: { summary: "A court, with my review", params, response: { 200: courtDetailSchema } },
    },
    (request) => readCourtDetail(db, request.session.userId, request.params.id),
  );

  api.get(
    "/courts/:id/reviews",
    {
      schema: {
        summary: "A court's reviews, newest first",
        params,
        querystring: z.object({ cursor: idSchema.optional() }),
        response: { 200: pageSchema(reviewSchema) },
      },
    },
    ({ session, params: { id }, query }) => readReviews(db, session.userId, id, query.cursor),
  );

  api.post(
    "/courts/:id/reviews",
    {
      schema: {
        summary: "Write my review of a court, or edit the one I wrote",
        params,
        body: reviewFieldsSchema,
        response: { 200: courtDetailSchema },
      },
    },
    ({ session, params: { id }, body }) =>
      transact(context, (unit) => saveReview(unit, session.userId, id, body)),
  );

  api.get(
    "/favorites",
    { schema: { summary: "My favourite courts, by name", response: { 200: courtListSchema } } },
    async ({ session }) => ({ items: await readFavorites(db, session.userId) }),
  );

  api.put(
    "/courts/:id/favorite",
    { schema: { summary: "Add a court to my favourites", params } },
    async ({ session, params: { id } }) => {
      await transact(context, (unit) => addFavorite(unit, session.userId, id));
      return {};
    },
  );

  api.delete(
    "/courts/:id/favorite",
    { schema: { summary: "Take a court off my favourites", params } },
    async ({ session, params: { id } }) => {
      await removeFavorite(db, session.userId, id);
      return {};
    },
  );
}
