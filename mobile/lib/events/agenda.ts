import type { EventSummary } from "@paddlerack/core/events/event";
import { dayKey } from "@/lib/dates";

export type GamesByDay = Map<string, EventSummary[]>;

export type AgendaRow =
  { kind: "day"; key: string; games: number } | { kind: "game"; key: string; game: EventSummary };

/** Each game sits on the day that it has where it is played. */
export function gamesByDay(games: EventSummary[]): GamesByDay {
  const days: GamesByDay = new Map();
  for (const game of games) {
    const day = dayKey(game.startAt, game.timeZone);
    days.set(day, [...(days.get(day) ?? []), game]);
  }
  return days;
}

export function agendaRows(byDay: GamesByDay, days = [...byDay.keys()].sort()): AgendaRow[] {
  return days.flatMap((day): AgendaRow[] => {
    const games = byDay.get(day) ?? [];
    return [
      { kind: "day", key: day, games: games.length },
      ...games.map((game): AgendaRow => ({ kind: "game", key: game.id, game })),
    ];
  });
}
