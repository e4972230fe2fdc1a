import type { Draft } from "@paddlerack/core/chat/inputs";
import { EMPTY_CHAT_SUMMARY } from "@paddlerack/core/chat/summary";
import type { Group } from "@paddlerack/core/groups/group";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { endSession } from "@/services/session";
import { store } from "@/store";
import { refuse, renderScreen, server, type Call } from "@/testing";
import { ModelChannel } from "@/testing/chatChannel";
import { ChatWatchers } from "./ChatWatchers";
import { GroupChat } from "./GroupChat";

const mockListRendered = jest.fn();
jest.mock("./useListPosition", () => {
  const { useListPosition } = jest.requireActual("./useListPosition");
  return {
    useListPosition: function useCountedListPosition(...args: unknown[]) {
      mockListRendered();
      return useListPosition(...args);
    },
  };
});

const group = {
  ...EMPTY_CHAT_SUMMARY,
  id: "g1",
  name: "Dawn Dinkers",
  chatChannelId: "c1",
  can: { administer: false, own: false },
} as Group;
const dee = { userId: "other", displayName: "Dee Dinker", photoUrl: null };

async function openChat() {
  const channel = new ModelChannel();
  channel.fill(3);
  server.on("GET /groups", { items: [group], requests: [] });
  server.on("GET /groups/g1/members", { items: [dee] });
  server.on("GET /me/blocks", { items: [] });
  server.on("GET /channels/c1", () => channel.describe("me"));
  server.on("GET /channels/c1/messages", () => channel.page({ limit: 60 }));
  server.on("POST /channels/c1/read", {});
  server.on("chat.send", ({ body }: Call<Draft>) => ({ message: channel.post("me", body) }));
  await renderScreen(<GroupChat group={group} />, { watchers: <ChatWatchers /> });
  await screen.findByText("m3");
  await act(() => jest.advanceTimersByTimeAsync(2_000));
  return channel;
}

const type = (text: string) => fireEvent.changeText(screen.getByLabelText("Message"), text);
const press = async (name: string | RegExp) => {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
};

it("shows a message as sending until the server has stored it", async () => {
  const channel = await openChat();
  let store = (): void => undefined;
  server.on(
    "chat.send",
    ({ body }: Call<Draft>) =>
      new Promise((resolve) => (store = () => resolve({ message: channel.post("me", body) }))),
  );
  type("Who's in?");
  await press("Send");
  expect(screen.getByText("Who's in?")).toBeOnTheScreen();
  expect(screen.getByLabelText("Sending")).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");

  await act(async () => store());
  expect(screen.queryByLabelText("Sending")).toBeNull();
  expect(screen.getAllByText("Who's in?")).toHaveLength(1);
});

it("keeps a failed message in place, and retries it under the same id", async () => {
  const channel = await openChat();
  server.on("chat.send", refuse("rate_limited"));
  type("Court 4");
  await press("Send");
  expect(await screen.findByText(/Not sent. Too many tries/)).toBeOnTheScreen();

  server.on("chat.send", ({ body }: Call<Draft>) => ({ message: channel.post("me", body) }));
  await press("Retry");
  await waitFor(() => expect(screen.queryByText(/Not sent/)).toBeNull());
  const [first, second] = server.received("chat.send");
  expect(second).toEqual(first);
  expect(screen.getAllByText("Court 4")).toHaveLength(1);
});

it("says that it is reconnecting, and lets an unsent message be discarded", async () => {
  await openChat();
  await server.setReachable(false);
  expect(screen.getByText("Reconnecting…")).toBeOnTheScreen();
  type("Never mind");
  await press("Send");
  await press("Discard");
  expect(screen.queryByText("Never mind")).toBeNull();
});

it("refuses blank and overlong text", async () => {
  await openChat();
  type(" \n\u200B");
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  type("🏓".repeat(2000));
  expect(screen.getByText("0 left")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeEnabled();
  type("🏓".repeat(2001));
  expect(screen.getByText("1 over the limit")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("doesn't render the list again when I or others type", async () => {
  const channel = await openChat();
  mockListRendered.mockClear();
  for (const text of ["S", "Se", "See you"]) type(text);
  await server.emit("chat.typing", { channelId: "c1", userId: "other" });
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  expect(screen.getByText("Dee Dinker is typing…")).toBeOnTheScreen();
  expect(server.received("chat.typing")).toHaveLength(1);
  expect(mockListRendered).not.toHaveBeenCalled();

  await server.emit("chat.message", channel.post("other", { clientId: "k", text: "Here" }));
  expect(mockListRendered).toHaveBeenCalled();
  expect(screen.queryByText(/typing/)).toBeNull();
});

it("opens a message's actions for a screen reader, and replies with a mention", async () => {
  await openChat();
  fireEvent(screen.getByLabelText(/Dee Dinker, .*: m2/), "accessibilityAction", {
    nativeEvent: { actionName: "activate" },
  });
  expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
  await press("Reply");
  type("Thanks @de");
  await press("Mention Dee Dinker");
  await press("Send");
  expect(server.received("chat.send")).toMatchObject([{ text: "Thanks <@other>", replyToSeq: 2 }]);
});

it.each([
  ["removal", () => server.emit("room.closed", { channelId: "c1" })],
  ["signing out", () => act(async () => endSession())],
])("leaves no message or draft on the device after %s", async (_, end) => {
  await openChat();
  type("half a thought");
  const kept = () => JSON.stringify([store.getState().chatCopies, store.getState().chatUnsent]);
  expect(kept()).toMatch(/m3.*half a thought/);
  await end();
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  expect(kept()).not.toContain("c1");
  expect(screen.queryByText("m3")).toBeNull();
});
