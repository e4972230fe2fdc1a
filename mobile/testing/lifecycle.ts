import { cleanup, configure } from "@testing-library/react-native";
import { AppState } from "react-native";
import { openPrompt } from "@/lib/prompts";
import { online } from "@/services/connectivity";
import { fakeNetwork } from "./fakeNetwork";
import { server } from "./fakeServer";

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // Timers run at the real pace, but those left over (caches, toasts) end with the test.
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ["nextTick", "queueMicrotask"] });
  jest.spyOn(console, "info").mockImplementation(() => undefined);
  AppState.currentState = "active";
  globalThis.fetch = server.fetch as typeof fetch;
  fakeNetwork.up = true;
  online.set(true);
  server.reset();
});

afterEach(() => {
  cleanup();
  openPrompt.set(null);
  // Loaded late, so that a test file's own mocks apply to what the store imports.
  require("@/services/session").endSession();
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
});
