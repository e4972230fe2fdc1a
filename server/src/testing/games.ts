import { DAY } from "@paddlerack/core/durations";
import type { EventDetail, EventSummary, RsvpResult } from "@paddlerack/core/events/event";
import type { NewEventInput } from "@paddlerack/core/events/forms";
import type {
  Notification,
  NotificationKind,
  NotificationPage,
} from "@paddlerack/core/notifications/notification";
import type { Page } from "@paddlerack/core/fields";
import type { ApiClient } from "./client";
import type { TestServer } from "./testServer";

export function gameForm(fields: Partial<NewEventInput> = {}): NewEventInput {
  return {
    title: "Open play",
    startAt: new Date(Date.now() + 3 * DAY).toISOString(),
    timeZone: "America/New_York",
    durationMin: 90,
    locationText: "Example Park",
    playerLimit: 4,
    groupIds: [],
    ...fields,
  };
}

export function hostGame(host: ApiClient, fields?: Partial<NewEventInput>): Promise<EventDetail> {
  return host.post("/events", gameForm(fields));
}

export function answer(
  player: ApiClient,
  game: { id: string },
  state: "going" | "notGoing" = "going",
): Promise<RsvpResult> {
  return player.put(`/events/${game.id}/rsvp`, { state });
}

/** One after another, so that the order is known. */
export async function allGoing(players: ApiClient[], game: { id: string }): Promise<void> {
  for (const player of players) await answer(player, game);
}

export function readGame(viewer: ApiClient, game: { id: string }): Promise<EventDetail> {
  return viewer.get(`/events/${game.id}`);
}

/** Who is going and who is waiting, by name and in order. */
export async function namesOn(
  viewer: ApiClient,
  game: { id: string },
): Promise<{ going: string[]; waitlist: string[] }> {
  const { going, waitlist } = (await readGame(viewer, game)).roster;
  return {
    going: going.map((entry) => entry.displayName),
    waitlist: waitlist.map((entry) => entry.displayName),
  };
}

export async function calendarOf(viewer: ApiClient, query = ""): Promise<EventSummary[]> {
  return (await viewer.get<Page<EventSummary>>(`/calendar?${query}`)).items;
}

export async function noticesOf(user: ApiClient, kind: NotificationKind): Promise<Notification[]> {
  const { items } = await user.get<NotificationPage>("/notifications");
  return items.filter((item) => item.kind === kind);
}

/** Two SQLite handles in one thread would block each other, so there one server races itself. */
export async function raceJobs(server: TestServer, twin: TestServer): Promise<void> {
  const rival = server.environment.DATABASE_URL ? twin : server;
  await Promise.all([server.runJobs(), rival.runJobs()]);
  await twin.runJobs();
}
