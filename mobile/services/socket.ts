import type { RefusalBody } from "@paddlerack/core/refusals";
import type { Acknowledgement, ClientEvents, ServerEvents } from "@paddlerack/core/socket";
import { io } from "socket.io-client";
import { SERVER_URL } from "@/constants/config";
import { OFFLINE, REQUEST_TIMEOUT_MS, TIMEOUT, type Failure } from "@/lib/failure";
import { observable } from "@/lib/observable";
import { reportContact } from "./connectivity";

export type SocketStatus = "closed" | "connecting" | "connected";
export type Reply<Event extends keyof ClientEvents> =
  ({ ok: true } & ClientEvents[Event]["result"]) | ({ ok: false } & Failure);

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 10_000;

export const socketStatus = observable<SocketStatus>("closed");

const socket = io(SERVER_URL, {
  autoConnect: false,
  transports: ["websocket"],
  reconnectionDelay: FIRST_RETRY_MS,
  reconnectionDelayMax: LONGEST_RETRY_MS,
});

let onTokenRefused: (() => void) | undefined;
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let refusals = 0;

/** socket.io retries a lost connection by itself, but not one that the server ended or refused. */
function retryIfAbandoned(): void {
  if (socket.active) return;
  const delay = Math.min(FIRST_RETRY_MS * 2 ** refusals++, LONGEST_RETRY_MS);
  clearTimeout(retryTimer);
  retryTimer = setTimeout(() => socket.connect(), delay * (0.5 + Math.random()));
}

socket.on("connect", () => {
  refusals = 0;
  reportContact(true);
  socketStatus.set("connected");
});

socket.on("disconnect", (reason) => {
  if (reason === "io client disconnect") return;
  socketStatus.set("connecting");
  reportContact(false);
  retryIfAbandoned();
});

socket.on("connect_error", (error: Error & { data?: RefusalBody }) => {
  if (error.data?.code === "signed_out") onTokenRefused?.();
  else retryIfAbandoned();
});

export function openSocket(token: string, onRefused: () => void): void {
  socket.auth = { token };
  onTokenRefused = onRefused;
  dial();
}

export function closeSocket(): void {
  clearTimeout(retryTimer);
  socketStatus.set("closed");
  socket.disconnect();
}

/** Starts afresh without waiting out the backoff. */
export function reconnectSocket(): void {
  if (socketStatus.get() !== "closed") dial();
}

function dial(): void {
  clearTimeout(retryTimer);
  socketStatus.set("connecting");
  socket.disconnect().connect();
}

/** Calls `listener` for each payload, however many arrived together. Returns the way to stop. */
export function onServerEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: (payload: ServerEvents[Event]) => void,
): () => void {
  const deliver = (...payloads: ServerEvents[Event][]): void => {
    for (const payload of payloads) listener(payload);
  };
  socket.on<string>(event, deliver);
  return () => void socket.off<string>(event, deliver);
}

/** Never rejects, and never holds a request back for later: with no connection it fails at once. */
export async function request<Event extends keyof ClientEvents>(
  event: Event,
  payload: ClientEvents[Event]["payload"],
): Promise<Reply<Event>> {
  if (!socket.connected) return { ok: false, ...OFFLINE };
  const connection = socket.id;
  try {
    const reply: Acknowledgement<ClientEvents[Event]["result"]> = await socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck<string>(event, payload);
    return reply;
  } catch {
    if (socket.id !== connection) return { ok: false, ...OFFLINE };
    // Silence on an open connection usually means that it died without a goodbye.
    reportContact(false);
    reconnectSocket();
    return { ok: false, ...TIMEOUT };
  }
}
