import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Text } from "react-native";
import { useWriteToMend } from "@/hooks/useQueuedWrites";
import { SyncScreen } from "@/screens/SyncScreen";
import type { Write } from "@/slices/queuedWrites";
import { store } from "@/store";
import { refuse, renderRoutes, server, type Call } from "@/testing";
import { endSession } from "./session";
import { submitWrite } from "./writeQueue";

const note = (text: string): Write => ({
  label: `Note ${text.slice(0, 9)}`,
  method: "POST",
  url: "/notes",
  body: { text },
  mendRoute: "/form",
});
const submit = (...args: Parameters<typeof submitWrite>) => act(() => submitWrite(...args));
const queue = () => store.getState().queuedWrites.writes;

function Form() {
  return <Text>Mending {JSON.stringify(useWriteToMend()?.body)}</Text>;
}

beforeEach(async () => {
  server.on("POST /notes", ({ body }: Call<{ text: string }>) =>
    body.text === "bad" ? refuse("forbidden") : body,
  );
  await renderRoutes({ sync: SyncScreen, form: Form }, { url: "/sync" });
});

test("online, a write is saved or refused at once and never queued", async () => {
  expect(await submit(note("a"))).toEqual({ status: "saved", data: { text: "a" } });
  expect(await submit(note("bad"))).toMatchObject({
    status: "refused",
    failure: { code: "forbidden" },
  });
  expect(screen.getByText("You don't have permission to do that.")).toBeOnTheScreen();
  expect(queue()).toEqual([]);
});

test("offline writes replay in order and once, and a refused one waits to be mended", async () => {
  await server.setReachable(false);
  for (const text of ["a", "bad", "c"]) await submit(note(text));
  expect(screen.getAllByText("Pending sync")).toHaveLength(3);

  await server.setReachable(true);
  await screen.findByText("1 change couldn't be saved");
  await waitFor(() => expect(queue()).toHaveLength(1));
  await server.setReachable(false);
  await server.setReachable(true);
  expect(server.received("POST /notes")).toEqual([{ text: "a" }, { text: "bad" }, { text: "c" }]);
  expect(screen.getByText("You don't have permission to do that.")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Edit" }));
  await screen.findByText('Mending {"text":"bad"}');
  await submit(note("mended"), { replaces: queue()[0]!.id });
  expect(queue()).toEqual([]);
});

test("a busy server holds up the queue, and later writes don't overtake", async () => {
  await server.setReachable(false);
  await submit(note("a"));
  server.on("POST /notes", refuse("rate_limited"));
  await server.setReachable(true);
  expect(await submit(note("b"))).toEqual({ status: "queued" });
  expect(server.received("POST /notes")).not.toContainEqual({ text: "b" });

  server.on("POST /notes", {});
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  await screen.findByText("All synced");
  expect(server.received("POST /notes").slice(-2)).toEqual([{ text: "a" }, { text: "b" }]);
});

test("discarding asks first", async () => {
  await server.setReachable(false);
  await submit(note("a"));
  fireEvent.press(screen.getByRole("button", { name: "Discard" }));
  fireEvent.press(await screen.findByRole("button", { name: "Keep it" }));
  expect(queue()).toHaveLength(1);

  fireEvent.press(screen.getByRole("button", { name: "Discard" }));
  await screen.findByText("Discard this change?");
  fireEvent.press(screen.getAllByRole("button", { name: "Discard" }).at(-1)!);
  await screen.findByText("All synced");
});

test("a write too large to store is refused, and those before it are kept", async () => {
  await server.setReachable(false);
  await submit(note("a".repeat(900_000)));
  expect(await submit(note("b".repeat(900_000)))).toMatchObject({ status: "refused" });
  expect(queue()).toHaveLength(1);
});

test("a write cut off by signing out isn't left for the next account", async () => {
  server.on("POST /notes", () => {
    endSession();
    throw new Error("dropped");
  });
  expect(await submit(note("a"))).toMatchObject({ status: "refused" });
  expect(queue()).toEqual([]);
});
