import { act, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { startSession } from "@/services/session";
import { tokenStorage } from "@/services/tokenStorage";
import { store } from "@/store";
import { refuse, renderRoutes, server, testUser } from "@/testing";
import { fakeSocket } from "@/testing/fakeSocket";

const routes = {
  "events/[id]": () => <Text>The game</Text>,
  "join/[code]": () => <Text>The invite</Text>,
};

test("a link opened while signed out is opened after sign-in and profile setup", async () => {
  await renderRoutes(routes, { me: null, url: "/events/e1" });
  await screen.findByText("Route: /sign-in");
  expect(screen.queryByText("The game")).toBeNull();

  server.on("GET /me", { ...testUser, profileComplete: false });
  await act(() => startSession("new-token"));
  await screen.findByText("Route: /setup");

  await server.emit("me.updated", testUser);
  await screen.findByText("The game");
  expect(store.getState().wantedLink.path).toBeNull();
});

test("an invite shows to someone with no account", async () => {
  await renderRoutes(routes, { me: null, url: "/join/ABCD2345" });
  await screen.findByText("The invite");
  expect(store.getState().wantedLink.path).toBe("/join/ABCD2345");
});

test("an unreachable server signs nobody out, and a refused token does", async () => {
  await renderRoutes(routes, { url: "/events/e1" });
  await server.setReachable(false);
  expect(screen.getByText("The game")).toBeOnTheScreen();

  server.on("GET /me", refuse("signed_out"));
  await server.setReachable(true);
  await screen.findByText("Route: /sign-in");
  expect(await tokenStorage.read()).toBeNull();
  expect(store.getState().offlineCopies.copies).toEqual([]);
  expect(fakeSocket.connected).toBe(false);
});

test("a handshake refused as signed out signs out; any other refusal is tried again", async () => {
  fakeSocket.refusal = "rate_limited";
  await renderRoutes(routes, { url: "/events/e1" });
  expect(screen.getByText("The game")).toBeOnTheScreen();

  fakeSocket.refusal = "signed_out";
  await screen.findByText("Route: /sign-in");
});
