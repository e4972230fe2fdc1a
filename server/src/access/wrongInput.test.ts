import { expect, test } from "vitest";
import { serverForSuite } from "../testing/serverForSuite";
import { pathOf } from "./paths";
import { ROUTES, SOCKET_EVENTS } from "./table";
import { buildWorld } from "./world";

const server = await serverForSuite({ RATE_LIMIT_SCALE: "100" });
const world = await buildWorld(server);
const { owner } = world.cast;
const { paths } = await owner.get("/openapi.json");

const NESTED = JSON.parse("[".repeat(1000) + "]".repeat(1000));
// No field of any type accepts one of these.
const WRONG = [["a\0b"], [{ a: "\ud83c" }], NESTED, "a\0b", "\ud83c", "x".repeat(50_000), -1e300];

const bodySchema = (route) => {
  const [method, path] = route.split(" ");
  return paths[`/api${path}`][method.toLowerCase()].requestBody?.content["application/json"].schema;
};
const withBodies = Object.entries(ROUTES).filter(([route]) => bodySchema(route)?.properties);

test.each(withBodies)("%s refuses a wrong value in each field", async (route, row) => {
  const [method] = route.split(" ");
  const path = pathOf(route, row, world);
  const accepted = [];
  for (const field of Object.keys(bodySchema(route).properties)) {
    for (const [index, value] of WRONG.entries()) {
      const { status } = await owner.call(method, path, { ...row.body?.(world), [field]: value });
      if (status < 400 || status >= 500) accepted.push(`${field} #${index}: ${status}`);
    }
  }
  expect(accepted).toEqual([]);
});

test("a huge body is refused", async () => {
  const answer = await owner.call("POST", "/events", { notes: "x".repeat(100_000) });
  expect(answer).toMatchObject({ status: 413, body: { code: "too_large" } });
});

test.each(Object.entries(SOCKET_EVENTS))("%s refuses wrong values", async (event, { payloads }) => {
  const socket = await owner.connect();
  for (const payload of payloads(world)) {
    for (const field of Object.keys(payload)) {
      for (const value of WRONG) {
        const answer = await socket.request(event, { ...payload, [field]: value });
        expect([field, answer.code]).toEqual([field, "invalid_input"]);
      }
    }
  }
});
