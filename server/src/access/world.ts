import type { League } from "@paddlerack/core/leagues/league";
import { ApiClient } from "../testing/client";
import { TestChat } from "../testing/chat";
import { createGroup, joinGroup } from "../testing/club";
import { allGoing, hostGame, readGame } from "../testing/games";
import { leagueForm, leagueWithMatch } from "../testing/leagues";
import type { TestPlayer } from "../testing/player";
import type { TestServer } from "../testing/testServer";

/** The host is a plain member who made the game and the league, and wrote the message. */
export const ROLES = [
  "signedOut",
  "outsider",
  "requester",
  "removed",
  "member",
  "host",
  "admin",
  "owner",
] as const;
export type Role = (typeof ROLES)[number];

type Extra = "going" | "waiting" | "asking";
type Cast = Record<Exclude<Role, "signedOut"> | Extra, TestPlayer>;

export interface World {
  /** The callers, and three more players for them to act on. */
  cast: Cast & { signedOut: ApiClient };
  groupId: string;
  channelId: string;
  inviteCode: string;
  eventId: string;
  /** A place on the game's waitlist. */
  entryId: string;
  seq: number;
  league: League;
  matchId: string;
}

/** A public group with a full game and a message. All have Pro, so no limit hides a way in. */
export async function buildWorld(server: TestServer): Promise<World> {
  const names = [...ROLES.slice(1), "going", "waiting", "asking"];
  const players = await server.players(names.length, { isPro: true });
  const cast = Object.fromEntries(names.map((name, index) => [name, players[index]])) as Cast;
  const { owner, admin, host, member, going, waiting, removed } = cast;

  const group = await createGroup(owner, { visibility: "public" });
  const path = `/groups/${group.id}`;
  await joinGroup(group, admin, host, member, going, waiting, removed);
  await owner.patch(`${path}/members/${admin.id}`, { role: "admin" });
  await owner.delete(`${path}/members/${removed.id}`);
  for (const player of [cast.requester, cast.asking]) await player.post(`${path}/requests`);

  const game = await hostGame(host, { groupIds: [group.id], playerLimit: 2, guestsPerPlayer: 1 });
  await allGoing([host, going, waiting], game);
  const { roster } = await readGame(host, game);
  const { seq } = await new TestChat(group).say(host, "Bring a spare ball");
  const { league, match } = await leagueWithMatch(host, leagueForm(group.id, [host, going]));
  return {
    cast: { ...cast, signedOut: new ApiClient(server.url) },
    groupId: group.id,
    channelId: group.chatChannelId,
    inviteCode: group.inviteCode,
    eventId: game.id,
    entryId: roster.waitlist[0]?.entryId ?? "",
    seq,
    league,
    matchId: match.id,
  };
}
