import type { Roster, RosterEntry } from "@paddlerack/core/events/rsvp";
import { counted } from "./wording";

const MOST_NAMED = 3;

/** What a screen reader says when the roster changes under it. Null if no place changed hands. */
export function describeRosterChange(before: Roster, after: Roster): string | null {
  const onlyIn = (list: RosterEntry[], ...others: RosterEntry[][]): RosterEntry[] => {
    const ids = new Set(others.flat().map(({ entryId }) => entryId));
    return list.filter(({ entryId }) => !ids.has(entryId));
  };
  const changes = [
    ...onlyIn([...before.going, ...before.waitlist], after.going, after.waitlist).map(
      ({ displayName }) => `${displayName} left`,
    ),
    ...onlyIn(after.going, before.going).map(({ displayName }) => `${displayName} is in`),
    ...onlyIn(after.waitlist, before.waitlist).map(
      ({ displayName }) => `${displayName} joined the waitlist`,
    ),
  ];
  if (changes.length === 0) return null;
  const news =
    changes.length > MOST_NAMED ? counted(changes.length, "roster change") : changes.join(". ");
  return `${news}. ${after.going.length} going, ${after.waitlist.length} waiting.`;
}
