import { MINUTE } from "../durations";
import type { RefusalCode } from "../refusals";
import type { JoinBlock } from "./event";
import { isPlaying, type Lineup } from "./lineup";

/** The parts of a game that decide who may join it, and when. */
export interface Terms {
  status: "scheduled" | "cancelled";
  startAt: number;
  opensBeforeMin: number | null;
  duprMinThousandths: number | null;
  duprMaxThousandths: number | null;
  guestsPerPlayer: number;
}

export interface Candidate {
  userId: string;
  duprThousandths: number | null;
  isHost: boolean;
}

export function opensAt(terms: Pick<Terms, "startAt" | "opensBeforeMin">): number | null {
  return terms.opensBeforeMin === null ? null : terms.startAt - terms.opensBeforeMin * MINUTE;
}

export function signupsAreOpen(terms: Terms, now: number): boolean {
  return (opensAt(terms) ?? now) <= now;
}

/** Why nothing about a game can change any more. */
export function closure(terms: Terms, now: number): "event_cancelled" | "event_past" | null {
  if (terms.status === "cancelled") return "event_cancelled";
  return terms.startAt <= now ? "event_past" : null;
}

function hasDuprRange(terms: Terms): boolean {
  return terms.duprMinThousandths !== null || terms.duprMaxThousandths !== null;
}

/** Hosts don't wait for sign-ups to open, but the DUPR range holds for them too. */
export function joinBlock(terms: Terms, candidate: Candidate, now: number): JoinBlock | null {
  const closed = closure(terms, now);
  if (closed) return closed;
  if (!candidate.isHost && !signupsAreOpen(terms, now)) return "signups_not_open";
  if (!hasDuprRange(terms)) return null;
  const rating = candidate.duprThousandths;
  if (rating === null) return "dupr_missing";
  const tooLow = rating < (terms.duprMinThousandths ?? rating);
  const tooHigh = rating > (terms.duprMaxThousandths ?? rating);
  return tooLow || tooHigh ? "dupr_out_of_range" : null;
}

/** Why a player can't bring one more guest. */
export function guestBlock(
  terms: Terms,
  { userId, isHost }: Candidate,
  lineup: Lineup,
  now: number,
): RefusalCode | null {
  const closed = closure(terms, now);
  if (closed) return closed;
  if (terms.guestsPerPlayer === 0 || (hasDuprRange(terms) && !isHost)) return "guests_not_allowed";
  if (!isHost && !signupsAreOpen(terms, now)) return "signups_not_open";
  if (!isPlaying(lineup.find(userId))) return "guest_needs_player";
  return lineup.guestsOf(userId).length < terms.guestsPerPlayer ? null : "guest_limit";
}
