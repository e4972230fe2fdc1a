import { localDateSchema } from "@paddlerack/core/fields";
import { matchFormSchema, type MatchForm } from "@paddlerack/core/leagues/forms";
import { BEST_OF, matchProblem } from "@paddlerack/core/leagues/scores";
import * as z from "zod";
import { dayFromKey, dayKey } from "@/lib/dates";

const MOST_GAMES = Math.max(...BEST_OF);

const scoreOf = (text: string): number => (/^\d+$/.test(text.trim()) ? Number(text) : NaN);

/** Turns what was typed into a match, or into errors at the fields that are wrong. */
export const matchDraftSchema = z
  .object({
    teamAId: z.string(),
    teamBId: z.string(),
    bestOf: z.literal(BEST_OF),
    games: z.array(z.object({ a: z.string(), b: z.string() })),
    day: z.string().refine((day) => localDateSchema.safeParse(day).success, "Choose a date"),
  })
  .transform(({ day, games: typed, ...fields }, context): MatchForm => {
    const rows = typed.slice(0, fields.bestOf);
    const filled = rows.map(({ a, b }) => (a + b).trim() !== "").lastIndexOf(true) + 1;
    const games = rows.slice(0, filled).map(({ a, b }) => ({ a: scoreOf(a), b: scoreOf(b) }));
    const match = { ...fields, games, playedAt: dayFromKey(day).toISOString() };
    const problem = matchProblem(fields.bestOf, games);
    if (problem) {
      context.addIssue({
        code: "custom",
        path: ["games", problem.game, "a"],
        message: problem.message,
      });
    }
    for (const { path, message } of matchFormSchema.safeParse({ ...match, games: [] }).error
      ?.issues ?? []) {
      context.addIssue({ code: "custom", path, message });
    }
    return match;
  });

export function draftOf(match?: MatchForm): z.input<typeof matchDraftSchema> {
  return {
    teamAId: match?.teamAId ?? "",
    teamBId: match?.teamBId ?? "",
    bestOf: match?.bestOf ?? 3,
    games: Array.from({ length: MOST_GAMES }, (_, game) => ({
      a: String(match?.games[game]?.a ?? ""),
      b: String(match?.games[game]?.b ?? ""),
    })),
    day: dayKey(match?.playedAt ?? Date.now()),
  };
}
