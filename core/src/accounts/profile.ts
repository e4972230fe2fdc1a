import * as z from "zod";
import { foldText, typedText } from "../fields";
import { duprSchema } from "./dupr";
import { DELETED_PLAYER_NAME, profileVisibilitySchema, skillLevelSchema, type User } from "./user";

export const DISPLAY_NAME_MAX = 50;
export const REMINDER_LEADS = [15, 60, 1440] as const;

// Control characters, and the marks that would reverse the text after a name.
const DISRUPTIVE = /[\p{Cc}\u202A-\u202E\u2066-\u2069]/u;
const VISIBLE = /(?![\u115F\u1160\u2800\u3164\uFFA0])[\p{L}\p{N}\p{S}]/u;

export const displayNameSchema = z
  .string("Enter your name")
  .overwrite((name) => name.replace(/\s+/g, " "))
  .refine((name) => VISIBLE.test(name), { error: "Enter your name", abort: true })
  .pipe(typedText(1, DISPLAY_NAME_MAX))
  .refine((name) => !DISRUPTIVE.test(name), "This holds a character that can't be shown")
  .refine((name) => foldText(name) !== foldText(DELETED_PLAYER_NAME), "Choose another name");

/** An empty field or null means no rating. */
const optionalDuprSchema = z
  .union([z.number(), z.string(), z.null()])
  .transform((typed) => (typeof typed === "string" && !typed.trim() ? null : typed))
  .pipe(duprSchema.nullable());

/** What Profile setup and Edit profile ask for. */
export const profileFormSchema = z.object({
  displayName: displayNameSchema,
  dupr: optionalDuprSchema,
  skillLevel: skillLevelSchema,
});
export type ProfileForm = z.output<typeof profileFormSchema>;

/** Any of the editable fields. Others, such as `isPro`, are dropped. */
export const profileChangesSchema = profileFormSchema
  .extend({
    showDupr: z.boolean(),
    profileVisibility: profileVisibilitySchema,
    notif: z.object({ reminders: z.boolean(), chat: z.boolean(), rsvp: z.boolean() }).partial(),
    reminderLeadMin: z.literal(REMINDER_LEADS, "Choose 15, 60 or 1440 minutes"),
  })
  .partial();
export type ProfileChanges = z.output<typeof profileChangesSchema>;

/** The account as it will be once the server has the changes. */
export function withChanges(user: User, changes: ProfileChanges): User {
  return { ...user, ...changes, notif: { ...user.notif, ...changes.notif } };
}
