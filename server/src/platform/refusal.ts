import { REFUSALS, type RefusalBody, type RefusalCode } from "@paddlerack/core/refusals";
import type { Logger } from "pino";
import { isOutage } from "./database/errors";

/** Thrown to turn a request down, over HTTP or the socket. It rolls the transaction back. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string = REFUSALS[code][1],
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }

  get status(): number {
    return REFUSALS[this.code][0];
  }

  get body(): RefusalBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

/** For `executeTakeFirstOrThrow(notFound)`. What a user may not see is refused the same way. */
export function notFound(): Refusal {
  return new Refusal("not_found");
}

/** Takes a message for each field that is wrong. */
export function invalidInput(fields: Record<string, string>): Refusal {
  const problems = Object.entries(fields).slice(0, 10);
  const summary = problems.map(([field, problem]) => (field ? `${field}: ${problem}` : problem));
  return new Refusal("invalid_input", summary.join("; "), Object.fromEntries(problems));
}

export function asRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  log.error({ err: error }, "request failed");
  return new Refusal(isOutage(error) ? "unavailable" : "server_error");
}
