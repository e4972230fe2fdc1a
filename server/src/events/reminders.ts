import { DAY, MINUTE } from "@paddlerack/core/durations";
import { sql } from "kysely";
import { notify } from "../notifications";
import type { Context } from "../platform/context";
import type { Database } from "../platform/database/tables";
import type { EventsTable } from "../platform/database/tables/events";
import { transact, type Unit } from "../platform/transaction";
import { noticesAbout } from "./notices";

const LONGEST_LEAD = DAY;
const PER_TRANSACTION = 500;

type Due = Pick<EventsTable, "id" | "title" | "startAt" | "timeZone"> & { userId: string };

/** Nothing is scheduled ahead, so a new start, lead time or promotion needs no bookkeeping. */
function findDue(db: Database, now: number): Promise<Due[]> {
  return db
    .selectFrom("events")
    .innerJoin("rsvps", "rsvps.eventId", "events.id")
    .innerJoin("users", "users.id", "rsvps.userId")
    .leftJoin("sentReminders as sent", (join) =>
      join
        .onRef("sent.startAt", "=", "events.startAt")
        .onRef("sent.eventId", "=", "events.id")
        .onRef("sent.userId", "=", "users.id"),
    )
    .select(["events.id", "title", "events.startAt", "timeZone", "users.id as userId"])
    .where("events.startAt", ">", now)
    .where("events.startAt", "<=", now + LONGEST_LEAD)
    .where("status", "=", "scheduled")
    .where("state", "=", "going")
    .where("notifyReminders", "=", true)
    .where(sql`events.start_at - users.reminder_lead_min * ${sql.lit(MINUTE)}`, "<=", now)
    .where("sent.userId", "is", null)
    .orderBy("events.startAt")
    .orderBy("events.id")
    .orderBy("users.id")
    .limit(PER_TRANSACTION)
    .execute();
}

/** Whichever process stores a reminder's row sends it. */
async function claimAndSend(unit: Unit, due: Due[]): Promise<void> {
  const claims = await unit.db
    .insertInto("sentReminders")
    .values(due.map(({ id, userId, startAt }) => ({ eventId: id, userId, startAt })))
    .onConflict((conflict) => conflict.doNothing())
    .returning(["eventId", "userId"])
    .execute();
  const claimed = new Set(claims.map(({ eventId, userId }) => `${eventId} ${userId}`));
  const notices = due
    .filter(({ id, userId }) => claimed.has(`${id} ${userId}`))
    .flatMap((game) => noticesAbout(game, [game.userId], "reminder", "Your game is coming up"));
  await notify(unit, notices);
}

export async function sendReminders(context: Context): Promise<void> {
  for (;;) {
    const due = await findDue(context.db, context.clock.now());
    if (due.length > 0) await transact(context, (unit) => claimAndSend(unit, due));
    if (due.length < PER_TRANSACTION) return;
  }
}

export async function forgetOldReminders({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom("sentReminders")
    .where("startAt", "<", clock.now() - DAY)
    .execute();
}
