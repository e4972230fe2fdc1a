import { formatDupr } from "@paddlerack/core/accounts/dupr";
import type { EventDetail, EventSummary, SeriesRule } from "@paddlerack/core/events/event";
import type { HistoryItem, RosterEntry } from "@paddlerack/core/events/rsvp";
import { formatDay } from "@/lib/dates";
import { timeRange } from "./when";

type Capacity = Pick<EventSummary, "going" | "waitlist" | "playerLimit">;

const PLAYERS_PER_COURT = 4;
const NEXT_COURT = ["a", "a second", "a third", "a fourth", "a fifth", "a sixth"];

export const RULE_NAMES: Record<SeriesRule, string> = {
  weekly: "Weekly",
  biweekly: "Biweekly",
  monthly: "Monthly",
};

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

export function placeOf(game: Pick<EventSummary, "court" | "locationText">): string {
  return game.court?.name ?? game.locationText ?? "";
}

/** "12/12 going · 3 waiting" */
export function countsLine({ going, waitlist, playerLimit }: Capacity): string {
  return `${going}/${playerLimit} going${waitlist > 0 ? ` · ${waitlist} waiting` : ""}`;
}

/** "10 going: 2 more fills a third court". Null when there is nothing to say about courts. */
export function courtsLine({ going, playerLimit }: Capacity): string | null {
  if (going === 0 || playerLimit < PLAYERS_PER_COURT) return null;
  const full = Math.floor(going / PLAYERS_PER_COURT);
  const spare = going % PLAYERS_PER_COURT;
  const needed = PLAYERS_PER_COURT - spare;
  if (spare === 0) return `${going} going: ${counted(full, "full court")}`;
  if (going + needed > playerLimit) {
    return `${going} going: ${counted(full, "court")}, with ${spare} rotating in`;
  }
  return `${going} going: ${needed} more fills ${NEXT_COURT[full] ?? "another"} court`;
}

/** "DUPR 3.000–4.000", or null for a game open to all. */
export function duprRange({
  duprMin,
  duprMax,
}: Pick<EventSummary, "duprMin" | "duprMax">): string | null {
  if (duprMin === null) return duprMax === null ? null : `DUPR up to ${formatDupr(duprMax)}`;
  if (duprMax === null) return `DUPR ${formatDupr(duprMin)}+`;
  return `DUPR ${formatDupr(duprMin)}–${formatDupr(duprMax)}`;
}

/** Why a rating doesn't get a spot: the range, and the rating beside it. */
export function duprVerdict(game: Parameters<typeof duprRange>[0], dupr: number | null): string {
  const mine = dupr === null ? "You haven't added a rating yet." : `Yours is ${formatDupr(dupr)}.`;
  return `This game is for ${duprRange(game)}. ${mine}`;
}

export function guestLine({ userId, guestOf }: RosterEntry): string | null {
  if (userId !== null) return null;
  return guestOf ? `Guest of ${guestOf.displayName}` : "Guest";
}

function heading(game: EventSummary): string[] {
  return [
    game.title,
    `${formatDay(game.startAt, game.timeZone)}, ${timeRange(game)}`,
    placeOf(game),
  ];
}

export function invitationText(game: EventSummary, link: string): string {
  return [...heading(game), `Claim a spot: ${link}`].join("\n");
}

/** The roster, ready to paste into a message. */
export function rosterText(game: EventDetail, link: string): string {
  const numbered = (entries: RosterEntry[]): string[] =>
    entries.map((entry, index) => {
      const guest = guestLine(entry);
      return `${index + 1}. ${entry.displayName}${guest ? ` (${guest})` : ""}`;
    });
  const { going, waitlist } = game.roster;
  return [
    ...heading(game),
    "",
    `Going (${going.length}/${game.playerLimit})`,
    ...numbered(going),
    ...(waitlist.length > 0 ? ["", `Waitlist (${waitlist.length})`, ...numbered(waitlist)] : []),
    "",
    link,
  ].join("\n");
}

export function historyLine({ action, displayName: name, by }: HistoryItem): string {
  const actor = by?.displayName;
  const lines: Record<HistoryItem["action"], string> = {
    joined: actor ? `${actor} added ${name}` : `${name} joined`,
    waitlisted: actor ? `${actor} added ${name} to the waitlist` : `${name} joined the waitlist`,
    declined: `${name} can't make it`,
    left: `${name} left`,
    promoted: `${name} moved up from the waitlist`,
    removed: actor ? `${actor} removed ${name}` : `${name} was removed`,
    movedToFront: `${actor ?? "A host"} moved ${name} to the front of the waitlist`,
    lostAccess: `${name} is no longer in this game's groups`,
  };
  return lines[action];
}
