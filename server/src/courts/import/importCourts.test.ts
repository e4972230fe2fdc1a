import { readFileSync } from "node:fs";
import { beforeEach, expect, test } from "vitest";
import { listCourts } from "../../testing/courts";
import { serverForSuite } from "../../testing/serverForSuite";
import { describeReport } from "./describeReport";
import { importCourts } from "./importCourts";

const server = await serverForSuite();
const { db } = server.context;
const fixture = (name: string) =>
  readFileSync(new URL(`fixtures/${name}`, import.meta.url), "utf8");
const [OSM, CLUB] = [fixture("osm.csv"), fixture("club.csv")];
const run = (text: string) => importCourts(server.context, text);
const stored = () => db.selectFrom("courts").selectAll().orderBy("lat").execute();

beforeEach(async () => void (await db.deleteFrom("courts").execute()));

const [headings = [], ...rows] = OSM.trim()
  .split("\n")
  .map((line) => line.split(","));
const elements = rows.map(([type, id, lat, lon, ...values]) => ({
  type,
  id: Number(id),
  center: { lat: Number(lat), lon: Number(lon) },
  tags: Object.fromEntries(values.flatMap((value, n) => (value ? [[headings[n + 4], value]] : []))),
}));
const features = elements.map(({ type, id, center: { lat, lon }, tags }) => ({
  id: `${type}/${id}`,
  properties: tags,
  geometry: {
    type: "Polygon",
    coordinates: [
      [
        [lon - 1e-5, lat - 1e-5],
        [lon + 1e-5, lat + 1e-5],
      ],
    ],
  },
}));
const resaved = OSM.replaceAll("tennis;pickleball", '"tennis;pickleball"')
  .replaceAll(",", ";")
  .replaceAll(".", ",");

test.each([
  ["CSV", OSM],
  ["CSV from a spreadsheet", `Our courts;;\n\n${resaved};;;\n`.replaceAll("\n", "\r\n")],
  [
    "Overpass's own CSV",
    OSM.replace("osm_type,osm_id,lat,lon", "@type,@id,@lat,@lon").replaceAll(",", "\t"),
  ],
  ["Overpass JSON", JSON.stringify({ elements })],
  ["GeoJSON", JSON.stringify({ type: "FeatureCollection", features })],
])("%s becomes public pickleball venues, once", async (_format, text) => {
  const { skipped } = await run(text);
  expect(skipped.map(({ reason }) => reason)).toEqual(["private access", "not pickleball"]);
  expect(await run(text)).toMatchObject({ added: [], updated: [], unchanged: 3 });
  expect(await stored()).toMatchObject([
    {
      name: "Bend pickleball courts",
      address: "Bend, OR",
      courtCount: 4,
      surface: "asphalt",
      osmId: "way/101",
    },
    { name: "Juniper Racquet Centre", courtCount: 2, source: "osm", status: "approved" },
    { name: "Redmond pickleball courts", courtCount: 3 },
  ]);
});

test("a club's sheet keeps its names, counts and settings", async () => {
  await run(CLUB);
  expect(await run(CLUB)).toMatchObject({ added: [], unchanged: 3 });
  expect(await stored()).toMatchObject([
    {
      name: "Café Dink, the Annex",
      address: "22 Sample Street, Bend",
      courtCount: 3,
      indoor: true,
      surface: "sport-court",
    },
    { name: "Larkspur Green", courtCount: 6, indoor: false, source: "user" },
    { name: "O'Paddle Park", address: "Redmond, OR", courtCount: 12 },
  ]);
});

test("bad rows are reported by line, and the rest go in", async () => {
  const lines = [
    "NAME,LAT,LNG,COURTS",
    '"Two\nlines",44,-121,2',
    "",
    "Swapped,-121,44,2",
    "Many,45,-121,lots",
    "Oak, Elm,46,-121,2",
    "Fine,47,-121,",
    "Fine,47,-121,",
  ];
  const report = describeReport(await run(lines.join("\n")));
  expect(report).toContain('line 5: "-121" is not a latitude');
  expect(report).toContain('line 6: court count "lots"');
  expect(report).toContain("line 7: more cells than headings");
  expect(await stored()).toMatchObject([{ name: "Two lines" }, { name: "Fine", courtCount: 1 }]);
});

test("a later file updates what it changed, and leaves a moderator's work", async () => {
  await run(CLUB);
  await db.updateTable("courts").set({ address: "Corrected", status: "rejected" }).execute();
  const report = await run(CLUB.replace(",6,", ",8,").replace("O'Paddle Park", "Paddle Park"));
  expect(report).toMatchObject({ added: [], unchanged: 1 });
  expect((await stored()).slice(1)).toMatchObject([
    { courtCount: 8, address: "Corrected", status: "rejected" },
    { name: "Paddle Park", searchName: "paddle park" },
  ]);
});

test("a court that a player listed is not added again", async () => {
  await listCourts(server, { lat: 44.2701, lng: -121.17 });
  expect((await run(OSM)).added).toHaveLength(2);
});

test.each([
  ["name,address\nOak,1 Example Way", /latitude and longitude/],
  ['name,lat,lng\nFine,44,-121\n"Oak,45,-121\nElm,46,-121', /line 3 is never closed/],
  ['{"elements":[],"remark":"runtime error: timed out"}', /did not finish/],
  ['{"courts":1}', /neither Overpass/],
])("stops at %j and says why", async (text, message) => {
  await expect(run(text)).rejects.toThrow(message);
  expect(await stored()).toEqual([]);
});
