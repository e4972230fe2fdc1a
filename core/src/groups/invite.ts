import * as z from "zod";
import { instantSchema } from "../fields";
import { groupCoverSchema, groupStandingSchema } from "./group";
import { MAX_GROUP_SIZE } from "./limits";
import { datedPlayerSchema } from "./member";

/** The code, its link, or a whole pasted invitation. */
export const codeEntrySchema = z.object({ code: z.string().max(4000) });

/** Null lifts a limit. */
export const inviteLimitsSchema = z
  .object({
    expiresAt: instantSchema.nullable(),
    maxUses: z.number().int().min(1).max(MAX_GROUP_SIZE).nullable(),
  })
  .partial();
export type InviteLimits = z.infer<typeof inviteLimitsSchema>;

export const inviteStatusSchema = z.enum(["open", "expired", "usedUp"]);
export type InviteStatus = z.infer<typeof inviteStatusSchema>;

export const inviteSchema = z.object({
  inviteCode: z.string(),
  link: z.string(),
  status: inviteStatusSchema,
  expiresAt: z.string().nullable(),
  maxUses: z.number().nullable(),
  uses: z.number(),
  /** Current members who came in with this code, newest first. */
  joined: z.array(datedPlayerSchema),
});
export type Invite = z.infer<typeof inviteSchema>;

export const invitePreviewSchema = groupCoverSchema.extend({
  standing: groupStandingSchema,
  /** Given only to someone who is already a member. */
  groupId: z.string().nullable(),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
