import { expect, it } from "vitest";
import { asPlayer, Lineup } from "./lineup";
import { MAX_WAITLIST } from "./rsvp";

function lineupOf(limit: number, ...userIds: string[]) {
  const lineup = new Lineup(limit, []);
  for (const userId of userIds) lineup.join(asPlayer(userId));
  return new Lineup(limit, lineup.entries);
}

const promoted = (lineup: Lineup) =>
  lineup.moves.filter((move) => move.action === "promoted").map((move) => move.person.entryId);

it("promotes nobody who is being dismissed at the same time", () => {
  const lineup = lineupOf(2, "a", "b", "c", "d");
  lineup.dismiss(["a", "c"]);
  expect(promoted(lineup)).toEqual(["d"]);
});

it("doesn't promote a guest into the spot that their player leaves", () => {
  const lineup = lineupOf(2, "a", "b");
  lineup.join({ entryId: "guest", userId: null, guestName: "Gus", guestOf: "a" });
  lineup.join(asPlayer("c"));
  lineup.decline("a");
  expect(promoted(lineup)).toEqual(["c"]);
});

it("refuses a place on a full waitlist, and changes nothing", () => {
  const lineup = lineupOf(2, ...Array.from({ length: 2 + MAX_WAITLIST }, (_, n) => `p${n}`));
  expect(lineup.join(asPlayer("late"))).toBe("waitlist_full");
  expect(lineup.find("late")).toBeUndefined();
  expect(lineup.moves).toEqual([]);
});
