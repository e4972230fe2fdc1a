import * as z from "zod";
import { clientIdSchema, latitudeSchema, longitudeSchema, typedText } from "../fields";

export const COURT_LIMITS = {
  nameLength: 100,
  addressLength: 200,
  courtCount: 40,
  duplicateMeters: 50,
  pendingPerPlayer: 50,
  favoritesPerPlayer: 500,
  perArea: 500,
} as const;

export const surfaceSchema = z.enum(["concrete", "asphalt", "sport-court", "other"]);
export type Surface = z.infer<typeof surfaceSchema>;

export const courtSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  address: z.string(),
  timeZone: z.string(),
  courtCount: z.number(),
  indoor: z.boolean(),
  surface: surfaceSchema,
  status: z.enum(["pending", "approved", "rejected"]),
  /** Told to the submitter alone. */
  submittedBy: z.string().nullable(),
  source: z.enum(["user", "osm"]),
  osmId: z.string().nullable(),
  /** 0 while there are no reviews. */
  ratingAvg: z.number(),
  ratingCount: z.number(),
  favorite: z.boolean(),
});
export type Court = z.infer<typeof courtSchema>;

const COUNT_RULE = `Enter a whole number from 1 to ${COURT_LIMITS.courtCount}`;

export const courtFieldsSchema = z.object({
  name: typedText(1, COURT_LIMITS.nameLength),
  lat: latitudeSchema,
  lng: longitudeSchema,
  address: typedText(0, COURT_LIMITS.addressLength),
  courtCount: z.int(COUNT_RULE).min(1, COUNT_RULE).max(COURT_LIMITS.courtCount, COUNT_RULE),
  indoor: z.boolean(),
  surface: surfaceSchema,
});
export type CourtFields = z.infer<typeof courtFieldsSchema>;

export const courtSubmissionSchema = courtFieldsSchema.extend({
  /** Left empty, it becomes the nearest town. */
  address: courtFieldsSchema.shape.address.default(""),
  courtCount: courtFieldsSchema.shape.courtCount.default(1),
  indoor: z.boolean().default(false),
  surface: surfaceSchema.default("other"),
  /** Goes on after a `possible_duplicate` refusal. */
  allowDuplicate: z.boolean().default(false),
  clientId: clientIdSchema.optional(),
});
export type CourtSubmission = z.infer<typeof courtSubmissionSchema>;

export const courtClusterSchema = z.object({ lat: z.number(), lng: z.number(), count: z.number() });
export type CourtCluster = z.infer<typeof courtClusterSchema>;

export const courtAreaSchema = z.object({
  items: z.array(courtSchema),
  /** Empty while `items` is complete. Otherwise these count every approved court in the area. */
  clusters: z.array(courtClusterSchema),
});
export type CourtArea = z.infer<typeof courtAreaSchema>;

export const courtListSchema = z.object({ items: z.array(courtSchema) });
export type CourtList = z.infer<typeof courtListSchema>;
