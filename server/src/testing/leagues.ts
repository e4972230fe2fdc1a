import type { MatchForm, NewLeague } from "@paddlerack/core/leagues/forms";
import type { League, Match } from "@paddlerack/core/leagues/league";
import type { TestPlayer } from "./player";

/** Singles, unless `fields` say otherwise. */
export function leagueForm(
  groupId: string,
  players: TestPlayer[],
  fields?: Partial<NewLeague>,
): NewLeague {
  return {
    groupId,
    name: "Winter Ladder",
    format: "singles",
    winPts: 2,
    lossPts: 0,
    startDate: "2027-01-01",
    endDate: "2027-03-31",
    teams: players.map(({ id }) => ({ playerIds: [id] })),
    ...fields,
  };
}

/** One game, between the league's first two teams. */
export function matchForm({ teams: [first, second] }: League, a = 11, b = 7): MatchForm {
  return {
    teamAId: first?.id ?? "",
    teamBId: second?.id ?? "",
    bestOf: 1,
    games: [{ a, b }],
    playedAt: "2027-01-05T18:00:00Z",
  };
}

export async function leagueWithMatch(
  admin: TestPlayer,
  form: NewLeague,
): Promise<{ league: League; match: Match }> {
  const league = await admin.post<League>("/leagues", form);
  return { league, match: await admin.post(`/leagues/${league.id}/matches`, matchForm(league)) };
}
