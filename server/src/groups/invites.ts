import { randomInt } from "node:crypto";
import type { Invite, InviteLimits, InviteStatus } from "@paddlerack/core/groups/invite";
import { CODE_ALPHABET, CODE_LENGTH, inviteLink } from "@paddlerack/core/groups/inviteCode";
import { toInstant } from "../platform/clock";
import type { Context } from "../platform/context";
import type { Database } from "../platform/database/tables";
import { invalidInput } from "../platform/refusal";
import type { Unit } from "../platform/transaction";
import { requireAdmin, type GroupRow } from "./access";
import { announceToAdmins } from "./announce";
import { lockGroup, saveGroup } from "./locks";
import { datePlayers } from "./memberList";

export function findGroupByCode(db: Database, code: string): Promise<GroupRow | undefined> {
  return db.selectFrom("groups").selectAll().where("inviteCode", "=", code).executeTakeFirst();
}

export async function newInviteCode(db: Database): Promise<string> {
  const pick = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  const code = Array.from({ length: CODE_LENGTH }, pick).join("");
  return (await findGroupByCode(db, code)) ? newInviteCode(db) : code;
}

export function inviteStatus(group: GroupRow, now: number): InviteStatus {
  if (now >= (group.inviteExpiresAt ?? Infinity)) return "expired";
  return group.inviteUses >= (group.inviteMaxUses ?? Infinity) ? "usedUp" : "open";
}

export async function readInvite(
  { db, clock }: Context,
  userId: string,
  groupId: string,
  origin: string,
): Promise<Invite> {
  const { group } = await requireAdmin(db, userId, groupId);
  const joiners = await db
    .selectFrom("memberships")
    .select(["userId", "joinedAt as at"])
    .where((eb) => eb.and({ groupId, joinedWithCode: group.inviteCode }))
    .orderBy("joinedAt", "desc")
    .execute();
  return {
    inviteCode: group.inviteCode,
    link: inviteLink(origin, group.inviteCode),
    status: inviteStatus(group, clock.now()),
    expiresAt: group.inviteExpiresAt === null ? null : toInstant(group.inviteExpiresAt),
    maxUses: group.inviteMaxUses,
    uses: group.inviteUses,
    joined: await datePlayers(db, userId, joiners),
  };
}

export async function limitInvite(
  unit: Unit,
  userId: string,
  groupId: string,
  { expiresAt, maxUses }: InviteLimits,
): Promise<void> {
  const group = await lockGroup(unit, groupId);
  await requireAdmin(unit.db, userId, groupId);
  const inviteExpiresAt = typeof expiresAt === "string" ? Date.parse(expiresAt) : expiresAt;
  if ((inviteExpiresAt ?? Infinity) <= unit.now) {
    throw invalidInput({ expiresAt: "Choose a time in the future" });
  }
  await saveGroup(unit, group, { inviteExpiresAt, inviteMaxUses: maxUses });
  await announceToAdmins(unit, group);
}

/** The new code starts with no expiry and no limit on uses. */
export async function regenerateInvite(unit: Unit, userId: string, groupId: string): Promise<void> {
  const group = await lockGroup(unit, groupId);
  await requireAdmin(unit.db, userId, groupId);
  await saveGroup(unit, group, {
    inviteCode: await newInviteCode(unit.db),
    inviteExpiresAt: null,
    inviteMaxUses: null,
    inviteUses: 0,
  });
  await announceToAdmins(unit, group);
}
