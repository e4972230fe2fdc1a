import * as z from "zod";
import { latitudeSchema, longitudeSchema, typedText } from "../fields";
import { normalizeBounds } from "./distance";

// Not z.coerce, which reads an empty parameter as 0.
const numberText = z.string().trim().min(1).transform(Number);

export const pointQuerySchema = z.object({
  lat: numberText.pipe(latitudeSchema),
  lng: numberText.pipe(longitudeSchema),
});

const BBOX_FORM = "Give four numbers: west,south,east,north";
const edge = z.string(BBOX_FORM).trim().min(1, BBOX_FORM).transform(Number);

export const bboxSchema = z
  .string()
  .transform((text) => text.split(","))
  .pipe(
    z.tuple(
      [
        edge.pipe(z.number(BBOX_FORM)),
        edge.pipe(latitudeSchema),
        edge.pipe(z.number(BBOX_FORM)),
        edge.pipe(latitudeSchema),
      ],
      BBOX_FORM,
    ),
  )
  .refine(([, south, , north]) => south <= north, "South must not be above north")
  .transform(([west, south, east, north]) => normalizeBounds({ west, south, east, north }));

export const SEARCH_MAX_LENGTH = 100;

export const placeQuerySchema = pointQuerySchema.partial().extend({
  q: typedText(0, SEARCH_MAX_LENGTH),
  kind: z.enum(["town", "court"]).optional(),
});

export const placeSchema = z.object({
  kind: z.enum(["town", "court"]),
  /** A GeoNames id for a town; the court's id for a court. */
  id: z.string(),
  name: z.string(),
  /** A town's region and country, or a court's address. */
  detail: z.string(),
  /** One line to keep, such as "Portland, ME". */
  label: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Place = z.infer<typeof placeSchema>;

export const reverseLookupSchema = z.object({
  /** Empty where no town is near. */
  address: z.string(),
  town: placeSchema.nullable(),
  timeZone: z.string(),
});
export type ReverseLookup = z.infer<typeof reverseLookupSchema>;

/** A name to print on the outline map. */
export const townLabelSchema = z.object({
  name: z.string(),
  population: z.number(),
  lat: z.number(),
  lng: z.number(),
});
export type TownLabel = z.infer<typeof townLabelSchema>;
