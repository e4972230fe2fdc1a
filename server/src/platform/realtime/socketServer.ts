import type { Server as HttpServer } from "node:http";
import { SECOND } from "@paddlerack/core/durations";
import { roomSchema, type Acknowledgement } from "@paddlerack/core/socket";
import { Server } from "socket.io";
import type { Context } from "../context";
import type { Feature } from "../feature";
import type { Limit } from "../limits";
import { asRefusal, Refusal } from "../refusal";
import type { Authenticate, Session } from "../session";
import { boundBacklog } from "./backlog";
import { parsePayload, type Caller, type SocketHandler } from "./handlers";
import { audienceName } from "./realtime";
import { startRelay } from "./relay";
import { Rooms, type PlayerSocket, type SocketServer } from "./rooms";

// Far above the longest message, so that too long a text gets a refusal and not a hang-up.
const MAX_PACKET_BYTES = 1_000_000;
const SOCKET_EVENTS: Limit = { name: "socket events", count: 1000, perMs: 10 * SECOND };

/** Returns a function that drops every socket and stops. */
export async function startSocketServer(
  http: HttpServer,
  context: Context,
  features: Feature[],
  authenticate: Authenticate,
): Promise<() => Promise<void>> {
  const io: SocketServer = new Server(http, {
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
  });
  const guards = Object.assign({}, ...features.map((feature) => feature.rooms));
  const rooms = new Rooms(io, context, guards);
  const handlers = features.flatMap((feature) => feature.socketHandlers ?? []);
  const handlerFor = new Map<string, SocketHandler>(handlers.map((each) => [each.event, each]));

  context.realtime.onInstruction((instruction) => rooms.carryOut(instruction));
  const { DATABASE_URL } = context.settings;
  const relay = DATABASE_URL ? await startRelay(io, rooms, context, DATABASE_URL) : undefined;

  async function requireSession(socket: PlayerSocket): Promise<Session> {
    if (relay && !relay.isListening()) throw new Refusal("unavailable");
    const token: unknown = socket.handshake.auth.token;
    const session = typeof token === "string" && (await authenticate(context, token));
    if (!session) throw new Refusal("signed_out");
    return session;
  }

  async function answer(socket: PlayerSocket, event: string, payload: unknown): Promise<object> {
    const { session } = socket.data;
    await context.limits.spend(SOCKET_EVENTS, session.userId);
    if (event === "join") await rooms.join(socket, parsePayload(roomSchema, payload));
    else if (event === "leave") rooms.leave(socket, parsePayload(roomSchema, payload));
    else {
      const handler = handlerFor.get(event);
      if (!handler) throw new Refusal("not_found", "There is no such socket event.");
      const caller: Caller = { session, isIn: (name) => socket.data.rooms.has(name) };
      return handler.handle(context, caller, payload);
    }
    return {};
  }

  const outdatedHandshakes = new WeakMap<PlayerSocket, () => boolean>();
  io.use((socket, next) => {
    outdatedHandshakes.set(socket, rooms.watchEjections());
    requireSession(socket).then(
      (session) => {
        socket.data = { session, rooms: new Map() };
        next();
      },
      (error: unknown) => {
        const refusal = asRefusal(error, context.log);
        next(Object.assign(new Error(refusal.message), { data: refusal.body }));
      },
    );
  });

  io.on("connection", (socket) => {
    boundBacklog(socket);
    const { id, userId } = socket.data.session;
    void socket.join([audienceName({ userId }), audienceName({ sessionId: id })]);
    // A sign-out during the handshake would have missed this socket.
    if (outdatedHandshakes.get(socket)?.()) requireSession(socket).catch(() => socket.conn.close());

    socket.onAny(async (event: string, ...received: unknown[]) => {
      const acknowledgement: Acknowledgement<object> = await answer(
        socket,
        event,
        received[0],
      ).then(
        (result) => ({ ok: true, ...result }),
        (error: unknown) => ({ ok: false, ...asRefusal(error, context.log).body }),
      );
      const acknowledge = received.at(-1);
      if (typeof acknowledge === "function") acknowledge(acknowledgement);
    });
  });

  return async () => {
    // Closing the transports, unlike disconnecting, leaves the clients trying to come back.
    io.engine.close();
    await io.sockets.adapter.close();
    await relay?.close();
  };
}
