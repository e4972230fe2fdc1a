import { REFUSALS } from "@paddlerack/core/refusals";
import { expect, test } from "vitest";
import { FEATURES } from "../features";
import type { ApiClient } from "../testing/client";
import { serverForSuite } from "../testing/serverForSuite";
import { RecordingSocket } from "../testing/socket";
import { pathOf } from "./paths";
import { ROUTES, SOCKET_EVENTS, type Row } from "./table";
import { buildWorld, ROLES, type Role, type World } from "./world";

const server = await serverForSuite();
const unchanged = await buildWorld(server);

function call(client: ApiClient, route: string, row: Row, world: World) {
  const [method] = route.split(" ") as [Parameters<ApiClient["call"]>[0]];
  return client.call(method, pathOf(route, row, world), row.body?.(world));
}

/** A 409 is about the state of a thing that the caller was let through to. */
function verdict(status: number, { sessionOnly }: Row) {
  const letThrough = sessionOnly ? [200, 400, 404] : [200, 201, 409];
  return letThrough.includes(status) ? "allowed" : status;
}

test("the table has a row for every route and socket event, and no others", async () => {
  const { paths } = await server.signedOut.get<{ paths: Record<string, object> }>("/openapi.json");
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace("/api", "")}`),
  );
  expect(Object.keys(ROUTES).sort()).toEqual(routes.sort());

  const handled = FEATURES.flatMap((feature) => feature.socketHandlers ?? []).map(
    ({ event }) => event,
  );
  expect(Object.keys(SOCKET_EVENTS).sort()).toEqual(["join", "leave", ...handled].sort());
});

test.each(Object.entries(ROUTES))("%s", async (route, row) => {
  let world = route.startsWith("GET") ? unchanged : await buildWorld(server);
  const answers: Partial<Record<Role, unknown>> = {};
  for (const role of ROLES) {
    const { status } = await call(world.cast[role], route, row, world);
    answers[role] = verdict(status, row);
    if (row.once && status < 300) world = await buildWorld(server);
  }
  expect(answers).toEqual(row.rule);
});

test.each(Object.entries(SOCKET_EVENTS))("socket event %s", async (event, { rule, payloads }) => {
  const world = await buildWorld(server);
  for (const role of ROLES) {
    const connecting = RecordingSocket.connect(server.url, world.cast[role].token);
    if (rule[role] === 401) {
      await expect(connecting).rejects.toMatchObject({ data: { code: "signed_out" } });
      continue;
    }
    const socket = await connecting;
    await socket.request("join", { channelId: world.channelId });
    for (const payload of payloads(world)) {
      const reply = await socket.request(event, payload);
      expect([role, reply.ok ? "allowed" : REFUSALS[reply.code][0]]).toEqual([role, rule[role]]);
    }
    socket.raw.close();
  }
});

test("those outside the group hear nothing that happens in it", async () => {
  const world = await buildWorld(server);
  const { outsider, requester, removed, member, owner } = world.cast;
  const sockets = await Promise.all(
    [outsider, requester, removed, member].map((player) => player.connect()),
  );
  const heard = sockets.map(() => new Set<string>());
  for (const [index, socket] of sockets.entries()) {
    socket.raw.onAny((event: string) => heard[index]!.add(event));
    for (const room of SOCKET_EVENTS.join.payloads(world)) await socket.request("join", room);
  }
  for (const route of [
    "PATCH /groups/{id}",
    "POST /events",
    "POST /leagues",
    "PUT /events/{id}/rsvp",
    "POST /channels/{id}/messages",
  ]) {
    await call(owner, route, ROUTES[route]!, world);
  }
  for (const socket of sockets) await socket.flush();
  expect(heard.slice(0, 3).flatMap((events) => [...events])).toEqual([]);
  expect([...heard[3]!]).toEqual(
    expect.arrayContaining(["group.updated", "events.changed", "rsvp.updated", "chat.message"]),
  );
});
