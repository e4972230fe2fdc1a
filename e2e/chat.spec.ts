import { createChat } from "../server/src/testing/chatClub";
import { hostGame, namesOn } from "../server/src/testing/games";
import { expect, test } from "./kit";
import { act, bubble, button, chatRows, composer, linesOnScreen, say } from "./kit/chat";

test("three players plan a game", async ({ server, openPhone }) => {
  const { chat, ...players } = await createChat(server);
  const path = `/groups/${chat.group.id}`;
  const [olive, dee, val] = await Promise.all([
    openPhone(players.olive, path),
    openPhone(players.dee, path),
    openPhone(players.val, "/groups"),
  ]);

  await test.step("typing, a live groups list and the unread line", async () => {
    await expect(dee.getByText("Val Volley joined the group")).toBeVisible();
    await composer(olive).fill("Who");
    await expect(dee.getByText("Olive Organizer is typing…")).toBeVisible();
    await say(olive, "Meet at the café?");
    await expect(val.getByText("Olive Organizer: Meet at the café?")).toBeVisible();
    await expect(val.getByLabel("1 unread").first()).toBeAttached();
    await val.getByText("Dawn Dinkers").first().click();
    await expect(val.getByRole("heading", { name: "New messages" })).toBeVisible();
    await expect.poll(async () => (await chat.summary(players.val))?.unreadCount).toBe(0);
  });

  await test.step("a reply with a mention, and a reaction", async () => {
    await act(dee, "Meet at the café?", "Reply");
    await expect(composer(dee)).toBeFocused();
    await composer(dee).pressSequentially("Yes, with @va");
    await button(dee, "Mention Val Volley").click();
    await dee.keyboard.type("too");
    await button(dee, "Send").click();
    await expect(bubble(val, "Yes, with @Val Volley too")).toBeVisible();
    await act(val, "Yes, with @Val Volley too", "React with 👍");
    await button(olive, "Reactions: 👍 1").click();
    await expect(olive.getByRole("dialog").getByText("Val Volley", { exact: true })).toBeVisible();
    await olive.keyboard.press("Escape");
  });

  await test.step("an edit, a pin and a deletion reach everyone", async () => {
    await say(olive, "Gate code 1234");
    await expect(bubble(dee, "Gate code 1234")).toBeVisible();
    await bubble(olive, "Gate code 1234").hover();
    await olive.getByRole("button", { name: /^Actions for You.*Gate code/ }).click();
    await button(olive, "Edit").click();
    await say(olive, "Gate code 4321");
    await act(olive, "Gate code 4321", "Pin");
    await expect(val.getByRole("button", { name: /Pinned message.*Gate code 4321/ })).toBeVisible();
    await act(olive, "Gate code 4321", "Delete");
    await button(olive, "Delete").click();
    await expect(bubble(val, "Message deleted")).toBeVisible();
    await expect(val.getByText("Gate code").filter({ visible: true })).toHaveCount(0);
  });

  await test.step("a game is answered and shared again without leaving the chat", async () => {
    const game = await hostGame(players.olive, { groupIds: [chat.group.id] });
    await chatRows(dee)
      .getByRole("button", { name: /I'm going/ })
      .click();
    await expect
      .poll(async () => (await namesOn(players.olive, game)).going)
      .toEqual(["Dee Dinker"]);
    await button(dee, "Share a game").click();
    await dee.getByRole("dialog").getByText("Open play").click();
    await expect(chatRows(val).getByText("Open play")).toHaveCount(2);
  });

  await test.step("report, block, unblock and mute", async () => {
    await say(dee, "Buy my paddles");
    await act(val, "Buy my paddles", "Report");
    await button(val, "Spam").click();
    await expect(val.getByText("Report sent")).toBeVisible();
    await act(val, "Buy my paddles", "Block Dee Dinker");
    await button(val, "Block").click();
    await expect(bubble(val, "Buy my paddles")).toBeHidden();
    await button(val, "Chat options").click();
    await button(val, "Blocked players").click();
    await button(val, "Unblock Dee Dinker").click();
    await expect(val.getByText("Nobody is blocked")).toBeVisible();
    await val.keyboard.press("Escape");
    await expect(bubble(val, "Buy my paddles")).toBeVisible();
    await button(val, "Chat options").click();
    await val.getByRole("button", { name: /^Mute/ }).click();
    await expect.poll(async () => (await chat.summary(players.val))?.muted).toBe(true);
  });

  await test.step("a removed member's chat closes", async () => {
    await players.olive.delete(`${path}/members/${players.dee.id}`);
    await expect(composer(dee)).toBeHidden();
    await expect
      .poll(() => dee.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain("Buy my paddles");
  });
});

test("nothing is lost or doubled through a dead spot and a restart", async ({
  server,
  openPhone,
}) => {
  const { chat, ...players } = await createChat(server);
  const path = `/groups/${chat.group.id}`;
  const [olive, dee, val] = await Promise.all([
    openPhone(players.olive, path),
    openPhone(players.dee, "/groups"),
    openPhone(players.val, path, { serviceWorkers: "allow" }),
  ]);
  const lines = /^Line \w+$/;

  await test.step("the signal dies between a send and its acknowledgement", async () => {
    let signal: "good" | "dying" | "dead" = "good";
    await dee.routeWebSocket(/socket\.io/, (phone) => {
      if (signal === "dead") return void phone.close();
      const upstream = phone.connectToServer();
      upstream.onMessage(async (frame) => {
        if (signal === "good") return phone.send(frame);
        if (!String(frame).includes("Line one")) return;
        signal = "dead";
        await dee.context().setOffline(true);
        await phone.close();
      });
    });
    await dee.goto(path);
    await expect(dee.getByText("You joined the group")).toBeVisible();
    await expect(dee.getByText("Reconnecting…")).toBeHidden();
    signal = "dying";
    await say(dee, "Line one");
    await expect(dee.getByText("Not sent")).toBeVisible();
    await expect(bubble(olive, "Line one")).toBeVisible();
    await button(dee, "Retry").click();
    await say(olive, "Line two");
    await act(olive, "Line one", "React with 🔥");

    signal = "good";
    await dee.context().setOffline(false);
    await expect(button(dee, "Reactions: 🔥 1")).toBeVisible();
    await expect(dee.getByText("Not sent")).toBeHidden();
  });

  await test.step("history, a failed message and a draft survive reopening with no server", async () => {
    await val.evaluate(() => navigator.serviceWorker.ready);
    await expect
      .poll(() => val.evaluate(() => localStorage["paddlerack.chatCopies"]))
      .toContain("Line two");
    await server.stop();
    await expect(val.getByText("Reconnecting…")).toBeVisible();
    await say(val, "Line four");
    await expect(val.getByText("Not sent")).toBeVisible();
    await composer(val).fill("half a thought");
    await expect
      .poll(() => val.evaluate(() => localStorage["paddlerack.chatUnsent"]))
      .toContain("half a thought");
    await val.reload();
    await expect(bubble(val, "Line two")).toBeVisible();
    await expect(composer(val)).toHaveValue("half a thought");
  });

  await server.resume();
  await chat.say(players.olive, "Line three");
  await chatRows(val).getByRole("button", { name: "Retry" }).click();
  const all = ["Line one", "Line two", "Line three", "Line four"];
  for (const phone of [olive, dee, val]) {
    await expect.poll(() => linesOnScreen(phone, lines)).toEqual(all);
    await expect(phone.getByText("Reconnecting…")).toBeHidden();
  }
  expect((await chat.page(players.olive)).items.flatMap(({ text }) => text || [])).toEqual(all);
});
