import * as z from "zod";
import { instantSchema } from "../fields";

export const planSchema = z.enum(["monthly", "yearly"]);
export type Plan = z.infer<typeof planSchema>;

export const receiptSchema = z.object({
  /** Where it was bought. `test` is the app's local billing, which charges nobody. */
  store: z.literal("test", "Only test purchases can be confirmed"),
  plan: planSchema,
  purchasedAt: instantSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

export const subscriptionSchema = z.object({
  isPro: z.boolean(),
  source: z.enum(["test", "grant"]).nullable(),
  plan: planSchema.nullable(),
  /** Null while Pro has no end. */
  expiresAt: z.string().nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;
