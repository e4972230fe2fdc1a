import { SECOND } from "@paddlerack/core/durations";
import { RateLimiterMemory } from "rate-limiter-flexible";
import type { Clock } from "./clock";
import type { Database } from "./database/tables";
import { Refusal } from "./refusal";
import { digest } from "./secrets";

export interface Limit {
  name: string;
  count: number;
  perMs: number;
}

export class Limits {
  private readonly local = new Map<Limit, RateLimiterMemory>();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly scale: number,
  ) {}

  /** Against floods: counted in this process, at no cost to the database. */
  async spend(limit: Limit, who: string): Promise<void> {
    const limiter =
      this.local.get(limit) ??
      new RateLimiterMemory({ points: this.allowance(limit), duration: limit.perMs / SECOND });
    this.local.set(limit, limiter);
    await limiter.consume(who).catch(() => {
      throw new Refusal("rate_limited");
    });
  }

  /**
   * Against guessing: counted in the database, across processes and restarts. Call it outside a
   * transaction, before the guess is checked, and `refund` a right guess.
   */
  async spendShared(limit: Limit, who: string): Promise<void> {
    const now = this.clock.now();
    const resetsAt = now + limit.perMs;
    const { used } = await this.db
      .insertInto("rateWindows")
      .values({ key: windowKey(limit, who), used: 1, resetsAt })
      .onConflict((conflict) =>
        conflict.column("key").doUpdateSet((eb) => {
          const running = eb.case().when("rateWindows.resetsAt", ">", now);
          return {
            used: running
              .then(eb("rateWindows.used", "+", 1))
              .else(1)
              .end(),
            resetsAt: running
              .then(eb.ref("rateWindows.resetsAt"))
              .else(eb.ref("excluded.resetsAt"))
              .end(),
          };
        }),
      )
      .returning("used")
      .executeTakeFirstOrThrow();
    if (used > this.allowance(limit)) throw new Refusal("rate_limited");
  }

  async refund(limit: Limit, who: string): Promise<void> {
    await this.db
      .updateTable("rateWindows")
      .set((eb) => ({ used: eb("used", "-", 1) }))
      .where("key", "=", windowKey(limit, who))
      .where("used", ">", 0)
      .execute();
  }

  private allowance(limit: Limit): number {
    return Math.ceil(limit.count * this.scale);
  }
}

// Hashed, because `who` is often an email or an IP address.
function windowKey(limit: Limit, who: string): string {
  return digest(`${limit.name}:${who}`);
}
