import { randomUUID } from "node:crypto";
import type { ReportInput } from "@paddlerack/core/chat/inputs";
import type { Context } from "../platform/context";
import { Refusal } from "../platform/refusal";
import { transact, type Unit } from "../platform/transaction";
import { lockChannel, requireSeat } from "./access";
import { requireMessage } from "./messages";
import { erase, requireStanding, type Target } from "./revise";

/** A report points at the message and keeps no copy, so deleted text stays deleted. */
export async function reportMessage(
  { db, now }: Unit,
  { userId, channelId, seq }: Target,
  input: ReportInput,
): Promise<void> {
  await requireSeat(db, userId, channelId);
  const message = await requireMessage(db, channelId, seq);
  requireStanding(message);
  if (message.userId === userId) throw new Refusal("forbidden", "That is your own message.");
  await db
    .insertInto("messageReports")
    .values({ ...input, id: randomUUID(), channelId, seq, reporterId: userId, createdAt: now })
    .onConflict((conflict) =>
      conflict.columns(["channelId", "seq", "reporterId"]).doUpdateSet(input),
    )
    .execute();
}

/** A moderator only sets a status. The deletion, which every client must hear of, is done here. */
export async function carryOutRemovals(context: Context): Promise<void> {
  const ordered = await context.db
    .selectFrom("messageReports")
    .select(["channelId", "seq"])
    .where("status", "=", "remove")
    .execute();
  for (const { channelId, seq } of ordered) {
    await transact(context, async (unit) => {
      await lockChannel(unit, channelId);
      const { numUpdatedRows } = await unit.db
        .updateTable("messageReports")
        .set({ status: "removed" })
        .where((eb) => eb.and({ channelId, seq }))
        .executeTakeFirstOrThrow();
      if (numUpdatedRows > 0n) await erase(unit, await requireMessage(unit.db, channelId, seq));
    });
  }
}
