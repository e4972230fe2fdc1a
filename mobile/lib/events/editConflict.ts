import type { EventDetail } from "@paddlerack/core/events/event";
import { changesBetween } from "./formValues";
import { formatMinutes, startLine } from "./when";
import { duprRange, placeOf, RULE_NAMES } from "./wording";

function inWords(game: EventDetail): Record<string, string> {
  const { opensBeforeMin, recurrence } = game;
  return {
    Title: game.title,
    Start: startLine(game),
    Duration: formatMinutes(game.durationMin),
    Place: placeOf(game),
    "Player limit": String(game.playerLimit),
    Rating: duprRange(game) ?? "any",
    Groups: game.groups.map(({ name }) => name).join(", ") || "none",
    "Co-hosts": game.cohosts.map(({ displayName }) => displayName).join(", ") || "none",
    "Guests for each player": String(game.guestsPerPlayer),
    "Sign-ups open": opensBeforeMin ? `${formatMinutes(opensBeforeMin)} before` : "right away",
    Repeats: recurrence ? `${RULE_NAMES[recurrence.rule]} until ${recurrence.untilDate}` : "no",
    Notes: game.notes || "none",
  };
}

/** What another host changed, a line each: "Player limit: 16". */
export function describeEdit(before: EventDetail, after: EventDetail): string[] {
  return Object.entries(changesBetween(inWords(before), inWords(after))).map(
    ([name, value]) => `${name}: ${value}`,
  );
}
