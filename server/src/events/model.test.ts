import type { EventDetail } from "@paddlerack/core/events/event";
import fc from "fast-check";
import { expect, it } from "vitest";
import { createClub, joinGroup, type Club } from "../testing/club";
import { hostGame, readGame } from "../testing/games";
import { serverForSuite } from "../testing/serverForSuite";

const server = await serverForSuite({ RATE_LIMIT_SCALE: "1000" });
const PLAYERS = 7;

interface Seat {
  name: string;
  /** The player, or whoever brought the guest. */
  owner?: string;
}

/** The whole roster as one line, whose first `limit` are going. */
class Model {
  line: Seat[] = [];
  limit = 3;
  readonly promotions: string[] = [];

  constructor(private readonly hostId: string) {}

  get waiting() {
    return this.line.slice(this.limit);
  }

  has(name: string) {
    return this.line.some((seat) => seat.name === name);
  }

  join(seat: Seat) {
    if (!this.has(seat.name)) this.line.push(seat);
  }

  change(line: Seat[], limit = this.limit) {
    const waited = this.waiting;
    Object.assign(this, { line, limit });
    const promoted = line.slice(0, limit).filter((seat) => waited.includes(seat));
    this.promotions.push(...promoted.map((seat) => seat.owner ?? this.hostId));
  }

  leave(name: string) {
    this.change(this.line.filter((seat) => seat.name !== name && seat.owner !== name));
  }
}

const KINDS = [
  ...["going", "going", "going", "going", "notGoing", "guest", "guest"],
  ...["hostAdds", "hostGuest", "hostRemoves", "front", "limit", "departs"],
];
const steps = fc.array(fc.tuple(fc.constantFrom(...KINDS), fc.nat({ max: 999 })), {
  minLength: 20,
  maxLength: 40,
});

const nameOf = (entry: EventDetail["roster"]["going"][number]) => entry.userId ?? entry.displayName;

async function play(
  club: Club,
  game: EventDetail,
  model: Model,
  kind: string,
  n: number,
  step: number,
) {
  const { owner: host, members, group } = club;
  const path = `/events/${game.id}`;
  const player = members[n % PLAYERS]!;
  const guest = `Guest ${step}`;
  const entries = [...game.roster.going, ...game.roster.waitlist];
  const entry = entries[n % entries.length];

  if (kind === "going" || kind === "hostAdds") {
    if (kind === "going") await player.put(`${path}/rsvp`, { state: "going" });
    else await host.post(`${path}/roster`, { userId: player.id });
    model.join({ name: player.id, owner: player.id });
  } else if (kind === "notGoing") {
    await player.put(`${path}/rsvp`, { state: "notGoing" });
    model.leave(player.id);
  } else if (kind === "departs") {
    await player.delete(`/groups/${group.id}/members/${player.id}`);
    await joinGroup(group, player);
    model.leave(player.id);
  } else if (kind === "guest") {
    const party = model.line.filter((seat) => seat.owner === player.id).length;
    const allowed = party > 0 && party <= game.guestsPerPlayer;
    const { status } = await player.call("POST", `${path}/guests`, { name: guest });
    expect(status).toBe(allowed ? 200 : 409);
    if (allowed) model.join({ name: guest, owner: player.id });
  } else if (kind === "hostGuest") {
    await host.post(`${path}/roster`, { name: guest });
    model.join({ name: guest });
  } else if (kind === "limit") {
    const playerLimit = 2 + (n % 5);
    const allowed = playerLimit >= Math.min(model.limit, model.line.length);
    expect((await host.call("PATCH", path, { playerLimit })).status).toBe(allowed ? 200 : 409);
    if (allowed) model.change(model.line, playerLimit);
  } else if (entry && kind === "hostRemoves") {
    await host.delete(`${path}/roster/${entry.entryId}`);
    model.leave(nameOf(entry));
  } else if (entry) {
    const seat = model.waiting.find(({ name }) => name === nameOf(entry));
    const { status } = await host.call("POST", `${path}/roster/${entry.entryId}/front`);
    expect(status).toBe(seat ? 200 : 409);
    if (seat) model.line.splice(model.limit, 0, ...model.line.splice(model.line.indexOf(seat), 1));
  }
}

it("keeps a roster equal to a single line, with one notification for each promotion", async () => {
  const club = await createClub(server, PLAYERS);
  const { owner: host, group } = club;
  let promotions = 0;

  const property = fc.asyncProperty(steps, async (script) => {
    const model = new Model(host.id);
    const fields = { groupIds: [group.id], playerLimit: model.limit, guestsPerPlayer: 2 };
    let game = await hostGame(host, fields);
    for (const [step, [kind, n]] of script.entries()) {
      await play(club, game, model, kind, n, step);
      game = await readGame(host, game);
      const names = model.line.map((seat) => seat.name);
      expect(game.roster.going.map(nameOf)).toEqual(names.slice(0, model.limit));
      expect(game.roster.waitlist.map(nameOf)).toEqual(names.slice(model.limit));
    }

    const { going, waitlist, notGoing } = game;
    expect(await host.get(`/events/${game.id}/summary`)).toMatchObject({
      going,
      waitlist,
      notGoing,
    });
    const told = await server.context.db
      .selectFrom("notifications")
      .select("userId")
      .where((eb) => eb.and({ eventId: game.id, kind: "promoted" }))
      .execute();
    expect(told.map((row) => row.userId).sort()).toEqual(model.promotions.sort());
    promotions += told.length;
  });
  await fc.assert(property, { seed: 20270106, numRuns: 15 });
  expect(promotions).toBeGreaterThan(20);
});
