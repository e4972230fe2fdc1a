import { MINUTE } from "@paddlerack/core/durations";
import type { GroupStanding } from "@paddlerack/core/groups/group";
import type { InvitePreview } from "@paddlerack/core/groups/invite";
import { readInviteCode } from "@paddlerack/core/groups/inviteCode";
import { lockUser } from "../accounts";
import type { Context } from "../platform/context";
import type { Database } from "../platform/database/tables";
import type { Limit } from "../platform/limits";
import { Refusal } from "../platform/refusal";
import { transact } from "../platform/transaction";
import { loadStandings, type GroupRow } from "./access";
import { admit, requireWayIn } from "./admission";
import { findGroupByCode, inviteStatus } from "./invites";
import { tryLockGroup } from "./locks";
import { presentCover } from "./views";

// Only wrong codes count. An address may be a whole clubhouse, all tapping last month's link.
export const GUESSES_BY_USER: Limit = { name: "codes by user", count: 20, perMs: 10 * MINUTE };
export const GUESSES_BY_ADDRESS: Limit = { name: "codes by ip", count: 600, perMs: 10 * MINUTE };

export interface Guesser {
  address: string;
  userId?: string;
}

interface Invitation {
  group: GroupRow;
  standing: GroupStanding;
}

/** A spent or expired code still opens the group for a member, so a retried join succeeds. */
async function requireInvitation(
  db: Database,
  now: number,
  group: GroupRow | undefined,
  userId: string | undefined,
): Promise<Invitation> {
  if (!group) throw new Refusal("invalid_code");
  const standing = userId ? (await loadStandings(db, userId))(group.id) : "none";
  if (standing === "active" || inviteStatus(group, now) === "open") return { group, standing };
  throw new Refusal("invalid_code");
}

/** The one door from a code to a group, so that the page, preview and join share one limit. */
async function guess(context: Context, guesser: Guesser, entry: string): Promise<Invitation> {
  const { db, clock, limits } = context;
  const { address, userId } = guesser;
  const code = readInviteCode(entry);
  if (!code) throw new Refusal("invalid_code");

  // The user's limit comes first: one who has spent it can't go on to spend the address's.
  if (userId) await limits.spendShared(GUESSES_BY_USER, userId);
  await limits.spendShared(GUESSES_BY_ADDRESS, address);
  const group = await findGroupByCode(db, code);
  const invitation = await requireInvitation(db, clock.now(), group, userId);
  if (userId) await limits.refund(GUESSES_BY_USER, userId);
  await limits.refund(GUESSES_BY_ADDRESS, address);
  return invitation;
}

export async function previewInvite(
  context: Context,
  guesser: Guesser,
  entry: string,
): Promise<InvitePreview> {
  const { group, standing } = await guess(context, guesser, entry);
  return { ...presentCover(group), standing, groupId: standing === "active" ? group.id : null };
}

/** Returns the group's id. */
export async function joinByCode(
  context: Context,
  guesser: Required<Guesser>,
  entry: string,
): Promise<string> {
  const { id: groupId, inviteCode } = (await guess(context, guesser, entry)).group;
  await transact(context, async (unit) => {
    const user = await lockUser(unit, guesser.userId);
    // Checked again under the lock: the code may have been voided or used up since the guess.
    const locked = await tryLockGroup(unit, groupId);
    const current = locked?.inviteCode === inviteCode ? locked : undefined;
    const { group, standing } = await requireInvitation(unit.db, unit.now, current, user.id);
    if (standing === "active") return;
    await requireWayIn(unit.db, user, groupId, standing);
    await admit(unit, group, user.id, "code");
  });
  return groupId;
}
