type Instant = Date | string | number;

const DAY_MS = 86_400_000;
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Building a formatter costs far more than using one, and lists format hundreds of dates. */
function formatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify(options);
  const found = formatters.get(key) ?? new Intl.DateTimeFormat("en-US", options);
  formatters.set(key, found);
  return found;
}

export function formatInstant(at: Instant, options: Intl.DateTimeFormatOptions): string {
  return formatter(options).format(new Date(at));
}

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "6:30 PM" */
export function formatTime(at: Instant, timeZone?: string): string {
  return formatInstant(at, { hour: "numeric", minute: "2-digit", timeZone });
}

/** "Tue, Mar 9" */
export function formatDay(at: Instant, timeZone?: string): string {
  return formatInstant(at, { weekday: "short", month: "short", day: "numeric", timeZone });
}

/** "Mar 9, 2027" */
export function formatDate(at: Instant, timeZone?: string): string {
  return formatInstant(at, { dateStyle: "medium", timeZone });
}

/** "2027-03-09": the calendar day on which an instant falls. */
export function dayKey(at: Instant, timeZone?: string): string {
  const [month, day, year] = formatInstant(at, {
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    timeZone,
  }).split("/");
  return `${year}-${month}-${day}`;
}

/** Noon on the device's clock, so that a day key formats as that same day. */
export function dayFromKey(key: string): Date {
  return new Date(`${key}T12:00:00`);
}

/** "Today", "Tomorrow", "Yesterday" or "Tue, Mar 9". */
export function formatRelativeDay(at: Instant, timeZone?: string): string {
  const days =
    (Date.parse(dayKey(at, timeZone)) - Date.parse(dayKey(Date.now(), timeZone))) / DAY_MS;
  return ["Yesterday", "Today", "Tomorrow"][days + 1] ?? formatDay(at, timeZone);
}

/** "Today, 6:30 PM" */
export function formatDayAndTime(at: Instant, timeZone?: string): string {
  return `${formatRelativeDay(at, timeZone)}, ${formatTime(at, timeZone)}`;
}

/** For the corner of a list row: today's time, else the day. */
export function formatRecent(at: Instant): string {
  return dayKey(at) === dayKey(Date.now()) ? formatTime(at) : formatRelativeDay(at);
}
