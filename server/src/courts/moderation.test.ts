import { readFileSync } from "node:fs";
import type { Court, CourtArea } from "@paddlerack/core/courts/court";
import type { CourtDetail } from "@paddlerack/core/courts/review";
import Sqlite from "better-sqlite3";
import pg from "pg";
import { expect, test } from "vitest";
import { sqliteFile } from "../platform/database/open";
import { listCourts, TEST_COURT } from "../testing/courts";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite();
const [ana, ben] = [await server.player("Ana"), await server.player("Ben")];
const manual = readFileSync(
  new URL("../../../docs/operators/moderation.md", import.meta.url),
  "utf8",
);

/** On a connection of its own, as a console would. */
async function type(statement: string): Promise<unknown[]> {
  const { settings } = server.context;
  if (settings.DATABASE_URL) {
    const client = new pg.Client(settings.DATABASE_URL);
    await client.connect();
    return (await client.query(statement).finally(() => client.end())).rows;
  }
  const file = new Sqlite(sqliteFile(settings));
  try {
    const prepared = file.prepare(statement);
    return prepared.reader ? prepared.all() : [prepared.run()];
  } finally {
    file.close();
  }
}

/** Runs the manual's own statement under that heading. */
function follow(heading: string, id = ""): Promise<unknown[]> {
  const [, statement = ""] =
    /```sql\n(.*?)\n```/s.exec(manual.split(`## ${heading}`)[1] ?? "") ?? [];
  return type(statement.replace(/COURT_ID|REVIEW_ID/, id));
}

test("approving, correcting and rejecting a court reach the map and its counts", async () => {
  await listCourts(server, { lat: 44.1 }, { lat: 44.2 });
  const counted = async () => {
    const { clusters } = await ben.get<CourtArea>("/courts?bbox=-130,40,-110,50&limit=1");
    return clusters.reduce((sum, { count }) => sum + count, 0);
  };
  const { id } = await ana.post<Court>("/courts", TEST_COURT);
  expect(await follow("List courts awaiting approval")).toMatchObject([{ id }]);
  expect(await counted()).toBe(2);

  await follow("Approve a court", id);
  await follow("Correct a court", id);
  expect(await ben.get(`/courts/${id}`)).toMatchObject({
    status: "approved",
    indoor: true,
    submittedBy: null,
  });
  expect(await counted()).toBe(3);

  await follow("Reject a court", id);
  expect((await ben.call("GET", `/courts/${id}`)).status).toBe(404);
  expect(await counted()).toBe(2);
  await expect(type("update courts set status = 'aproved'")).rejects.toThrow(/check/i);
});

test("a hidden review leaves the average, and editing doesn't bring it back", async () => {
  const [id] = await listCourts(server, { lat: 0 });
  await ben.post(`/courts/${id}/reviews`, { stars: 5 });
  const { myReview } = await ana.post<CourtDetail>(`/courts/${id}/reviews`, { stars: 1 });
  expect(await follow("List recent reviews")).toHaveLength(2);

  await follow("Hide a review", myReview?.id);
  await follow("Hide a review", myReview?.id);
  expect(await ana.post(`/courts/${id}/reviews`, { stars: 2 })).toMatchObject({
    ratingAvg: 5,
    ratingCount: 1,
    myReview: { hidden: true },
  });
  expect(await ben.get(`/courts/${id}/reviews`)).toMatchObject({ items: [{ stars: 5 }] });

  await follow("Restore a review", myReview?.id);
  expect(await ben.get(`/courts/${id}`)).toMatchObject({ ratingAvg: 3.5, ratingCount: 2 });
});
