import { closure } from "@paddlerack/core/events/eligibility";
import { notify } from "../notifications";
import type { Context } from "../platform/context";
import { transact } from "../platform/transaction";
import { announceChange, lockGame, updateGame } from "./game";
import { noticesAbout } from "./notices";
import { findUnanswered } from "./nudges";

/** Only tells people. Whether sign-ups are open is decided by the clock, at each answer. */
export async function announceOpenings(context: Context): Promise<void> {
  const due = await context.db
    .selectFrom("events")
    .select("id")
    .where("announceAt", "<=", context.clock.now())
    .execute();
  for (const { id } of due) {
    await transact(context, async (unit) => {
      const game = await lockGame(unit, id);
      // Another process may have got here first, or a host may have put the opening back.
      if (game.announceAt === null || game.announceAt > unit.now) return;
      await updateGame(unit, game, { announceAt: null });
      if (closure(game, unit.now)) return;
      const userIds = await findUnanswered(unit.db, id);
      await notify(unit, noticesAbout(game, userIds, "signupsOpen", "Sign-ups are open"));
      await announceChange(unit, [game]);
    });
  }
}
