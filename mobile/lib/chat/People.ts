import type { Player } from "@paddlerack/core/accounts/user";
import { MAX_PEOPLE_PER_LOOKUP } from "@paddlerack/core/chat/inputs";
import { observable, type Observable } from "@/lib/observable";
import type { ChatTransport, Directory } from "./ports";

/** Names and photos for the ids that messages hold. */
export class People {
  readonly directory: Observable<Directory>;
  /** Heard from the server in this run, or asked for. A saved name may be out of date. */
  private readonly fresh = new Set<string>();

  constructor(
    private readonly transport: ChatTransport,
    saved: Directory = {},
  ) {
    this.directory = observable(saved);
  }

  learn(players: readonly Pick<Player, "userId" | "displayName" | "photoUrl">[]): void {
    const known = this.directory.get();
    for (const { userId } of players) this.fresh.add(userId);
    const changed = players
      .filter(
        ({ userId, displayName, photoUrl }) =>
          known[userId]?.displayName !== displayName || known[userId].photoUrl !== photoUrl,
      )
      .map(({ userId, displayName, photoUrl }) => [userId, { displayName, photoUrl }]);
    if (changed.length > 0) this.directory.set({ ...known, ...Object.fromEntries(changed) });
  }

  async lookUp(userIds: readonly string[]): Promise<void> {
    const wanted = [...new Set(userIds)].filter((id) => !this.fresh.has(id));
    for (const id of wanted) this.fresh.add(id);
    while (wanted.length > 0) {
      const batch = wanted.splice(0, MAX_PEOPLE_PER_LOOKUP);
      const { data } = await this.transport.people(batch);
      if (data) this.learn(data.items);
      else for (const id of batch) this.fresh.delete(id);
    }
  }

  only(userIds: readonly string[]): Directory {
    const wanted = new Set(userIds);
    return Object.fromEntries(
      Object.entries(this.directory.get()).filter(([id]) => wanted.has(id)),
    );
  }
}
