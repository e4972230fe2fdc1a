import { randomUUID } from "node:crypto";
import type { Court, CourtArea, CourtList } from "@paddlerack/core/courts/court";
import type { CourtDetail, Review } from "@paddlerack/core/courts/review";
import type { Page } from "@paddlerack/core/fields";
import { describe, expect, test } from "vitest";
import { listCourts, TEST_COURT } from "../testing/courts";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();
const [ana, ben] = [await server.player("Ana"), await server.player("Ben")];
const names = ({ items }: CourtList) => items.map(({ name }) => name).sort();
const total = ({ clusters }: CourtArea) => clusters.reduce((sum, { count }) => sum + count, 0);

describe("submitting", () => {
  test("a pending court exists for its submitter alone, on every route", async () => {
    const fields = {
      ...TEST_COURT,
      name: "Zyzzyva Yard",
      lat: 45.52,
      lng: -122.68,
      address: "9 Secret Way",
    };
    const court = await ana.post<Court>("/courts", fields);
    expect(court).toMatchObject({ status: "pending", timeZone: "America/Los_Angeles" });

    for (const path of [
      "/courts?bbox=-123,45,-122,46",
      "/courts/search?q=zyzz",
      "/courts/search?lat=45.52&lng=-122.68",
      "/geo/search?q=zyzz",
      "/geo/reverse?lat=45.52&lng=-122.68",
    ]) {
      expect(JSON.stringify(await ana.get(path)), path).toContain("Secret Way");
      expect(JSON.stringify(await ben.get(path)), path).not.toContain("Secret Way");
    }
    for (const [method, path, body] of [
      ["GET", ""],
      ["GET", "/reviews"],
      ["POST", "/reviews", { stars: 3 }],
      ["PUT", "/favorite"],
    ] as const) {
      expect((await ben.call(method, `/courts/${court.id}${path}`, body)).status).toBe(404);
    }
    expect((await ben.call("POST", "/courts", fields)).status).toBe(201);
  });

  test("within 50 m is a possible duplicate, and the player may go on", async () => {
    await listCourts(server, { lat: 10, lng: 10 });
    const close = { name: "Next door", lat: 10.00044, lng: 10 };
    expect((await ana.call("POST", "/courts", close)).body).toMatchObject({
      code: "possible_duplicate",
      details: { courts: [{ name: TEST_COURT.name }] },
    });
    expect((await ana.call("POST", "/courts", { ...close, allowDuplicate: true })).status).toBe(
      201,
    );
    expect((await ben.call("POST", "/courts", { ...close, lat: 10.00046 })).status).toBe(201);
  });

  test("a retry gives the first court, and an empty address becomes the town", async () => {
    const body = { name: "Once", lat: 43.66, lng: -70.26, clientId: randomUUID() };
    const [first, second] = await Promise.all([
      ana.post("/courts", body),
      ana.post("/courts", body),
    ]);
    expect(second).toEqual(first);
    expect(first).toMatchObject({ address: "Portland, ME" });
  });

  test("a player may have 50 courts waiting", async () => {
    const keen = await server.player("Keen");
    const submit = (lng: number) => keen.call("POST", "/courts", { ...TEST_COURT, lat: -70, lng });
    for (let lng = 0; lng < 50; lng++) await submit(lng);
    expect((await submit(50)).body).toMatchObject({ code: "too_many_pending_courts" });
  });

  test.each([
    { courtCount: 0 },
    { courtCount: 41 },
    { name: " " },
    { lat: 91 },
    { surface: "ice" },
  ])("refuses %j", async (change) =>
    expect((await ana.call("POST", "/courts", { ...TEST_COURT, ...change })).status).toBe(400),
  );
});

describe("areas", () => {
  test("may cross the antimeridian, written either way", async () => {
    await listCourts(
      server,
      { name: "East", lat: -17, lng: 179.5, indoor: true },
      { name: "West", lat: -17, lng: -179.5 },
      { name: "Far", lat: -17, lng: 0 },
    );
    expect(names(await ana.get("/courts?bbox=179,-18,-179,-16"))).toEqual(["East", "West"]);
    expect(names(await ana.get("/courts?bbox=179,-18,181,-16"))).toEqual(["East", "West"]);
    expect(names(await ana.get("/courts?bbox=179,-18,181,-16&indoor=false"))).toEqual(["West"]);
    expect(names(await ana.get("/courts?bbox=-400,-18,400,-16"))).toEqual(["East", "Far", "West"]);
    expect(total(await ana.get("/courts?bbox=179,-18,-179,-16&limit=1"))).toBe(2);
  });

  test("a crowded one is bounded, counts every approved court, and lists my pending one", async () => {
    const grid = Array.from({ length: 600 }, (_, n) => ({
      lat: 60 + (n % 30) / 10,
      lng: 100 + n / 300,
      indoor: n < 550,
    }));
    await listCourts(server, ...grid);
    await ana.post("/courts", { ...TEST_COURT, name: "Mine", lat: 63.9, lng: 102.9 });
    const area = await ana.get<CourtArea>("/courts?bbox=99,59,103,64");
    expect(area.items).toHaveLength(500);
    expect(names(area)).toContain("Mine");
    expect(total(area)).toBe(600);
    expect(total(await ben.get("/courts?bbox=99,59,103,64&indoor=true"))).toBe(550);
    expect(total(await ben.get("/courts?bbox=-180,-90,180,90&indoor=true"))).toBeGreaterThanOrEqual(
      550,
    );
  });

  test.each(["", "1,2,3", "a,b,c,d", ",,,", "0,10,1,5", "0,-91,1,5", "0,0,Infinity,1"])(
    "refuses the box %j",
    async (bbox) => expect((await ana.call("GET", `/courts?bbox=${bbox}`)).status).toBe(400),
  );
});

describe("reviews and favourites", () => {
  test("a second review edits the first", async () => {
    const [id] = await listCourts(server, {});
    await ben.post(`/courts/${id}/reviews`, { stars: 4 });
    const first = await ana.post<CourtDetail>(`/courts/${id}/reviews`, { stars: 1, text: "Wet" });
    expect(await ana.post(`/courts/${id}/reviews`, { stars: 5, text: "Dry" })).toMatchObject({
      ratingAvg: 4.5,
      ratingCount: 2,
      myReview: { id: first.myReview?.id, text: "Dry" },
    });
    for (const body of [
      { stars: 0 },
      { stars: 6 },
      { stars: 2.5 },
      { stars: 3, text: "x".repeat(1001) },
    ]) {
      expect((await ana.call("POST", `/courts/${id}/reviews`, body)).status).toBe(400);
    }
  });

  test("simultaneous reviews all count, and all can be paged to", async () => {
    const [id] = await listCourts(server, {});
    const players = await server.players(35);
    await Promise.all(
      players.map((player, n) => player.post(`/courts/${id}/reviews`, { stars: 1 + (n % 5) })),
    );
    expect(await ana.get(`/courts/${id}`)).toMatchObject({ ratingAvg: 3, ratingCount: 35 });
    const first = await ana.get<Page<Review>>(`/courts/${id}/reviews`);
    const rest = await ana.get<Page<Review>>(`/courts/${id}/reviews?cursor=${first.cursor}`);
    expect(new Set([...first.items, ...rest.items].map(({ userId }) => userId)).size).toBe(35);
    expect(rest.cursor).toBeNull();
  });

  test("favourites are each player's own, and safe to repeat", async () => {
    const [id] = await listCourts(server, { name: "Loved" });
    await Promise.all([ana.put(`/courts/${id}/favorite`), ana.put(`/courts/${id}/favorite`)]);
    expect(names(await ana.get("/favorites"))).toEqual(["Loved"]);
    expect(await ben.get(`/courts/${id}`)).toMatchObject({ favorite: false });
    await ana.delete(`/courts/${id}/favorite`);
    expect(names(await ana.get("/favorites"))).toEqual([]);
  });

  test("a deleted account's review stays, with no author", async () => {
    const [id] = await listCourts(server, {});
    const leaver = await server.player("Leaver");
    await leaver.post(`/courts/${id}/reviews`, { stars: 2 });
    await leaver.delete("/me");
    expect(await ana.get(`/courts/${id}/reviews`)).toMatchObject({
      items: [{ userId: null, displayName: "Deleted player", stars: 2 }],
    });
    expect(await ana.get(`/courts/${id}`)).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
  });
});
