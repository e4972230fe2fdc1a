import { REFUSALS, type RefusalCode } from "@paddlerack/core/refusals";
import type { ServerEvents } from "@paddlerack/core/socket";
import { act } from "@testing-library/react-native";
import { fakeNetwork } from "./fakeNetwork";
import { fakeSocket } from "./fakeSocket";

export interface Call<Body = never> {
  body: Body;
  query: URLSearchParams;
}
type Handler = (call: Call) => unknown;

class Refused {
  constructor(
    readonly code: RefusalCode,
    readonly details?: object,
  ) {}
  get body() {
    return { code: this.code, message: REFUSALS[this.code][1], details: this.details };
  }
}

/** An answer that refuses the call. */
export const refuse = (code: RefusalCode, details?: object) => new Refused(code, details);

const handlers = new Map<string, Handler>();
let calls: { name: string; body: unknown }[] = [];

function answer(name: string, body: unknown, query = new URLSearchParams()) {
  calls.push({ name, body });
  const handler = handlers.get(name);
  return handler ? handler({ body: body as never, query }) : refuse("not_found");
}

fakeSocket.answer = async (event, payload) => {
  const result = await answer(event, payload);
  return result instanceof Refused
    ? { ok: false, ...result.body }
    : { ok: true, ...(result as object) };
};

/** The server as the app sees it. Calls are named "PUT /events/e1/rsvp" or "chat.send". */
export const server = {
  /** Answers with a value, or with what a function of the call returns. Throwing drops the call. */
  on(name: string, response: Handler | object) {
    handlers.set(name, typeof response === "function" ? (response as Handler) : () => response);
  },

  /** The body of each such call so far. */
  received: (name: string) => calls.filter((call) => call.name === name).map(({ body }) => body),
  callNames: () => calls.map(({ name }) => name),

  emit: <Event extends keyof ServerEvents>(event: Event, ...payloads: ServerEvents[Event][]) =>
    act(async () => void fakeSocket.emit(event, ...payloads)),

  setReachable: (up: boolean) =>
    act(async () => {
      fakeNetwork.up = up;
      if (!up) fakeSocket.drop("transport close");
      fakeNetwork.announceChange();
      await jest.advanceTimersByTimeAsync(0);
    }),

  async fetch(request: Request | string) {
    if (!fakeNetwork.up) throw new TypeError("Network request failed");
    // Only the health check passes a bare address.
    if (typeof request === "string") return Response.json({});
    const url = new URL(request.url);
    const text = await request.text();
    const name = `${request.method} ${url.pathname.replace(/^\/api/, "")}`;
    const result = await Promise.race([
      answer(name, text ? JSON.parse(text) : undefined, url.searchParams),
      // Like React Native's fetch, it doesn't say why it was aborted.
      new Promise((_, reject) =>
        request.signal.addEventListener("abort", () => reject(new Error("Aborted"))),
      ),
    ]);
    return result instanceof Refused
      ? Response.json(result.body, { status: REFUSALS[result.code][0] })
      : Response.json(result ?? {});
  },

  reset() {
    calls = [];
    fakeSocket.refusal = undefined;
    handlers.clear();
    for (const name of ["join", "leave", "PUT /me/push-token"]) server.on(name, {});
    server.on("GET /notifications", { items: [], cursor: null, unreadCount: 0 });
  },
};
