import { randomUUID } from "node:crypto";
import { DAY } from "@paddlerack/core/durations";
import { FEATURES } from "../features";
import { systemClock } from "../platform/clock";
import { openContext, type Context } from "../platform/context";
import { readSettings } from "../platform/settings";
import { createGroup, joinGroup } from "../testing/club";
import { createPlayers, type TestPlayer } from "../testing/player";

export interface Scene {
  /** A handle on the server's database, from outside its process. */
  context: Context;
  host: TestPlayer;
  players: TestPlayer[];
  groupId: string;
  channelId: string;
  eventId: string;
}

export const SPOTS = 4;

/** A club of twelve with one game, on a server that runs in another process. */
export async function setScene(environment: Record<string, string>, url: string): Promise<Scene> {
  const settings = readSettings({ ...environment, LOG_LEVEL: "silent" });
  const context = await openContext(settings, systemClock, FEATURES);
  const names = Array.from({ length: 12 }, (_, index) => `Player ${index}`);
  const players = await createPlayers(context, url, names);
  const [host, ...members] = players as [TestPlayer, ...TestPlayer[]];
  const group = await createGroup(host);
  await joinGroup(group, ...members);
  const game = await host.post<{ id: string }>("/events", {
    title: "Open play",
    startAt: new Date(Date.now() + DAY).toISOString(),
    timeZone: "UTC",
    durationMin: 90,
    locationText: "The park",
    playerLimit: SPOTS,
    groupIds: [group.id],
  });
  const channelId = group.chatChannelId;
  return { context, host, players, groupId: group.id, channelId, eventId: game.id };
}

export function newMessage({ channelId }: Scene, text = "On my way"): Record<string, string> {
  return { channelId, clientId: randomUUID(), text };
}
