export interface Clock {
  /** Milliseconds since the epoch, which is also how times are stored. */
  now(): number;
}

export const systemClock: Clock = { now: Date.now };

export function toInstant(milliseconds: number): string {
  return new Date(milliseconds).toISOString();
}
