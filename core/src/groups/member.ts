import * as z from "zod";
import { playerSchema } from "../accounts/user";
import { groupRoleSchema } from "./group";

export const memberSchema = playerSchema.extend({
  role: groupRoleSchema,
  isOwner: z.boolean(),
  joinedAt: z.string(),
  /** What the viewer may do to this member. */
  can: z.object({ remove: z.boolean(), changeRole: z.boolean() }),
});
export type Member = z.infer<typeof memberSchema>;

/** A player, and when they asked, joined or were removed. */
export const datedPlayerSchema = playerSchema.extend({ at: z.string() });
export type DatedPlayer = z.infer<typeof datedPlayerSchema>;

export const memberListSchema = z.object({
  /** The owner, then admins, then everybody else, each by name. */
  items: z.array(memberSchema),
  cursor: z.null(),
  /** These two are empty unless the viewer is an admin. */
  requests: z.array(datedPlayerSchema),
  removed: z.array(datedPlayerSchema),
});
export type MemberList = z.infer<typeof memberListSchema>;

interface Rank {
  role: Member["role"];
  isOwner: boolean;
}

/** Admins remove members, only the owner removes admins, and nobody removes the owner. */
export function mayRemove(actor: Rank, target: Rank): boolean {
  return !target.isOwner && (actor.isOwner || (actor.role === "admin" && target.role === "member"));
}
