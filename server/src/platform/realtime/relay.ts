import { EventEmitter, once } from "node:events";
import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";
import type { Context } from "../context";
import { openPool } from "../database/postgres";
import type { Instruction } from "./realtime";
import type { Rooms, SocketServer } from "./rooms";

export interface Relay {
  /** While it isn't, this process would miss other processes' messages and evictions. */
  isListening(): boolean;
  close(): Promise<void>;
}

/**
 * Passes instructions between the processes that share a PostgreSQL database. The adapter's own
 * broadcast would make local sockets wait for the database, and lose the event if that failed.
 */
export async function startRelay(
  io: SocketServer,
  rooms: Rooms,
  { realtime, log }: Context,
  connectionString: string,
): Promise<Relay> {
  // A single publisher keeps an eviction ahead of the messages that follow it.
  const publisher = openPool(connectionString, 1, log);
  const changes = new EventEmitter();
  let listening = false;

  // The adapter never releases a listener that died, so these don't come from a pool.
  async function connect(): Promise<pg.Client & { release(): void }> {
    const listener = new pg.Client({ connectionString, keepAlive: true });
    listener.on("error", () => {
      listening = false;
      // Clients come back once it listens again, and then fetch what they missed.
      for (const socket of io.sockets.sockets.values()) socket.conn.close(true);
    });
    await listener.connect();
    // The first query that the adapter sends is its LISTEN.
    listener.once("drain", () => {
      listening = true;
      changes.emit("listening");
    });
    return Object.assign(listener, { release: () => void listener.end() });
  }

  const connections = { connect, query: publisher.query.bind(publisher) } as unknown as pg.Pool;
  const errorHandler = (error: Error): void => log.warn(`relay failed: ${error.message}`);
  io.adapter(createAdapter(connections, { errorHandler }));
  io.on("relay", (instructions: Instruction[]) => {
    for (const instruction of instructions) rooms.carryOut(instruction);
  });

  const emits: Instruction[] = [];
  realtime.onInstruction((instruction) => {
    if (instruction.kind !== "emit") io.serverSideEmit("relay", [instruction]);
    else if (emits.push(instruction) === 1) {
      setImmediate(() => io.serverSideEmit("relay", emits.splice(0)));
    }
  });

  await once(changes, "listening");
  return { isListening: () => listening, close: () => publisher.end() };
}
