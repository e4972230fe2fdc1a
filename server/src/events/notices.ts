import type { Move } from "@paddlerack/core/events/lineup";
import type { NotificationKind } from "@paddlerack/core/notifications/notification";
import { DateTime } from "luxon";
import type { Notice } from "../notifications";
import type { EventsTable } from "../platform/database/tables/events";
import type { Game } from "./game";

type Subject = Pick<EventsTable, "id" | "title" | "startAt" | "timeZone">;

/** `Tue, Jan 12, 7:00 PM PST`, on the clock of the place where the game is. */
export function describeStart({ startAt, timeZone }: Omit<Subject, "id" | "title">): string {
  const start = DateTime.fromMillis(startAt, { zone: timeZone, locale: "en-US" });
  return start.toFormat("ccc, LLL d, h:mm a ZZZZ");
}

/** The same notice for each user. Its body is the game and its start, unless one is given. */
export function noticesAbout(
  game: Subject,
  userIds: Iterable<string>,
  kind: NotificationKind,
  title: string,
  body = `${game.title} · ${describeStart(game)}`,
): Notice[] {
  return Array.from(userIds, (userId) => ({ userId, kind, title, body, eventId: game.id }));
}

/** A change to a whole series tells each player once, about their first game. */
export function oncePerUser(notices: Notice[]): Notice[] {
  const told = new Set<string>();
  return notices.filter(({ userId, kind }) => {
    const key = `${kind} ${userId}`;
    return !told.has(key) && told.add(key);
  });
}

const HOST_MOVES: Partial<Record<Move["action"], [NotificationKind, string]>> = {
  joined: ["added", "A host added you: you're in"],
  waitlisted: ["added", "A host put you on the waitlist"],
  removed: ["removed", "A host took you off the roster"],
};

/** Tells people of what happened to them, or to their guest, without their own doing. */
export function moveNotices(game: Game, { action, person, byUserId }: Move): Notice[] {
  const { userId, guestName, guestOf } = person;
  if (action === "promoted") {
    if (userId) return noticesAbout(game, [userId], "promoted", "You're in: a spot opened up");
    const responsible = guestOf ? [guestOf] : game.hostIds;
    return noticesAbout(game, responsible, "promoted", `Your guest ${guestName} is in`);
  }
  if (!byUserId || byUserId === (userId ?? guestOf)) return [];
  if (guestOf && action === "removed") {
    return noticesAbout(game, [guestOf], "removed", `A host removed your guest ${guestName}`);
  }
  const wording = HOST_MOVES[action];
  return userId && wording ? noticesAbout(game, [userId], ...wording) : [];
}

export function cohostNotices(game: Subject, userIds: string[]): Notice[] {
  return noticesAbout(game, userIds, "cohost", "You're now a co-host");
}
