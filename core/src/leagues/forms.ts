import * as z from "zod";
import { clientIdSchema, idSchema, instantSchema, localDateSchema, typedText } from "../fields";
import { gameScoreSchema, leagueFormatSchema, TEAM_SIZE, type LeagueFormat } from "./league";
import { BEST_OF } from "./scores";

export const LEAGUE_LIMITS = { perGroup: 200, teams: 128, matches: 2500, points: 100 };
export const LEAGUES_NEED_PRO = "Starting a league needs Pro.";

const teamFormSchema = z.object({
  name: typedText(0, 110).optional(),
  playerIds: z.array(idSchema).min(1).max(2),
});
export type TeamForm = z.infer<typeof teamFormSchema>;

export const newTeamSchema = teamFormSchema.extend({ clientId: clientIdSchema.optional() });

export function teamsProblem(format: LeagueFormat, teams: TeamForm[]): string | undefined {
  const size = TEAM_SIZE[format];
  const fits = ({ playerIds }: TeamForm): boolean =>
    playerIds.length === size && new Set(playerIds).size === size;
  if (!teams.every(fits)) {
    return format === "doubles"
      ? "A doubles team needs 2 different players."
      : "A singles entry is 1 player.";
  }
  const everyone = teams.flatMap((team) => team.playerIds);
  return new Set(everyone).size < everyone.length ? "Nobody can be on two teams." : undefined;
}

const pointsSchema = z.int().min(0).max(LEAGUE_LIMITS.points);

export const newLeagueSchema = z
  .object({
    clientId: clientIdSchema.optional(),
    groupId: idSchema,
    name: typedText(1, 80),
    format: leagueFormatSchema,
    winPts: pointsSchema.default(2),
    lossPts: pointsSchema.default(0),
    startDate: localDateSchema,
    endDate: localDateSchema,
    teams: z
      .array(teamFormSchema)
      .min(2, "Add at least 2 participants")
      .max(LEAGUE_LIMITS.teams, `A league holds at most ${LEAGUE_LIMITS.teams} participants`),
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ["endDate"],
    message: "The end can't be before the start",
  })
  .refine(({ winPts, lossPts }) => winPts > lossPts, {
    path: ["winPts"],
    message: "A win must be worth more than a loss",
  });
export type NewLeague = z.infer<typeof newLeagueSchema>;

/** The scores' rules are in `matchProblem`, which names the game at fault. */
export const matchFormSchema = z
  .object({
    clientId: clientIdSchema.optional(),
    teamAId: z.string().min(1, "Choose who played").pipe(idSchema),
    teamBId: z.string().min(1, "Choose who played").pipe(idSchema),
    bestOf: z.literal(BEST_OF),
    games: z.array(gameScoreSchema).max(5),
    playedAt: instantSchema,
  })
  .refine(({ teamAId, teamBId }) => teamAId !== teamBId, {
    path: ["teamBId"],
    message: "Choose two different sides",
  });
export type MatchForm = z.infer<typeof matchFormSchema>;
