import { act, fireEvent, screen } from "@testing-library/react-native";
import { QueryState, Text } from "@/components/ui";
import { api } from "@/slices/api";
import { refuse, renderScreen, server } from "@/testing";
import { store } from ".";
import { boundStoredCopies, STORED_COPIES_LIMIT } from "./offlineCopies";

const notes = api.injectEndpoints({
  endpoints: (build) => ({
    note: build.query<{ text: string }, string>({ query: (id) => `/notes/${id}` }),
    saveNote: build.mutation<object, undefined>({
      query: () => ({ url: "/notes", method: "POST" }),
    }),
  }),
});

function Note() {
  return (
    <QueryState query={notes.useNoteQuery("n1")}>{({ text }) => <Text>{text}</Text>}</QueryState>
  );
}

const savedKeys = () => store.getState().offlineCopies.copies.map(({ key }) => key);
const dropConnection = () => Promise.reject(new TypeError("Network request failed"));

async function readNoteEarlier() {
  server.on("GET /notes/n1", { text: "Bring balls" });
  await store.dispatch(notes.endpoints.note.initiate("n1"));
  store.dispatch(api.util.resetApiState());
}

test("an answer that the cache has dropped still shows when the server can't be reached", async () => {
  await readNoteEarlier();
  server.on("GET /notes/n1", dropConnection);
  await renderScreen(<Note />);
  await screen.findByText("Bring balls");
});

test("a saved answer goes once the server says that the thing is gone", async () => {
  await readNoteEarlier();
  server.on("GET /notes/n1", refuse("not_found"));
  await renderScreen(<Note />);
  await screen.findByText("Not available");
  expect(savedKeys()).not.toContain('note("n1")');
});

test("with nothing saved, a failure offers Retry", async () => {
  server.on("GET /notes/n1", dropConnection);
  await renderScreen(<Note />);
  await screen.findByText("Couldn't load this");
  server.on("GET /notes/n1", { text: "Bring balls" });
  fireEvent.press(await screen.findByRole("button", { name: "Retry", disabled: false }));
  await screen.findByText("Bring balls");
});

test("a write that times out can be retried, and its caller gets the result", async () => {
  await renderScreen(null);
  server.on("POST /notes", () => new Promise(() => undefined));
  const saving = store.dispatch(notes.endpoints.saveNote.initiate(undefined)).unwrap();
  await act(() => jest.advanceTimersByTimeAsync(15_100));

  server.on("POST /notes", { id: "n2" });
  fireEvent.press(await screen.findByRole("button", { name: "Retry" }));
  expect(await act(() => saving)).toEqual({ id: "n2" });
});

test("what is stored stays within its bound, newest first", () => {
  const copies = ["new", "older", "oldest"].map((key) => ({
    key,
    data: "x".repeat(STORED_COPIES_LIMIT * 0.4),
  }));
  expect(boundStoredCopies.in(copies, "copies", {}).map(({ key }) => key)).toEqual([
    "new",
    "older",
  ]);
});
