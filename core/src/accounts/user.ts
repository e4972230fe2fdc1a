import * as z from "zod";

export const DELETED_PLAYER_NAME = "Deleted player";
/** Stands in until Profile setup gives a name. */
export const NEW_PLAYER_NAME = "New player";

export const skillLevelSchema = z.enum(["beginner", "intermediate", "advanced", "pro"]);
export type SkillLevel = z.infer<typeof skillLevelSchema>;

export const profileVisibilitySchema = z.enum(["groups", "everyone"]);
export type ProfileVisibility = z.infer<typeof profileVisibilitySchema>;

/** An account, as its owner sees it. */
export const userSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  displayName: z.string(),
  /** A path on the server, such as `/api/photos/…`. */
  photoUrl: z.string().nullable(),
  dupr: z.number().nullable(),
  skillLevel: skillLevelSchema,
  showDupr: z.boolean(),
  profileVisibility: profileVisibilitySchema,
  notif: z.object({ reminders: z.boolean(), chat: z.boolean(), rsvp: z.boolean() }),
  reminderLeadMin: z.number(),
  isPro: z.boolean(),
  profileComplete: z.boolean(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

/** Someone else, with null for whatever their privacy settings hide from the viewer. */
export const playerSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  dupr: z.number().nullable(),
  skillLevel: skillLevelSchema.nullable(),
});
export type Player = z.infer<typeof playerSchema>;
