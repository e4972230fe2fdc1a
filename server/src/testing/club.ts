import type { Group, NewGroup } from "@paddlerack/core/groups/group";
import type { TestPlayer, Traits } from "./player";
import type { TestServer } from "./testServer";

export interface Club {
  /** As its owner sees it. */
  group: Group & { inviteCode: string };
  owner: TestPlayer;
  /** Everybody but the owner, in the order in which they joined. */
  members: TestPlayer[];
}

export function createGroup(owner: TestPlayer, fields?: Partial<NewGroup>): Promise<Club["group"]> {
  const defaults = { name: "Dawn Dinkers", visibility: "private", lat: 34.15, lng: -118.14 };
  return owner.post("/groups", { ...defaults, ...fields });
}

export async function joinGroup(group: Club["group"], ...players: TestPlayer[]): Promise<void> {
  for (const player of players) await player.post("/groups/join", { code: group.inviteCode });
}

/** A private group with an owner and `memberCount` more players. `traits` apply to all of them. */
export async function createClub(
  server: TestServer,
  memberCount: number,
  traits?: Traits,
): Promise<Club> {
  const owner = await server.player("Olive Owner", traits);
  const members = await server.players(memberCount, traits);
  const created = await createGroup(owner);
  await joinGroup(created, ...members);
  return { group: await owner.get(`/groups/${created.id}`), owner, members };
}
