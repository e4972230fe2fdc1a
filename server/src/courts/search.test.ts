import type { Place } from "@paddlerack/core/places/place";
import { expect, test } from "vitest";
import { listCourts } from "../testing/courts";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();
const ana = await server.player("Ana");

async function search(q: string, near = ""): Promise<string[]> {
  const { items } = await ana.get<{ items: Place[] }>(
    `/geo/search?q=${encodeURIComponent(q)}${near}`,
  );
  return items.map(({ label }) => label);
}

test.each([
  ["portland, me", "Portland, ME"],
  ["PORTLAND maine", "Portland, ME"],
  ["portland", "Portland, OR"],
  ["st paul", "Saint Paul, MN"],
  ["saint louis, mo", "St. Louis, MO"],
  ["stockh", "Stockholm, Sweden"],
  ["sao paulo", "São Paulo, Brazil"],
  ["tromso", "Tromsø, Norway"],
  ["london, on", "London, ON"],
  ["new york ny", "New York City, NY"],
  ["Bend, OR 97701", "Bend, OR"],
])("%s finds %s first", async (q, label) => expect((await search(q))[0]).toBe(label));

test("a near town outranks a larger one far away", async () => {
  expect((await search("portland", "&lat=42.36&lng=-71.06"))[0]).toBe("Portland, ME");
});

test("courts are found by any word, wherever they are, nearest first", async () => {
  await listCourts(
    server,
    { name: "Old Zébrafish Park" },
    { name: "Zebrafish Hall", lat: 40, lng: -75 },
  );
  expect(await search("zebraf", "&lat=44&lng=-121")).toEqual([
    "Old Zébrafish Park",
    "Zebrafish Hall",
  ]);
  expect(await search("park zebrafish")).toEqual(["Old Zébrafish Park"]);
  expect(await search("zebrafish", "&kind=town")).toEqual([]);
});

test.each(["", "  ", "%", "_", "'", "🏓"])("%j finds nothing", async (q) =>
  expect(await search(q)).toEqual([]),
);

test("a point at sea has a time zone and no address", async () => {
  expect(await ana.get("/geo/reverse?lat=30&lng=-140")).toEqual({
    address: "",
    town: null,
    timeZone: "Etc/GMT+9",
  });
  expect((await ana.call("GET", "/geo/reverse?lat=&lng=")).status).toBe(400);
});
