import { courtListSchema } from "@paddlerack/core/courts/court";
import type { Point } from "@paddlerack/core/places/distance";
import {
  bboxSchema,
  placeQuerySchema,
  placeSchema,
  pointQuerySchema,
  reverseLookupSchema,
  townLabelSchema,
} from "@paddlerack/core/places/place";
import * as z from "zod";
import { townLabels } from "../places";
import type { Context } from "../platform/context";
import type { Api } from "../platform/http/api";
import { lookUpPoint, searchCourts, searchPlaces } from "./search";

const MOST_COURTS = 30;

function nearOf({ lat, lng }: Partial<Point>): Point | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

export function searchRoutes(api: Api, { db }: Context): void {
  api.get(
    "/geo/search",
    {
      schema: {
        summary: "Suggest towns and courts by the start of their names",
        querystring: placeQuerySchema,
        response: { 200: z.object({ items: z.array(placeSchema) }) },
      },
    },
    async ({ session, query }) => ({
      items: await searchPlaces(db, session.userId, { ...query, near: nearOf(query) }),
    }),
  );

  api.get(
    "/geo/reverse",
    {
      schema: {
        summary: "The address, town and time zone of a point",
        querystring: pointQuerySchema,
        response: { 200: reverseLookupSchema },
      },
    },
    ({ session, query }) => lookUpPoint(db, session.userId, query),
  );

  api.get(
    "/geo/towns",
    {
      schema: {
        summary: "The largest towns in an area, to label a map",
        querystring: z.object({ bbox: bboxSchema }),
        response: { 200: z.object({ items: z.array(townLabelSchema) }) },
      },
    },
    async ({ query }) => ({ items: await townLabels(query.bbox) }),
  );

  api.get(
    "/courts/search",
    {
      schema: {
        summary: "Courts by name, nearest first",
        querystring: placeQuerySchema.omit({ kind: true }).partial(),
        response: { 200: courtListSchema },
      },
    },
    async ({ session, query: { q = "", ...point } }) => ({
      items: await searchCourts(db, session.userId, { q, near: nearOf(point), limit: MOST_COURTS }),
    }),
  );
}
