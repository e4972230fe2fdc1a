import { formatDupr, fromThousandths } from "@paddlerack/core/accounts/dupr";
import { closure, opensAt, type Candidate, type Terms } from "@paddlerack/core/events/eligibility";
import type { RefusalCode } from "@paddlerack/core/refusals";
import { toInstant } from "../platform/clock";
import { Refusal } from "../platform/refusal";

export function refuseIf(code: RefusalCode | null | undefined): void {
  if (code) throw new Refusal(code);
}

export function requireOpen(terms: Terms, now: number): void {
  refuseIf(closure(terms, now));
}

export function opensAtInstant(terms: Terms): string | null {
  const opening = opensAt(terms);
  return opening === null ? null : toInstant(opening);
}

function describeRange(min: number | null, max: number | null): string {
  if (max === null) return `${formatDupr(min)} or higher`;
  if (min === null) return `${formatDupr(max)} or lower`;
  return `${formatDupr(min)} to ${formatDupr(max)}`;
}

/** A refusal to join, with the facts behind it. */
export function explainBlock(code: RefusalCode, terms: Terms, candidate: Candidate): Refusal {
  if (code === "signups_not_open") {
    return new Refusal(code, undefined, { opensAt: opensAtInstant(terms) });
  }
  const duprMin = fromThousandths(terms.duprMinThousandths);
  const duprMax = fromThousandths(terms.duprMaxThousandths);
  const dupr = fromThousandths(candidate.duprThousandths);
  if (code === "dupr_missing") return new Refusal(code, undefined, { duprMin, duprMax, dupr });
  if (code !== "dupr_out_of_range") return new Refusal(code);
  const range = describeRange(duprMin, duprMax);
  const message = `This game needs a DUPR of ${range}. Yours is ${formatDupr(dupr)}.`;
  return new Refusal(code, message, { duprMin, duprMax, dupr });
}
