import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import type { TestChat } from "../testing/chat";
import { createChat } from "../testing/chatClub";
import type { TestPlayer } from "../testing/player";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();

async function expectShutOut(chat: TestChat, player: TestPlayer) {
  const message = chat.pathOf({ seq: 3 });
  const calls = [
    ["GET", chat.path],
    ["GET", `${chat.path}/messages`],
    ["GET", `${chat.path}/messages?since=0`],
    ["GET", `${chat.path}/search?q=a`],
    ["GET", `${chat.path}/people?ids=${player.id}`],
    ["POST", `${chat.path}/messages`, { clientId: randomUUID(), text: "Hi" }],
    ["POST", `${chat.path}/read`, { seq: 1 }],
    ["PUT", `${chat.path}/mute`, { muted: true }],
    ["PATCH", message, { text: "Hi" }],
    ["DELETE", message],
    ["PUT", `${message}/reaction`, { emoji: "👍", on: true }],
    ["PUT", `${message}/pin`, { pinned: true }],
    ["POST", `${message}/report`],
  ] as const;
  for (const [method, path, body] of calls) {
    expect([method, path, (await player.call(method, path, body)).status]).toEqual([
      method,
      path,
      404,
    ]);
    expect((await server.signedOut.call(method, path, body)).status).toBe(401);
  }
  const socket = await player.connect();
  const refusal = { ok: false, code: "not_found" };
  expect(await socket.request("join", { channelId: chat.channelId })).toMatchObject(refusal);
  expect(await chat.send(socket, "Hi")).toMatchObject(refusal);
}

test("another group's admin, and someone who has only asked to join, are shut out", async () => {
  const { chat, olive, dee } = await createChat(server);
  const message = await chat.say(dee, "Members only");
  const applicant = await server.player("Abe Applicant");
  await olive.patch(`/groups/${chat.group.id}`, { visibility: "public" });
  await applicant.post(`/groups/${chat.group.id}/requests`);

  await expectShutOut(chat, applicant);
  await expectShutOut(chat, (await createChat(server)).olive);

  expect(await chat.page(olive, "after=2")).toMatchObject({ items: [message], rev: 3 });
});

test("a removed member's open socket hears and sends nothing more", async () => {
  const { chat, olive, dee } = await createChat(server);
  const { clientId } = await chat.say(dee, "Still a member");
  const socket = await chat.listen(dee);
  const room = { channelId: chat.channelId };

  await olive.delete(`/groups/${chat.group.id}/members/${dee.id}`);
  await chat.say(olive, "Now that Dee is gone");

  expect(await chat.send(socket, "Again", { clientId })).toMatchObject({ code: "not_found" });
  expect(await socket.request("chat.typing", room)).toMatchObject({ code: "not_found" });
  expect(socket.received("room.closed")).toEqual([room]);
  expect(socket.received("chat.message")).toEqual([]);
  await expectShutOut(chat, dee);
});

test("a deleted group's messages go with it", async () => {
  const { chat, olive, dee } = await createChat(server);
  await chat.say(dee, "Last words");

  await olive.delete(`/groups/${chat.group.id}`);

  await expectShutOut(chat, olive);
  const messages = server.context.db.selectFrom("messages").selectAll();
  expect(await messages.where("channelId", "=", chat.channelId).execute()).toEqual([]);
});
