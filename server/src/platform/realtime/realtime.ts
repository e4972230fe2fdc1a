import { roomName, type Room, type ServerEvents } from "@paddlerack/core/socket";

// socket.io's client hangs up on an event with 100 arguments or more.
const PAYLOADS_PER_EVENT = 64;

/** Every socket is in its user's and its session's audience without joining. */
export type Audience = Room | { userId: string } | { sessionId: string };

/** Plain data, so that it can be relayed to the other processes. */
export type Instruction =
  | { kind: "emit"; to: string[]; event: string; payloads: unknown[] }
  | { kind: "evict"; to: string[]; room: Room }
  | { kind: "recheck"; to: string[] }
  | { kind: "disconnect"; to: string[] };

export function audienceName(audience: Audience): string {
  if ("userId" in audience) return `user:${audience.userId}`;
  if ("sessionId" in audience) return `session:${audience.sessionId}`;
  return roomName(audience);
}

/** How features reach sockets, on every process. Commands have none, so nothing is sent there. */
export class Realtime {
  private readonly receivers: ((instruction: Instruction) => void)[] = [];

  onInstruction(receiver: (instruction: Instruction) => void): void {
    this.receivers.push(receiver);
  }

  emit<Event extends keyof ServerEvents>(
    to: Audience | Audience[],
    event: Event,
    ...payloads: ServerEvents[Event][]
  ): void {
    const names = [to].flat().map(audienceName);
    for (let start = 0; start < payloads.length; start += PAYLOADS_PER_EVENT) {
      const some = payloads.slice(start, start + PAYLOADS_PER_EVENT);
      this.send({ kind: "emit", to: names, event, payloads: some });
    }
  }

  /** Takes one user, or everybody, out of a room at once. They get `room.closed`. */
  evict(room: Room, userId?: string): void {
    this.send({ kind: "evict", to: [audienceName(userId ? { userId } : room)], room });
  }

  /** Asks the guards again about every room that these sockets are in. */
  recheck(to: Audience): void {
    this.send({ kind: "recheck", to: [audienceName(to)] });
  }

  disconnect(to: Audience): void {
    this.send({ kind: "disconnect", to: [audienceName(to)] });
  }

  private send(instruction: Instruction): void {
    // To socket.io, no room means everybody.
    if (instruction.to.length === 0) return;
    for (const receiver of this.receivers) receiver(instruction);
  }
}
