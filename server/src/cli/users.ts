import { DISPLAY_NAME_MAX } from "@paddlerack/core/accounts/profile";
import { emailSchema } from "@paddlerack/core/accounts/session";
import { DAY } from "@paddlerack/core/durations";
import { InvalidArgumentError, type Command } from "commander";
import * as z from "zod";
import {
  findUserByEmail,
  insertUserIfEmailFree,
  issueResetLink,
  issueSession,
  type UserRow,
} from "../accounts";
import { endPro, grantPro } from "../billing";
import type { Database } from "../platform/database/tables";
import { transact, type Unit } from "../platform/transaction";
import { withContext } from "./environment";

const MAX_GRANT_DAYS = 36_500;

export function addUserCommands(program: Command): void {
  const users = program.command("users").description("look after accounts");

  users
    .command("token")
    .description("print a session token for each account, a JSON line each")
    .argument("<email...>")
    .option("--create", "make the accounts that are missing, with a finished profile")
    .option("--pro", "grant Pro too")
    .action((emails: string[], options: { create?: boolean; pro?: boolean }) =>
      printForEach(emails, async (unit, email) => {
        if (options.create) {
          const displayName = email.slice(0, Math.min(email.indexOf("@"), DISPLAY_NAME_MAX));
          await insertUserIfEmailFree(unit, { email, displayName, profileComplete: true });
        }
        const { id } = await requireAccount(unit.db, email);
        if (options.pro) await grantPro(unit, id);
        return { id, email, token: await issueSession(unit, id) };
      }),
    );

  users
    .command("grant-pro")
    .description("make accounts Pro")
    .argument("<email...>")
    .option("--days <count>", "end it after this many days", parseDays)
    .action((emails: string[], { days }: { days?: number }) =>
      printForEach(emails, async (unit, email) => {
        const { id } = await requireAccount(unit.db, email);
        await grantPro(unit, id, days ? unit.now + days * DAY : null);
        return { id, email, isPro: true };
      }),
    );

  users
    .command("revoke-pro")
    .description("end accounts' Pro")
    .argument("<email...>")
    .action((emails: string[]) =>
      printForEach(emails, async (unit, email) => {
        const { id } = await requireAccount(unit.db, email);
        await endPro(unit, id);
        return { id, email, isPro: false };
      }),
    );

  users
    .command("reset-link")
    .description("print a link that sets a new password, once, within 24 hours")
    .argument("<email>")
    .action((email: string) =>
      withContext(async (context) => {
        const { id } = await requireAccount(context.db, parseEmail(email));
        console.log(await issueResetLink(context, id));
      }),
    );
}

/** All or nothing: one bad email changes no account. */
function printForEach(
  typed: string[],
  change: (unit: Unit, email: string) => Promise<object>,
): Promise<void> {
  const emails = typed.map(parseEmail);
  return withContext(async (context) => {
    const lines = await transact(context, async (unit) => {
      const results: string[] = [];
      for (const email of emails) results.push(JSON.stringify(await change(unit, email)));
      return results;
    });
    console.log(lines.join("\n"));
  });
}

async function requireAccount(db: Database, email: string): Promise<UserRow> {
  const user = await findUserByEmail(db, email);
  if (!user) throw new Error(`no account has the email ${email}`);
  return user;
}

function parseEmail(typed: string): string {
  const email = emailSchema.safeParse(typed).data;
  if (!email) throw new Error(`${JSON.stringify(typed)} isn't an email address`);
  return email;
}

function parseDays(typed: string): number {
  const days = z.coerce.number().int().min(1).max(MAX_GRANT_DAYS).safeParse(typed).data;
  if (!days) throw new InvalidArgumentError(`Give a whole number from 1 to ${MAX_GRANT_DAYS}.`);
  return days;
}
