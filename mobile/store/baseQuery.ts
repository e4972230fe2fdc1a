import type { Dispatch } from "@reduxjs/toolkit";
import {
  fetchBaseQuery,
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from "@reduxjs/toolkit/query";
import {
  failureOf,
  isUnreachable,
  OFFLINE,
  REQUEST_TIMEOUT_MS,
  TIMEOUT,
  type Failure,
  type FailureCode,
} from "@/lib/failure";
import { confirm } from "@/lib/prompts";
import { serverUrl } from "@/lib/serverUrl";
import { toast } from "@/lib/toast";
import { reportContact } from "@/services/connectivity";
import { signedOut, type SessionState } from "@/slices/session";

interface EndpointOptions {
  /** Failures of this mutation that its caller deals with itself, so that no toast shows. */
  quiet?: true | readonly FailureCode[];
}

interface Caller {
  getState: () => unknown;
  dispatch: Dispatch;
  signal?: AbortSignal;
}

type Result = { data: unknown; error?: undefined } | { error: Failure; data?: undefined };

const tokenOf = ({ getState }: Pick<Caller, "getState">): string | null =>
  (getState() as { session: SessionState }).session.token;

const fetchJson = fetchBaseQuery({
  baseUrl: serverUrl("/api"),
  timeout: REQUEST_TIMEOUT_MS,
  prepareHeaders(headers, caller) {
    const token = tokenOf(caller);
    if (token) headers.set("authorization", `Bearer ${token}`);
  },
});

function toFailure(error: FetchBaseQueryError): Failure {
  // What isn't JSON came from a proxy or a Wi-Fi login page, not from our server.
  if (typeof error.status !== "number") return OFFLINE;
  if (error.data === null) return OFFLINE;
  const failure = failureOf(error.data);
  // The server's summary names fields as the API spells them, which means nothing to a player.
  const problems = failure.code === "invalid_input" ? Object.values(failure.details ?? {}) : [];
  return problems.length > 0 ? { ...failure, message: problems.join(". ") } : failure;
}

/** One call to the API. Only the server's own refusal of the current token signs out. */
export async function sendRequest(args: string | FetchArgs, caller: Caller): Promise<Result> {
  const token = tokenOf(caller);
  const { getState, dispatch, signal = new AbortController().signal } = caller;
  const { data, error, meta } = await fetchJson(
    args,
    { getState, dispatch, signal } as BaseQueryApi,
    {},
  );
  // React Native's fetch reports a timeout as a plain abort.
  const timedOut = meta?.request.signal.aborted && !signal.aborted;
  const failure = error && (timedOut ? TIMEOUT : toFailure(error));
  if (!signal.aborted) reportContact(!failure || !isUnreachable(failure));
  if (failure?.code === "signed_out" && token && token === tokenOf(caller)) dispatch(signedOut());
  return failure ? { error: failure } : { data };
}

/** A failed query shows in its screen; a failed mutation is reported from here. */
export const baseQuery: BaseQueryFn<string | FetchArgs, unknown, Failure, EndpointOptions> = async (
  args,
  caller,
  options,
) => {
  const result = await sendRequest(args, caller);
  const quiet = options?.quiet ?? [];
  if (!result.error || caller.type === "query") return result;
  if (quiet === true || quiet.includes(result.error.code)) return result;

  if (result.error.code !== "timeout") {
    toast.error(result.error.message);
    return result;
  }
  const retry = await confirm({
    title: "No answer yet",
    message: result.error.message,
    confirmLabel: "Retry",
  });
  return retry ? baseQuery(args, caller, options) : result;
};
