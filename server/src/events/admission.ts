import type { Candidate } from "@paddlerack/core/events/eligibility";
import { holdRows } from "../platform/database/holdRows";
import { invalidInput, notFound, Refusal } from "../platform/refusal";
import type { Unit } from "../platform/transaction";
import { lockGame, type Game } from "./game";
import { requireOpen } from "./refusals";

/** Those of these accounts that exist, with their ratings. None can be deleted until commit. */
export async function holdUsers(
  { db, settings }: Unit,
  userIds: string[],
): Promise<Map<string, number | null>> {
  const query = db
    .selectFrom("users")
    .select(["id", "duprThousandths"])
    .where("id", "in", userIds)
    .where("deletedAt", "is", null);
  const users = await holdRows(settings, query).execute();
  return new Map(users.map((user) => [user.id, user.duprThousandths]));
}

/** Those of these groups that any of these users is in. None can leave until commit. */
export async function holdGroups(
  { db, settings }: Unit,
  userIds: string[],
  groupIds: string[],
): Promise<string[]> {
  if (groupIds.length === 0) return [];
  const query = db
    .selectFrom("memberships")
    .select("groupId")
    .where("userId", "in", userIds)
    .where("groupId", "in", groupIds)
    .where("state", "=", "active");
  const memberships = await holdRows(settings, query).execute();
  return groupIds.filter((id) => memberships.some(({ groupId }) => groupId === id));
}

export async function requireOwnGroups(
  unit: Unit,
  userId: string,
  groupIds: string[],
): Promise<void> {
  if ((await holdGroups(unit, [userId], groupIds)).length < groupIds.length) throw notFound();
}

/**
 * Locks a game and finds which of these users may see it, in the same few queries however many
 * they are. Their accounts and memberships are held, so a removal or a deletion either came
 * before and is seen here, or waits and then finds whatever this transaction stored.
 */
export async function admit(
  unit: Unit,
  eventId: string,
  userIds: string[],
  beforeLock?: () => Promise<unknown>,
): Promise<{ game: Game; admitted: Map<string, Candidate> }> {
  const { db, settings } = unit;
  const ratings = await holdUsers(unit, userIds);
  const sharedTo = db.selectFrom("eventGroups").select("groupId").where("eventId", "=", eventId);
  const query = db
    .selectFrom("memberships")
    .select(["userId", "groupId"])
    .where("groupId", "in", sharedTo)
    .where("userId", "in", userIds)
    .where("state", "=", "active");
  const memberships = await holdRows(settings, query).execute();
  await beforeLock?.();
  const game = await lockGame(unit, eventId);

  // The game may have been unshared while this waited for its lock.
  const current = memberships.filter(({ groupId }) => game.groupIds.includes(groupId));
  const memberIds = new Set(current.map(({ userId }) => userId));
  const admitted = new Map<string, Candidate>();
  for (const [userId, duprThousandths] of ratings) {
    const isHost = game.hostIds.includes(userId);
    if (isHost || game.visibility === "link" || memberIds.has(userId)) {
      admitted.set(userId, { userId, duprThousandths, isHost });
    }
  }
  return { game, admitted };
}

export function requireAdmitted(admitted: Map<string, Candidate>, userId: string): Candidate {
  const candidate = admitted.get(userId);
  if (!candidate) throw notFound();
  return candidate;
}

export function requireHost({ isHost }: Pick<Candidate, "isHost">): void {
  if (!isHost) throw new Refusal("forbidden", "Only this game's hosts can do that.");
}

/** Locks a game that can still be changed, for one of its viewers. */
export async function lockAsViewer(
  unit: Unit,
  userId: string,
  eventId: string,
): Promise<{ game: Game; viewer: Candidate }> {
  const { game, admitted } = await admit(unit, eventId, [userId]);
  const viewer = requireAdmitted(admitted, userId);
  requireOpen(game, unit.now);
  return { game, viewer };
}

export async function lockAsHost(unit: Unit, userId: string, eventId: string): Promise<Game> {
  const { game, viewer } = await lockAsViewer(unit, userId, eventId);
  requireHost(viewer);
  return game;
}

/** A host can't draft strangers: only those who answered the game, or are in a group with them. */
export async function requireKnownPlayers(
  unit: Unit,
  hostId: string,
  game: Pick<Game, "visibility" | "groupIds"> & { id?: string },
  field: string,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  const { db, settings } = unit;
  const existing = await holdUsers(unit, userIds);
  const hostsGroups = db
    .selectFrom("memberships")
    .select("groupId")
    .where("userId", "=", hostId)
    .where("state", "=", "active");
  const query = db
    .selectFrom("memberships")
    .select(["userId", "groupId"])
    .where("userId", "in", userIds)
    .where("groupId", "in", hostsGroups)
    .where("state", "=", "active");
  const memberships = await holdRows(settings, query).execute();
  const answers = await db
    .selectFrom("rsvps")
    .select("userId")
    .where("eventId", "=", game.id ?? "")
    .where("entryId", "in", userIds)
    .execute();
  const fellows = memberships.filter(
    ({ groupId }) => game.visibility === "link" || game.groupIds.includes(groupId),
  );
  const known = new Set([hostId, ...[...fellows, ...answers].map(({ userId }) => userId)]);
  if (userIds.every((id) => existing.has(id) && known.has(id))) return;
  const where = game.visibility === "link" ? "one of your groups" : "this game's groups";
  throw invalidInput({ [field]: `Choose players from ${where}` });
}
