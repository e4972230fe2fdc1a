import { EMPTY_CHAT_SUMMARY } from "@paddlerack/core/chat/summary";
import type {
  Group,
  GroupCover,
  GroupStanding,
  MyGroups,
  PublicGroup,
} from "@paddlerack/core/groups/group";
import { photoPath } from "../photos";
import type { Context } from "../platform/context";
import type { Database } from "../platform/database/tables";
import { findSeats, requireMember, type GroupRow, type Seat } from "./access";
import { chatSummaries } from "./signals";

type Source = Pick<Context, "db" | "bindings">;

export function presentCover({ name, description, photoId, memberCount }: GroupRow): GroupCover {
  return { name, description, photoUrl: photoPath(photoId), memberCount };
}

export function presentPublicGroup(group: GroupRow, standing: GroupStanding): PublicGroup {
  return { ...presentCover(group), id: group.id, areaName: group.areaName, standing };
}

export async function readGroup(source: Source, userId: string, groupId: string): Promise<Group> {
  const seat = await requireMember(source.db, userId, groupId);
  const present = await presenterFor(source, userId, [groupId]);
  return present(seat);
}

export async function readMyGroups(source: Source, userId: string): Promise<MyGroups> {
  const seats = await findSeats(source.db, userId);
  const groupIds = seats.map((seat) => seat.group.id);
  const present = await presenterFor(source, userId, groupIds);
  const requested = await source.db
    .selectFrom("memberships")
    .innerJoin("groups", "groups.id", "memberships.groupId")
    .selectAll("groups")
    .where((eb) => eb.and({ userId, state: "requested" }))
    .orderBy("memberships.joinedAt", "desc")
    .execute();
  const requests = requested.map((group) => presentPublicGroup(group, "requested"));
  return { items: seats.map(present), cursor: null, requests };
}

async function presenterFor(
  source: Source,
  userId: string,
  groupIds: string[],
): Promise<(seat: Seat) => Group> {
  const chats = groupIds.length ? await chatSummaries.ask(source, { userId, groupIds }) : undefined;
  const requestCounts = await countRequests(source.db, userId);
  return ({ group, role, isOwner }) => ({
    ...presentCover(group),
    ...(chats?.get(group.id) ?? EMPTY_CHAT_SUMMARY),
    id: group.id,
    visibility: group.visibility,
    lat: group.lat,
    lng: group.lng,
    geohash: group.geohash,
    areaName: group.areaName,
    ownerId: group.ownerId,
    chatChannelId: group.chatChannelId,
    version: group.version,
    role,
    can: { administer: role === "admin", own: isOwner },
    ...(role === "admin" && {
      inviteCode: group.inviteCode,
      requestCount: requestCounts.get(group.id) ?? 0,
    }),
  });
}

async function countRequests(db: Database, adminId: string): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom("memberships as mine")
    .innerJoin("memberships as theirs", "theirs.groupId", "mine.groupId")
    .select((eb) => ["mine.groupId", eb.fn.countAll<number>().as("count")])
    .where("mine.userId", "=", adminId)
    .where("mine.role", "=", "admin")
    .where("theirs.state", "=", "requested")
    .groupBy("mine.groupId")
    .execute();
  return new Map(rows.map((row) => [row.groupId, row.count]));
}
