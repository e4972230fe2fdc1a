import { COURT_LIMITS, type Court, type CourtSubmission } from "@paddlerack/core/courts/court";
import { v7 as newId } from "uuid";
import { lockUser } from "../accounts";
import { townAt } from "../places";
import type { Context } from "../platform/context";
import { createOnce } from "../platform/createOnce";
import type { Database } from "../platform/database/tables";
import { Refusal } from "../platform/refusal";
import { transact } from "../platform/transaction";
import { courtsAt } from "./search";
import { insertCourts } from "./store";
import { requireVisibleCourt } from "./visibility";

async function requireRoomToSubmit(db: Database, userId: string): Promise<void> {
  const pending = await db
    .selectFrom("courts")
    .select("id")
    .where("submittedBy", "=", userId)
    .where("status", "=", "pending")
    .execute();
  if (pending.length >= COURT_LIMITS.pendingPerPlayer) throw new Refusal("too_many_pending_courts");
}

export async function submitCourt(
  context: Context,
  userId: string,
  { clientId, allowDuplicate, ...fields }: CourtSubmission,
): Promise<Court> {
  const address = fields.address || (await townAt(fields))?.label || "";
  return transact(context, async (unit) => {
    await lockUser(unit, userId);
    const courtId = await createOnce(unit, { userId, clientId }, async () => {
      await requireRoomToSubmit(unit.db, userId);
      const courts = allowDuplicate ? [] : await courtsAt(unit.db, userId, fields);
      if (courts.length > 0) throw new Refusal("possible_duplicate", undefined, { courts });
      const id = newId();
      await insertCourts(unit, [
        { ...fields, id, address, status: "pending", source: "user", submittedBy: userId },
      ]);
      return id;
    });
    return requireVisibleCourt(unit.db, userId, courtId);
  });
}
