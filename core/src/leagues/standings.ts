import type { LeagueSummary, Match, Standing, Team } from "./league";
import { sideAWon } from "./scores";

type Entrant = Pick<Team, "id" | "name">;
type Result = Pick<Match, "teamAId" | "teamBId" | "games">;
type Scoring = Pick<LeagueSummary, "winPts" | "lossPts">;

const names = new Intl.Collator("en", { numeric: true });

const byRecord = (x: Standing, y: Standing): number =>
  y.points - x.points || y.pointDiff - x.pointDiff;

const byName = (x: Standing, y: Standing): number =>
  names.compare(x.name, y.name) || (x.teamId < y.teamId ? -1 : 1);

/** Counts only the matches that `teams` played among themselves. */
function tally(teams: Entrant[], results: Result[], { winPts, lossPts }: Scoring): Standing[] {
  const blank = { played: 0, won: 0, lost: 0, points: 0, pointDiff: 0 };
  const rows = new Map(teams.map(({ id, name }) => [id, { teamId: id, name, ...blank }]));
  const credit = (row: Standing, won: boolean, margin: number): void => {
    row.played += 1;
    row[won ? "won" : "lost"] += 1;
    row.points += won ? winPts : lossPts;
    row.pointDiff += margin;
  };
  for (const { teamAId, teamBId, games } of results) {
    const [sideA, sideB] = [rows.get(teamAId), rows.get(teamBId)];
    if (!sideA || !sideB) continue;
    const margin = games.reduce((sum, { a, b }) => sum + a - b, 0);
    credit(sideA, sideAWon(games), margin);
    credit(sideB, !sideAWon(games), -margin);
  }
  return [...rows.values()];
}

/**
 * By points, point difference, head-to-head, then name. Head-to-head is a table of the tied teams'
 * mutual matches: comparing them in pairs has no consistent order when wins go round in a circle.
 */
export function rankTeams(teams: Entrant[], results: Result[], scoring: Scoring): Standing[] {
  const ties = new Map<string, Standing[]>();
  for (const row of tally(teams, results, scoring).sort(byRecord)) {
    const record = `${row.points} ${row.pointDiff}`;
    ties.set(record, [...(ties.get(record) ?? []), row]);
  }
  return [...ties.values()].flatMap((tied) => {
    const entrants = tied.map(({ teamId, name }) => ({ id: teamId, name }));
    const order = tally(entrants, results, scoring)
      .sort((x, y) => byRecord(x, y) || byName(x, y))
      .map(({ teamId }) => teamId);
    return tied.sort((x, y) => order.indexOf(x.teamId) - order.indexOf(y.teamId));
  });
}
