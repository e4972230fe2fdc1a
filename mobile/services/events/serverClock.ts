import { observable } from "@/lib/observable";

/** How far the server's clock is ahead of this phone's. Sign-ups and starts go by the server's. */
export const clockOffset = observable(0);

export function serverNow(): number {
  return Date.now() + clockOffset.get();
}

export function noteServerTime(instant: string): void {
  clockOffset.set(Date.parse(instant) - Date.now());
}
