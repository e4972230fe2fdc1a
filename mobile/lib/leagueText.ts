import type { LeagueFormat, LeagueSummary } from "@paddlerack/core/leagues/league";
import { dayFromKey, formatDate } from "@/lib/dates";

export const FORMAT_LABELS: Record<LeagueFormat, string> = {
  singles: "Singles",
  doubles: "Doubles",
};

export function seasonText({ format, startDate, endDate }: LeagueSummary): string {
  const dates = [startDate, endDate].map((day) => formatDate(dayFromKey(day)));
  return `${FORMAT_LABELS[format]} · ${dates.join(" – ")}`;
}
