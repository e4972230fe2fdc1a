import { readFileSync } from "node:fs";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { createChat } from "../testing/chatClub";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();
const manual = readFileSync(new URL("../../../docs/operators/reports.md", import.meta.url), "utf8");

/** Runs the manual's own statement under that heading. */
async function follow(heading: string, id = "") {
  const statement = manual.split(`## ${heading}`)[1]?.split(/```(?:sql)?/)[1] ?? "";
  const typed = sql.raw<{ id: string; text: string }>(statement.replace("REPORT_ID", id));
  return (await typed.execute(server.context.db)).rows;
}

test("a moderator's removal reaches open chats and closes every report of the message", async () => {
  const { chat, olive, dee, val } = await createChat(server);
  await chat.say(val, "Good game");
  const message = await chat.say(dee, "Buy my paddles");
  const path = `${chat.pathOf(message)}/report`;
  await val.post(path);
  await val.post(path, { reason: "spam", note: "Third time" });
  await olive.post(path, { reason: "spam" });
  const socket = await chat.listen(val);

  const reports = await follow("List open reports");
  expect(reports).toMatchObject(Array(2).fill({ reason: "spam", text: "Buy my paddles" }));
  expect(await follow("Read the conversation", reports[0]?.id)).toMatchObject([
    { author: val.name, text: "Good game" },
    { author: dee.name, text: "Buy my paddles" },
  ]);
  await follow("Remove the message", reports[0]?.id);
  await server.runJobs();
  await socket.flush();

  expect(socket.received("chat.updated")).toMatchObject([{ seq: message.seq, deleted: true }]);
  expect(await follow("List open reports")).toEqual([]);
  await expect(val.post(path)).rejects.toThrow("message_deleted");
});

test("a kept message stays, and nobody reports their own", async () => {
  const { chat, dee, val } = await createChat(server);
  const message = await chat.say(dee, "That ball was out");
  await expect(dee.post(`${chat.pathOf(message)}/report`)).rejects.toThrow("forbidden");
  await val.post(`${chat.pathOf(message)}/report`);

  await follow("Keep the message", (await follow("List open reports"))[0]?.id);
  await server.runJobs();

  expect(await follow("List open reports")).toEqual([]);
  expect((await chat.page(val, "after=2")).items).toEqual([message]);
});
