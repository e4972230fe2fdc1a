import type { RefusalCode } from "@paddlerack/core/refusals";

export type FailureCode = RefusalCode | "offline" | "timeout";

/** Why a call failed, over HTTP or the socket. `message` is fit to show. */
export interface Failure {
  code: FailureCode;
  message: string;
  details?: Record<string, unknown>;
}

export const REQUEST_TIMEOUT_MS = 15_000;

export const OFFLINE: Failure = {
  code: "offline",
  message: "Can't reach the server. Check your connection and try again.",
};
export const TIMEOUT: Failure = { code: "timeout", message: "The server took too long to answer." };
const UNEXPECTED: Failure = { code: "server_error", message: "Something went wrong. Try again." };

/** Narrows a hook's `error`, or whatever `unwrap()` threw. */
export function failureOf(error: unknown): Failure {
  const isFailure =
    typeof error === "object" && error !== null && "code" in error && "message" in error;
  return isFailure ? (error as Failure) : UNEXPECTED;
}

export function isUnreachable({ code }: Failure): boolean {
  return code === "offline" || code === "timeout";
}

/** The same call may well succeed later. */
export function isTemporary(failure: Failure): boolean {
  return (
    isUnreachable(failure) || ["rate_limited", "unavailable", "server_error"].includes(failure.code)
  );
}

/** The thing was removed, or is no longer this user's to see: a saved copy must not stand in. */
export function isGone({ code }: Failure): boolean {
  return code === "not_found" || code === "forbidden";
}
