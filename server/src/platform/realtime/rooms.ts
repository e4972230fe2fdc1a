import { roomName, type Room } from "@paddlerack/core/socket";
import type { DefaultEventsMap, Server, Socket } from "socket.io";
import type { Context } from "../context";
import { notFound, Refusal } from "../refusal";
import type { Session } from "../session";
import type { RoomGuards } from "./handlers";
import type { Instruction } from "./realtime";

const MAX_ROOMS_PER_SOCKET = 500;

interface SocketState {
  session: Session;
  rooms: Map<string, Room>;
}
type Events = DefaultEventsMap;
export type PlayerSocket = Socket<Events, Events, Events, SocketState>;
export type SocketServer = Server<Events, Events, Events, SocketState>;

/** Keeps this process's sockets in just the rooms that their users may hear. */
export class Rooms {
  private ejections = 0;

  constructor(
    private readonly io: SocketServer,
    private readonly context: Context,
    private readonly guards: Partial<RoomGuards>,
  ) {}

  /** Returns a test of whether anybody has been ejected since, which outdates a check. */
  watchEjections(): () => boolean {
    const before = this.ejections;
    return () => this.ejections !== before;
  }

  async join(socket: PlayerSocket, room: Room): Promise<void> {
    let outdated: () => boolean;
    do {
      outdated = this.watchEjections();
      await this.guard(socket, room);
    } while (outdated());
    if (!socket.connected) return;
    if (socket.data.rooms.size >= MAX_ROOMS_PER_SOCKET) {
      throw new Refusal("too_large", `A socket can be in at most ${MAX_ROOMS_PER_SOCKET} rooms.`);
    }
    socket.data.rooms.set(roomName(room), room);
    void socket.join(roomName(room));
  }

  leave(socket: PlayerSocket, room: Room): boolean {
    void socket.leave(roomName(room));
    return socket.data.rooms.delete(roomName(room));
  }

  carryOut(instruction: Instruction): void {
    if (instruction.kind === "emit") {
      this.io.local.to(instruction.to).emit(instruction.event, ...instruction.payloads);
      return;
    }
    this.ejections++;
    for (const socket of this.socketsIn(instruction.to)) {
      if (instruction.kind === "evict") this.evict(socket, instruction.room);
      else if (instruction.kind === "recheck") this.recheck(socket);
      else socket.disconnect(true);
    }
  }

  private socketsIn(names: string[]): PlayerSocket[] {
    const { adapter, sockets } = this.io.sockets;
    const ids = names.flatMap((name) => [...(adapter.rooms.get(name) ?? [])]);
    return ids.flatMap((id) => sockets.get(id) ?? []);
  }

  private async guard(socket: PlayerSocket, room: Room): Promise<void> {
    for (const [kind, id] of Object.entries(room)) {
      const guard = this.guards[kind as keyof RoomGuards];
      if (!guard) throw notFound();
      await guard(this.context, socket.data.session.userId, id);
    }
  }

  private evict(socket: PlayerSocket, room: Room): void {
    if (this.leave(socket, room)) socket.emit("room.closed", room);
  }

  private recheck(socket: PlayerSocket): void {
    for (const room of socket.data.rooms.values()) {
      this.guard(socket, room).catch((error: unknown) => {
        if (error instanceof Refusal) this.evict(socket, room);
        // With no answer from the database, make the client reconnect and ask again.
        else socket.conn.close();
      });
    }
  }
}
