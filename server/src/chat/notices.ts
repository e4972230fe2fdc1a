import { EVERYONE, excerpt, mentionedIds, spellMentions } from "@paddlerack/core/chat/mentions";
import { MINUTE, SECOND } from "@paddlerack/core/durations";
import { notify, withdraw, type Notice } from "../notifications";
import type { Context } from "../platform/context";
import type { Database } from "../platform/database/tables";
import { transact, type Unit } from "../platform/transaction";
import { messagesOf, topicOf } from "./messages";
import { loadReadStates, type MemberReadState } from "./reading";

/** How long after a message its channel is looked at. */
export const NOTICE_DELAY = 4 * SECOND;
/** Time for someone with the chat open to mark a message as read. */
const READING_TIME = 2 * SECOND;
/** While a notice this recent is unread, more of the same adds none. */
const BURST = 5 * MINUTE;
/** A notice quotes one message, so of a flood only the end and the mentions matter. */
const NEWEST_CONSIDERED = 100;
const CHANNELS_PER_RUN = 500;
const PREVIEW_LENGTH = 120;

interface Candidate {
  id: string;
  seq: number;
  userId: string;
  authorName: string;
  text: string;
  mentions: string[];
}

interface Audience {
  groupName: string;
  /** Whom each member blocks. */
  blocks: { userId: string; blockedId: string }[];
  /** The unread notices of this burst. */
  told: { userId: string; kind: string; aboutUserId: string | null }[];
  /** Members whose profile has chat notifications off. */
  optedOut: Set<string>;
}

export async function sendDueNotices(context: Context): Promise<void> {
  const due = await context.db
    .selectFrom("channels")
    .select("id")
    .where("noticeDueAt", "<=", context.clock.now())
    .orderBy("noticeDueAt")
    .limit(CHANNELS_PER_RUN)
    .execute();
  for (const { id } of due) await transact(context, (unit) => noticeChannel(unit, id));
}

/** Chat notices quote messages, which mustn't outlast a player's access to them. */
export function withdrawNotices(unit: Unit, groupId: string, userIds: string[]): Promise<void> {
  return withdraw(unit, userIds, { groupId, kinds: ["chat", "mention"] });
}

/** The claim locks the channel, so a message can't be deleted while its notice is being made. */
async function noticeChannel(unit: Unit, channelId: string): Promise<void> {
  const { db, now } = unit;
  const channel = db.updateTable("channels").where("id", "=", channelId);
  const claimed = await channel
    .set({ noticeDueAt: null })
    .where("noticeDueAt", "<=", now)
    .returning(["groupId", "noticeSeq", "lastSeq"])
    .executeTakeFirst();
  if (!claimed) return;
  const { groupId, lastSeq } = claimed;

  const ripe = await messagesOf(db, channelId)
    .select("seq")
    .where("seq", ">", claimed.noticeSeq)
    .where("createdAt", "<=", now - READING_TIME)
    .orderBy("seq", "desc")
    .limit(1)
    .executeTakeFirst();
  const noticeSeq = ripe?.seq ?? claimed.noticeSeq;
  const noticeDueAt = noticeSeq < lastSeq ? now + NOTICE_DELAY : null;
  await channel.set({ noticeSeq, noticeDueAt }).execute();

  const candidates = await loadCandidates(db, channelId, claimed.noticeSeq, noticeSeq);
  if (candidates.length === 0) return;
  const members = await loadReadStates(db, { groupIds: [groupId] });
  const audience = await loadAudience(unit, groupId);
  await notify(
    unit,
    members.flatMap((member) => noticeFor(member, candidates, audience) ?? []),
  );
}

/** Newest first. */
async function loadCandidates(
  db: Database,
  channelId: string,
  afterSeq: number,
  upToSeq: number,
): Promise<Candidate[]> {
  const rows = await messagesOf(db, channelId)
    .innerJoin("users", "users.id", "messages.userId")
    .select(["messages.id", "seq", "userId", "displayName as authorName", "text"])
    .where("seq", ">", afterSeq)
    .where("seq", "<=", upToSeq)
    .where("deleted", "=", false)
    .where((eb) => eb("kind", "is", null).or("kind", "=", "game"))
    .where((eb) => eb("seq", ">", upToSeq - NEWEST_CONSIDERED).or("text", "like", "%<@%"))
    .orderBy("seq", "desc")
    .execute();
  return rows.map((row) => ({ ...row, mentions: mentionedIds(row.text) }));
}

async function loadAudience({ db, now }: Unit, groupId: string): Promise<Audience> {
  const memberIds = db.selectFrom("memberships").select("userId").where("groupId", "=", groupId);
  const group = await db
    .selectFrom("groups")
    .select("name")
    .where("id", "=", groupId)
    .executeTakeFirstOrThrow();
  const blocks = await db
    .selectFrom("blocks")
    .select(["userId", "blockedId"])
    .where("userId", "in", memberIds)
    .execute();
  const told = await db
    .selectFrom("notifications")
    .select(["userId", "kind", "aboutUserId"])
    .where("userId", "in", memberIds)
    .where("read", "=", false)
    .where("groupId", "=", groupId)
    .where("kind", "in", ["chat", "mention"])
    .where("createdAt", ">", now - BURST)
    .execute();
  const optedOut = await db
    .selectFrom("users")
    .select("id")
    .where("id", "in", memberIds)
    .where("notifyChat", "=", false)
    .execute();
  return { groupName: group.name, blocks, told, optedOut: new Set(optedOut.map(({ id }) => id)) };
}

function noticeFor(
  { userId, groupId, readSeq, unreadCount, muted }: MemberReadState,
  candidates: Candidate[],
  audience: Audience,
): Notice | undefined {
  if (unreadCount === 0) return undefined;
  const hidden = audience.blocks.flatMap((each) => (each.userId === userId ? each.blockedId : []));
  const told = audience.told.filter((notice) => notice.userId === userId);
  const unread = candidates.filter(
    (each) => each.seq > readSeq && each.userId !== userId && !hidden.includes(each.userId),
  );
  const mention = unread.find(
    (each) =>
      (each.mentions.includes(userId) || each.mentions.includes(EVERYONE)) &&
      !told.some((notice) => notice.kind === "mention" && notice.aboutUserId === each.userId),
  );
  const wantsTheRest = !muted && !audience.optedOut.has(userId) && told.length === 0;
  const message = mention ?? (wantsTheRest ? unread[0] : undefined);
  if (!message) return undefined;

  // A notice is removed with one person's account, so it may name only that one.
  const nameOf = (id: string): string => (id === userId ? "you" : "someone");
  const words = spellMentions(excerpt(message.text, PREVIEW_LENGTH), nameOf);
  return {
    userId,
    groupId,
    kind: mention ? "mention" : "chat",
    title: mention ? `You were mentioned in ${audience.groupName}` : audience.groupName,
    body: words ? `${message.authorName}: ${words}` : `${message.authorName} shared a game`,
    aboutUserId: message.userId,
    topic: topicOf(message),
  };
}
