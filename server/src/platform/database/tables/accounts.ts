import type { ProfileVisibility, SkillLevel } from "@paddlerack/core/accounts/user";
import type { Plan } from "@paddlerack/core/billing/subscription";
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

export interface OneTimeCodesTable {
  codeHash: string;
  /** An `apple-nonce` row records a token that was used, so that it can't be replayed. */
  purpose: "sign-in" | "reset" | "apple-nonce";
  userId: string;
  /** The PKCE challenge of a sign-in code. */
  challenge: string | null;
  expiresAt: number;
}

/** Why a user is Pro, and until when. `users.isPro` is what the gates read. */
export interface SubscriptionsTable {
  userId: string;
  source: "test" | "grant";
  plan: Plan | null;
  expiresAt: number | null;
}

export interface AccountsTables {
  credentials: { userId: string; passwordHash: string | null; appleSubject: string | null };
  oneTimeCodes: OneTimeCodesTable;
  subscriptions: SubscriptionsTable;
  users: UsersTable;
  sessions: { id: string; tokenHash: string; userId: string; createdAt: number };
}
