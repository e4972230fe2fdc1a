import { LOGIN_PATH } from "@paddlerack/core/accounts/session";
import { APP_NAME } from "@paddlerack/core/brand";
import { HOUR } from "@paddlerack/core/durations";
import type { Context } from "../platform/context";
import type { Limit } from "../platform/limits";
import { Refusal } from "../platform/refusal";
import type { Settings } from "../platform/settings";
import { transact } from "../platform/transaction";
import { claimCode, findCode, issueCode } from "./codes";
import { hashPassword, savePasswordHash } from "./passwords";
import { revokeSessions } from "./sessions";
import { findUserByEmail, lockUser } from "./users";

export const RESET_PATH = `${LOGIN_PATH}/reset`;

const MAILS_BY_ADDRESS: Limit = { name: "reset mails by address", count: 60, perMs: HOUR };
const MAILS_BY_ACCOUNT: Limit = { name: "reset mails by account", count: 5, perMs: HOUR };

/** The link's origin comes from the settings, never from a request, whose Host can be forged. */
export async function issueResetLink(context: Context, userId: string): Promise<string> {
  const { PUBLIC_URL, PORT } = context.settings;
  const code = await transact(context, (unit) => issueCode(unit, "reset", userId));
  return `${PUBLIC_URL ?? `http://localhost:${PORT}`}${RESET_PATH}?code=${code}`;
}

export function mailsResetLinks({ SMTP_URL, PUBLIC_URL }: Settings): boolean {
  return Boolean(SMTP_URL && PUBLIC_URL);
}

/** Answers alike whether or not the email has an account. */
export async function mailResetLink(
  context: Context,
  email: string,
  address: string,
): Promise<void> {
  await context.limits.spendShared(MAILS_BY_ADDRESS, address);
  await context.limits.spendShared(MAILS_BY_ACCOUNT, email);
  const user = await findUserByEmail(context.db, email);
  if (!user) return;
  const link = await issueResetLink(context, user.id);
  sendMail(context.settings, email, link).catch((err: unknown) =>
    context.log.error({ err, userId: user.id }, "the reset mail wasn't sent"),
  );
}

async function sendMail(settings: Settings, email: string, link: string): Promise<void> {
  const { createTransport } = await import("nodemailer");
  await createTransport(settings.SMTP_URL).sendMail({
    from: settings.MAIL_FROM ?? { name: APP_NAME, address: `no-reply@${new URL(link).hostname}` },
    to: { name: "", address: email },
    subject: `Choose a new ${APP_NAME} password`,
    text: [
      "Open this link to choose a new password. It works once, for 24 hours.",
      link,
      "If you didn't ask for this, ignore it. Your password stays as it is.",
    ].join("\n\n"),
  });
}

/** Sets the password, voids the account's other links and signs it out everywhere. */
export async function resetPassword(
  context: Context,
  code: string,
  password: string,
): Promise<void> {
  const found = await findCode(context, "reset", code);
  if (!found) throw new Refusal("link_expired");
  const { userId } = found;
  const passwordHash = await hashPassword(password);
  await transact(context, async (unit) => {
    await lockUser(unit, userId);
    if (!(await claimCode(unit, found))) throw new Refusal("link_expired");
    await savePasswordHash(unit, userId, passwordHash);
    await unit.db
      .deleteFrom("oneTimeCodes")
      .where("userId", "=", userId)
      .where("purpose", "!=", "apple-nonce")
      .execute();
    await revokeSessions(unit, { userId });
  });
}
