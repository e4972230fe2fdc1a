import type { ProfileVisibility, SkillLevel } from "@paddlerack/core/accounts/user";
import type { Generated } from "kysely";

export interface UsersTable {
  id: string;
  email: string | null;
  displayName: string;
  photoId: string | null;
  duprThousandths: number | null;
  skillLevel: Generated<SkillLevel>;
  showDupr: Generated<boolean>;
  profileVisibility: Generated<ProfileVisibility>;
  notifyReminders: Generated<boolean>;
  notifyChat: Generated<boolean>;
  notifyRsvp: Generated<boolean>;
  reminderLeadMin: Generated<number>;
  isPro: Generated<boolean>;
  profileComplete: Generated<boolean>;
  version: Generated<number>;
  createdAt: number;
  /** A deleted account stays as a scrubbed row, so that what it wrote keeps an author. */
  deletedAt: number | null;
}

export interface AccountsTables {
  users: UsersTable;
  sessions: { id: string; tokenHash: string; userId: string; createdAt: number };
}
