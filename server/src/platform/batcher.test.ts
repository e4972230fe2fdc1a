import { expect, test } from "vitest";
import { createBatcher } from "./batcher";

test("items that arrive together share a run, in order, for each key", async () => {
  const runs = [];
  const submit = createBatcher(async (key, items) => {
    runs.push([key, items]);
    return items.map((item) => item * 2);
  });

  expect(await Promise.all([submit("a", 1), submit("b", 2), submit("a", 3)])).toEqual([2, 4, 6]);
  expect(runs).toEqual([
    ["a", [1, 3]],
    ["b", [2]],
  ]);
});

test("an item's error refuses it alone, and a failed run doesn't stop the next", async () => {
  const submit = createBatcher(async (_key, items) => {
    if (items.includes("crash")) throw new Error("whole run");
    return items.map((item) => (item === "bad" ? new Error("one item") : item));
  });

  const [bad, good] = await Promise.allSettled([submit("a", "bad"), submit("a", "good")]);
  expect([bad.reason.message, good.value]).toEqual(["one item", "good"]);
  await expect(submit("a", "crash")).rejects.toThrow("whole run");
  expect(await submit("a", "after")).toBe("after");
});
