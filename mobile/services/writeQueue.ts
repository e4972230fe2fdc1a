import { newClientId } from "@/lib/clientId";
import { isTemporary, isUnreachable, type Failure, type FailureCode } from "@/lib/failure";
import { toast } from "@/lib/toast";
import { invalidateTags } from "@/slices/api";
import { writeQueued, writeRefused, writeRemoved, type Write } from "@/slices/queuedWrites";
import { store } from "@/store";
import { sendRequest } from "@/store/baseQuery";
import { online } from "./connectivity";

export type WriteOutcome<Result> =
  | { status: "saved"; data: Result }
  | { status: "queued" }
  | { status: "refused"; failure: Failure };

interface SubmitOptions {
  /** Refusals that the caller deals with itself, so that no toast shows. */
  quiet?: true | readonly FailureCode[];
  /** The id of the refused write that this one mends. */
  replaces?: string;
}

const REPLAY_RETRY_MS = 10_000;
/** In characters: two photos, or hundreds of forms. Android can't read back a value over 2 MB. */
const QUEUE_LIMIT = 1_600_000;
const QUEUE_FULL: Failure = {
  code: "too_large",
  message: "Too much is waiting to sync. Try this again once you're back online.",
};

let replaying = false;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

const nextWaiting = (): (Write & { id: string }) | undefined =>
  store.getState().queuedWrites.writes.find((write) => !write.failure);

async function send(write: Write): Promise<{ data?: unknown; error?: Failure }> {
  const { method, url, body, tags = [] } = write;
  const result = await sendRequest({ method, url, body }, store);
  if (!result.error) store.dispatch(invalidateTags(tags));
  return result;
}

/** Sends a write now if it can, and otherwise keeps it to send later, after those before it. */
export async function submitWrite<Result = unknown>(
  write: Write,
  { quiet = [], replaces }: SubmitOptions = {},
): Promise<WriteOutcome<Result>> {
  const forgetMended = (): void => void (replaces && store.dispatch(writeRemoved(replaces)));
  const refuse = (failure: Failure): WriteOutcome<Result> => {
    if (quiet !== true && !quiet.includes(failure.code)) toast.error(failure.message);
    return { status: "refused", failure };
  };

  if (online.get() && !nextWaiting()) {
    const { token } = store.getState().session;
    const { data, error } = await send(write);
    if (!error) {
      forgetMended();
      return { status: "saved", data: data as Result };
    }
    // Queued after a sign-out, it would be sent as whoever signs in next.
    if (!isUnreachable(error) || token !== store.getState().session.token) return refuse(error);
  }
  const others = store.getState().queuedWrites.writes.filter(({ id }) => id !== replaces);
  if (JSON.stringify([...others, write]).length > QUEUE_LIMIT) return refuse(QUEUE_FULL);

  forgetMended();
  store.dispatch(writeQueued({ ...write, id: newClientId(), queuedAt: new Date().toISOString() }));
  toast.info("Saved on this device", { detail: "It will sync when you're back online." });
  void replayWrites();
  return { status: "queued" };
}

/** Sends what is waiting, one at a time and oldest first. */
export async function replayWrites(): Promise<void> {
  if (replaying) return;
  replaying = true;
  clearTimeout(retryTimer);
  try {
    for (let write = nextWaiting(); write && online.get(); write = nextWaiting()) {
      const { error } = await send(write);
      // A deletion whose first answer was lost finds nothing left to delete.
      if (!error || (write.method === "DELETE" && error.code === "not_found")) {
        store.dispatch(writeRemoved(write.id));
      } else if (isTemporary(error) && error.code !== "server_error") {
        retryTimer = setTimeout(() => void replayWrites(), REPLAY_RETRY_MS);
        return;
      } else {
        store.dispatch(writeRefused({ id: write.id, failure: error }));
      }
    }
  } finally {
    replaying = false;
  }
}
