import { TestChat } from "./chat";
import { createGroup, joinGroup } from "./club";
import type { TestPlayer } from "./player";
import type { TestServer } from "./testServer";

/** Olive's group, whose chat holds two lines: Dee joined, then Val. */
export async function createChat(
  server: TestServer,
): Promise<Record<"olive" | "dee" | "val", TestPlayer> & { chat: TestChat }> {
  const olive = await server.player("Olive Organizer", { isPro: true });
  const dee = await server.player("Dee Dinker");
  const val = await server.player("Val Volley");
  const group = await createGroup(olive);
  await joinGroup(group, dee, val);
  return { chat: new TestChat(group), olive, dee, val };
}
