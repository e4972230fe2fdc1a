import type { PlayerSocket } from "./rooms";

const MAX_BACKLOG_CHARACTERS = 4_000_000;

/** Hangs up on a client that has stopped reading. It fetches what it missed when it returns. */
export function boundBacklog({ conn }: PlayerSocket): void {
  let backlog = 0;
  conn.on("flush", () => (backlog = 0));
  conn.on("packetCreate", (packet: { data?: string }) => {
    backlog += packet.data?.length ?? 0;
    if (backlog > MAX_BACKLOG_CHARACTERS) conn.close(true);
  });
}
