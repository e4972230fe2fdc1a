import type { MessageKind } from "@paddlerack/core/chat/message";
import { accountDeleting } from "../accounts";
import { eventCancelled, eventChanged, eventShared } from "../events";
import { groupCreated, groupDeleting, memberJoined, memberLeft } from "../groups";
import type { Binding } from "../platform/signals";
import type { Unit } from "../platform/transaction";
import { lockChannel } from "./access";
import { appendMessages } from "./append";
import { withdrawNotices } from "./notices";
import { moveMarker } from "./reading";

interface GameNews {
  eventId: string;
  groupIds: string[];
  byUserId: string | null;
}

/** What the chat does when groups, games and accounts change. */
export const listeners: Binding[] = [
  groupCreated.listen(async ({ db }, { groupId, chatChannelId }) => {
    await db.insertInto("channels").values({ id: chatChannelId, groupId }).execute();
  }),

  memberJoined.listen(async (unit, { chatChannelId: channelId, userId }) => {
    const { messages } = await appendMessages(unit, channelId, [{ userId, kind: "joined" }]);
    // The history is theirs to read, but it isn't news.
    for (const { seq } of messages) await moveMarker(unit, { channelId, userId }, seq);
  }),

  memberLeft.listen(async (unit, { groupId, chatChannelId: channelId, userId }) => {
    // Puts the departure in order with the sends: none of theirs commits after it.
    await lockChannel(unit, channelId);
    await unit.db
      .deleteFrom("channelMembers")
      .where((eb) => eb.and({ channelId, userId }))
      .execute();
    await withdrawNotices(unit, groupId, [userId]);
  }),

  groupDeleting.listen(async (unit, { groupId, chatChannelId }) => {
    await lockChannel(unit, chatChannelId);
    const members = await unit.db
      .selectFrom("memberships")
      .select("userId")
      .where("groupId", "=", groupId)
      .execute();
    await withdrawNotices(
      unit,
      groupId,
      members.map((member) => member.userId),
    );
  }),

  eventShared.listen((unit, news) => postGameNews(unit, "game", news)),
  eventChanged.listen((unit, news) => postGameNews(unit, "gameChanged", news)),
  eventCancelled.listen((unit, news) => postGameNews(unit, "gameCancelled", news)),

  // What they wrote stays in the conversation, under the scrubbed account's name.
  accountDeleting.listen(async ({ db }, { userId }) => {
    await db
      .deleteFrom("blocks")
      .where((eb) => eb.or({ userId, blockedId: userId }))
      .execute();
    await db
      .updateTable("messageReports")
      .set({ note: "" })
      .where("reporterId", "=", userId)
      .execute();
  }),
];

async function postGameNews(
  unit: Unit,
  kind: MessageKind,
  { eventId, groupIds, byUserId }: GameNews,
): Promise<void> {
  if (groupIds.length === 0) return;
  const channels = await unit.db
    .selectFrom("channels")
    .select("id")
    .where("groupId", "in", groupIds)
    .orderBy("id")
    .execute();
  const userId = byUserId ?? (await organizerOf(unit, eventId));
  for (const { id } of channels) await appendMessages(unit, id, [{ userId, kind, eventId }]);
}

async function organizerOf({ db }: Unit, eventId: string): Promise<string> {
  const { organizerId } = await db
    .selectFrom("events")
    .select("organizerId")
    .where("id", "=", eventId)
    .executeTakeFirstOrThrow();
  return organizerId;
}
