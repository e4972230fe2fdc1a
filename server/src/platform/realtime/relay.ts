import { createAdapter } from "@socket.io/postgres-adapter";
import type { Context } from "../context";
import { openPool } from "../database/postgres";
import type { Instruction } from "./realtime";
import type { Rooms, SocketServer } from "./rooms";

/**
 * Passes instructions between the processes that share a PostgreSQL database. The adapter's own
 * broadcast would make local sockets wait for the database, and lose the event if that failed.
 * Returns a function that closes the relay's connections.
 */
export function startRelay(
  io: SocketServer,
  rooms: Rooms,
  { realtime, log }: Context,
  databaseUrl: string,
): () => Promise<void> {
  // One connection listens. One publishes, which keeps an eviction ahead of later messages.
  const pool = openPool(databaseUrl, 2, log);
  io.adapter(createAdapter(pool, { errorHandler: (err) => log.warn({ err }, "relay failed") }));
  io.on("relay", (instruction: Instruction) => rooms.carryOut(instruction));
  realtime.onInstruction((instruction) => io.serverSideEmit("relay", instruction));
  return () => pool.end();
}
