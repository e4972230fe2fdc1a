import * as z from "zod";
import { typedText } from "../fields";
import { courtSchema } from "./court";

export const REVIEW_MAX_LENGTH = 1000;

const STARS_RULE = "Choose 1 to 5 stars";

export const reviewFieldsSchema = z.object({
  stars: z.int(STARS_RULE).min(1, STARS_RULE).max(5, STARS_RULE),
  text: typedText(0, REVIEW_MAX_LENGTH).default(""),
});
export type ReviewFields = z.infer<typeof reviewFieldsSchema>;

export const reviewSchema = z.object({
  id: z.string(),
  courtId: z.string(),
  /** Null once the author has deleted their account. */
  userId: z.string().nullable(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  stars: z.number(),
  text: z.string(),
  /** A hidden review reaches only its author. */
  hidden: z.boolean(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Review = z.infer<typeof reviewSchema>;

export const courtDetailSchema = courtSchema.extend({ myReview: reviewSchema.nullable() });
export type CourtDetail = z.infer<typeof courtDetailSchema>;
