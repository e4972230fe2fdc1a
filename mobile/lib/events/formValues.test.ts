import { testGame } from "@/testing/games";
import { checkValues, editOf, repeatValues, startOf, valuesOf } from "./formValues";

const now = Date.parse("2027-11-02T12:00:00Z");
const game = testGame({ startAt: "2027-11-08T19:10:30.000Z", timeZone: "America/New_York" });

test("a repeat keeps its weekday and hour across a clock change", () => {
  const earlier = testGame({ startAt: "2027-10-04T18:10:00.000Z", timeZone: "America/New_York" });
  expect(startOf(repeatValues(earlier, "me", now))).toBe("2027-11-08T19:10:00.000Z");
});

test("an edit sends only what the host changed, cleaned up", () => {
  const edited = checkValues({ ...valuesOf(game), duprMin: " 3,5 " }, now).game!;
  expect(editOf(game, edited)).toEqual({ duprMin: 3.5 });
});

test.each([
  [{ title: "  " }, "title"],
  [{ time: "" }, "day"],
  [{ day: "2027-11-01" }, "day"],
  [{ locationText: "" }, "locationText"],
  [{ duprMin: "4", duprMax: "3" }, "duprMax"],
  [{ duprMin: "9" }, "duprMin"],
  [{ visibility: "groups" }, "groupIds"],
  [{ rule: "weekly", untilDate: "2027-11-07" }, "untilDate"],
] as const)("%j is refused beside %s", (typed, field) => {
  const { game: parsed, problems } = checkValues({ ...valuesOf(game), ...typed }, now);
  expect(parsed).toBeUndefined();
  expect(Object.keys(problems)).toEqual([field]);
});
