import { setImmediate as nextTurn } from "node:timers/promises";

const MAX_BATCH = 250;
const MAX_GATHER_MS = 20;

interface Waiter<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Waits for a turn of the event loop that brings nothing new. SQLite never yields, and Node accepts
 * one connection a turn, so without this a crowd that has just connected would go one at a time.
 */
async function gather(queue: unknown[]): Promise<void> {
  const deadline = performance.now() + MAX_GATHER_MS;
  let seen = 0;
  await nextTurn();
  while (queue.length > seen && queue.length < MAX_BATCH && performance.now() < deadline) {
    seen = queue.length;
    await nextTurn();
  }
}

/**
 * Group commit. When its key is idle, an item runs as soon as no more are arriving; items that
 * arrive while it is busy run together next, in order. `run` gives one outcome for each item,
 * where an Error refuses that item alone.
 */
export function createBatcher<Item, Result>(
  run: (key: string, items: Item[]) => Promise<(Result | Error)[]>,
): (key: string, item: Item) => Promise<Result> {
  const queues = new Map<string, Waiter<Item, Result>[]>();

  async function drain(key: string, queue: Waiter<Item, Result>[]): Promise<void> {
    while (queue.length > 0) {
      await gather(queue);
      const batch = queue.splice(0, MAX_BATCH);
      try {
        const items = batch.map((waiter) => waiter.item);
        (await run(key, items)).forEach((outcome, index) => {
          if (outcome instanceof Error) batch[index]?.reject(outcome);
          else batch[index]?.resolve(outcome);
        });
      } catch (error) {
        for (const waiter of batch) waiter.reject(error);
      }
    }
    queues.delete(key);
  }

  return (key, item) =>
    new Promise((resolve, reject) => {
      const busy = queues.get(key);
      if (busy) return void busy.push({ item, resolve, reject });
      const queue = [{ item, resolve, reject }];
      queues.set(key, queue);
      void drain(key, queue);
    });
}
