import fc from "fast-check";
import { expect, test } from "vitest";
import { gameProblem, matchProblem } from "./scores";
import { rankTeams } from "./standings";

const scoring = { winPts: 2, lossPts: 0 };
const teams = [..."DCBA"].map((name) => ({ id: name, name }));
const win = (teamAId: string, teamBId: string, b = 9) => ({
  teamAId,
  teamBId,
  games: [{ a: 11, b }],
});
const order = (results: ReturnType<typeof win>[]) =>
  rankTeams(teams, results, scoring)
    .map(({ name }) => name)
    .join("");
const score = (text: string) => {
  const [a, b] = text.split("-").map(Number) as [number, number];
  return { a, b };
};
const shuffled = <Item>(items: Item[]) => fc.shuffledSubarray(items, { minLength: items.length });

test.each("11-0 9-11 12-10 14-12 15-14 15-3 99-0".split(" "))("%s stands", (text) => {
  expect(gameProblem(score(text))).toBeUndefined();
});

test.each("11-10 10-8 12-9 14-13 15-15 100-3 11-2.5".split(" "))("%s is refused", (text) => {
  expect(gameProblem(score(text))).toBeDefined();
});

test("a match names its wrong, surplus or missing game", () => {
  const faultIn = (text: string) => matchProblem(3, text.split(" ").map(score))?.game;
  expect(faultIn("11-7 9-11 11-5")).toBeUndefined();
  expect(faultIn("11-7 11-10")).toBe(1);
  expect(faultIn("11-7 11-5 11-5")).toBe(2);
  expect(faultIn("11-7 5-11")).toBe(2);
});

test("point difference comes before head-to-head, and that before name", () => {
  expect(order([win("B", "A"), win("A", "C", 0)])).toBe("ABDC");
  expect(order([win("B", "A"), win("A", "C"), win("D", "B")])).toBe("DBAC");
});

test("a circular tie falls to name order, whatever the order of entry", () => {
  const circle = shuffled([win("A", "B"), win("B", "C"), win("C", "A")]);
  fc.assert(
    fc.property(circle, (results) => order(results) === "ABCD"),
    { seed: 1 },
  );
});

test("standings don't depend on the order in which teams and matches were entered", () => {
  const result = fc
    .tuple(shuffled([..."ABCD"]), fc.integer({ min: 8, max: 9 }))
    .map(([[a, b], lost]) => win(a!, b!, lost));
  const seasons = fc
    .array(result, { maxLength: 12 })
    .chain((results) => fc.tuple(fc.constant(results), shuffled(results), shuffled(teams)));
  fc.assert(
    fc.property(seasons, ([results, reordered, entrants]) => {
      expect(rankTeams(entrants, reordered, scoring)).toEqual(rankTeams(teams, results, scoring));
    }),
    { seed: 1, numRuns: 500 },
  );
});
