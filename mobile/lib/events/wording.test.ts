import { courtsLine } from "./wording";

test.each([
  [0, 12, null],
  [1, 2, null],
  [3, 12, "3 going: 1 more fills a court"],
  [8, 12, "8 going: 2 full courts"],
  [10, 12, "10 going: 2 more fills a third court"],
  [10, 10, "10 going: 2 courts, with 2 rotating in"],
])("%i going of %i reads in courts", (going, playerLimit, line) => {
  expect(courtsLine({ going, playerLimit, waitlist: 0 })).toBe(line);
});
