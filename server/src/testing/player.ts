import { randomUUID } from "node:crypto";
import { toThousandths } from "@paddlerack/core/accounts/dupr";
import { insertUser, issueSession, type NewUser } from "../accounts";
import type { Context } from "../platform/context";
import { transact } from "../platform/transaction";
import { ApiClient } from "./client";
import { RecordingSocket } from "./socket";

export type Traits = Partial<NewUser> & { dupr?: number };

export class TestPlayer extends ApiClient {
  constructor(
    url: string,
    override readonly token: string,
    readonly id: string,
    readonly name: string,
  ) {
    super(url, token);
  }

  connect(): Promise<RecordingSocket> {
    return RecordingSocket.connect(this.url, this.token);
  }

  /** The same session, against another server on the same database. */
  at(url: string): TestPlayer {
    return new TestPlayer(url, this.token, this.id, this.name);
  }
}

/** Makes signed-in accounts with finished profiles. */
export function createPlayers(
  context: Context,
  url: string,
  names: string[],
  { dupr, ...traits }: Traits = {},
): Promise<TestPlayer[]> {
  return transact(context, async (unit) => {
    const players: TestPlayer[] = [];
    for (const displayName of names) {
      const { id } = await insertUser(unit, {
        email: `${randomUUID()}@example.com`,
        displayName,
        duprThousandths: toThousandths(dupr ?? null),
        profileComplete: true,
        ...traits,
      });
      players.push(new TestPlayer(url, await issueSession(unit, id), id, displayName));
    }
    return players;
  });
}
