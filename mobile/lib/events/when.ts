import { MINUTE } from "@paddlerack/core/durations";
import type { EventSummary } from "@paddlerack/core/events/event";
import { formatDayAndTime, formatInstant, formatTime } from "@/lib/dates";

type Start = Pick<EventSummary, "startAt" | "timeZone">;
type Span = Start & Pick<EventSummary, "durationMin">;

export function endOf({ startAt, durationMin }: Span): number {
  return Date.parse(startAt) + durationMin * MINUTE;
}

/** "New York time". Built from the zone's id, since phones disagree on zone names. */
export function zoneName(timeZone: string): string {
  return `${timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ")} time`;
}

/** " New York time" when the game's clock reads differently from the phone's, else nothing. */
export function zoneSuffix({ startAt, timeZone }: Start): string {
  const clock = { day: "numeric", hour: "numeric", minute: "numeric" } as const;
  const same = formatInstant(startAt, clock) === formatInstant(startAt, { ...clock, timeZone });
  return same ? "" : ` ${zoneName(timeZone)}`;
}

/** "6:00 PM – 8:00 PM" */
export function timeRange(game: Span): string {
  const { startAt, timeZone } = game;
  return `${formatTime(startAt, timeZone)} – ${formatTime(endOf(game), timeZone)}${zoneSuffix(game)}`;
}

/** "Tomorrow, 6:00 PM" */
export function startLine(game: Start): string {
  return formatDayAndTime(game.startAt, game.timeZone) + zoneSuffix(game);
}

/** "45 min", "1 h 30 min", "2 days" */
export function formatMinutes(minutes: number): string {
  const days = minutes / (24 * 60);
  if (Number.isInteger(days)) return days === 1 ? "1 day" : `${days} days`;
  const hours = Math.floor(minutes / 60);
  return [hours && `${hours} h`, minutes % 60 && `${minutes % 60} min`].filter(Boolean).join(" ");
}
