import fc from "fast-check";
import { expect, test } from "vitest";
import { parsePoint } from "./coordinates";
import { boundsAround, distanceMeters, isInside } from "./distance";

test("the box round a point holds everything in reach, at the poles and the antimeridian too", () => {
  const degrees = (most: number) =>
    fc.integer({ min: -most * 100, max: most * 100 }).map((n) => n / 100);
  const point = fc.record({ lat: degrees(90), lng: degrees(180) });
  fc.assert(
    fc.property(point, point, (center, other) =>
      isInside(boundsAround(center, distanceMeters(center, other) * 1.001 + 1), other),
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  "44.05, -121.3",
  " 44.05,-121.3 ",
  "44,05 -121,3",
  "44,05; -121,3",
  "(44.05, −121.3)",
  "44.05° N, 121.3° W",
])("reads the position %s", (text) =>
  expect(parsePoint(text)).toEqual({ lat: 44.05, lng: -121.3 }),
);

test.each(["", "44.05", "-121.3, 44.05", "Bend, OR", "1, 2, 3"])("%j is no position", (text) =>
  expect(parsePoint(text)).toBeUndefined(),
);
