import type { Page } from "@paddlerack/core/fields";
import type { NearbyGroup } from "@paddlerack/core/groups/group";
import { expect, test } from "vitest";
import { createGroup } from "../testing/club";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();
const host = await server.player("Host", { isPro: true });
const seeker = await server.player("Sam");

const place = (name: string, lat: number, lng: number) =>
  createGroup(host, { name, lat, lng, visibility: "public" });
const discover = (query: string) => seeker.get<Page<NearbyGroup>>(`/groups/discover?${query}`);
const names = async (query: string) => (await discover(query)).items.map(({ name }) => name);

test("lists public groups by true distance, across geohash borders", async () => {
  // Four top-level geohash cells meet at 45° N, 0° E.
  await place("3 km south-west", 44.98, -0.02);
  await place("1 km north-east", 45.01, 0.01);
  await place("In the 5 km box, but 6 km away", 45.04, 0.06);
  await place("49 km north", 45.44, 0);
  await place("51 km south", 44.54, 0);
  await createGroup(host, { name: "Private", lat: 45, lng: 0 });

  expect(await names("lat=45&lng=0&radiusKm=5")).toEqual(["1 km north-east", "3 km south-west"]);
  expect(await names("lat=45&lng=0&radiusKm=25")).toHaveLength(3);
  expect((await names("lat=45&lng=0&radiusKm=50")).slice(3)).toEqual(["49 km north"]);
});

test("reaches across the antimeridian, and shows only a group's cover", async () => {
  const { id } = await place("Date line", -16.8, 179.99);
  await seeker.post(`/groups/${id}/requests`);
  expect((await discover("lat=-16.8&lng=-179.99&radiusKm=5")).items).toEqual([
    {
      id,
      name: "Date line",
      description: "",
      photoUrl: null,
      areaName: "",
      memberCount: 1,
      standing: "requested",
      distanceKm: 2.1,
    },
  ]);
});

test("pages hold every group once", async () => {
  for (let index = 0; index < 35; index++) await place(`Club ${index}`, 10, 10);
  const first = await discover("lat=10&lng=10");
  const second = await discover(`lat=10&lng=10&cursor=${first.cursor}`);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(35);
  expect(second.cursor).toBeNull();
});

test.each(["lat=10", "lat=91&lng=0", "lat=x&lng=0", "lat=0&lng=0&radiusKm=5000"])(
  "refuses %s",
  async (query) => {
    expect((await seeker.call("GET", `/groups/discover?${query}`)).status).toBe(400);
  },
);
