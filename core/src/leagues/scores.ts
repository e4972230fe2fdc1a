export interface GameScore {
  a: number;
  b: number;
}

export const BEST_OF = [1, 3, 5] as const;
export type BestOf = (typeof BEST_OF)[number];
const MAX_SCORE = 99;

/** To 11 and won by 2, until the winner reaches 15. From there any lead stands. */
export function gameProblem({ a, b }: GameScore): string | undefined {
  if (![a, b].every((score) => Number.isInteger(score) && score >= 0 && score <= MAX_SCORE)) {
    return `Enter both scores as whole numbers from 0 to ${MAX_SCORE}.`;
  }
  const [high, lead] = [Math.max(a, b), Math.abs(a - b)];
  if (lead === 0) return "A game can't end in a tie.";
  if (high >= 15) return undefined;
  if (high < 11) return "The winner needs at least 11 points.";
  if (lead < 2) return "A game must be won by 2 points.";
  if (high > 11 && lead > 2) return "Past 11, a game ends as soon as one side leads by 2.";
  return undefined;
}

export function gamesToWin(bestOf: BestOf): number {
  return (bestOf + 1) / 2;
}

function gamesWon(games: GameScore[]): GameScore {
  return {
    a: games.filter(({ a, b }) => a > b).length,
    b: games.filter(({ a, b }) => b > a).length,
  };
}

export function sideAWon(games: GameScore[]): boolean {
  const { a, b } = gamesWon(games);
  return a > b;
}

/** The first game that is wrong, surplus or missing, counted from 0. */
export function matchProblem(
  bestOf: BestOf,
  games: GameScore[],
): { game: number; message: string } | undefined {
  const isDecidedAfter = (count: number): boolean => {
    const { a, b } = gamesWon(games.slice(0, count));
    return Math.max(a, b) >= gamesToWin(bestOf);
  };
  for (const [game, score] of games.entries()) {
    const message = isDecidedAfter(game)
      ? "The match was already won before this game."
      : gameProblem(score);
    if (message) return { game, message };
  }
  if (isDecidedAfter(games.length)) return undefined;
  return { game: games.length, message: "Nobody has won the match yet. Enter this game's score." };
}
