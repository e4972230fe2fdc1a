import * as z from "zod";
import { BEST_OF } from "./scores";

export const leagueFormatSchema = z.enum(["singles", "doubles"]);
export type LeagueFormat = z.infer<typeof leagueFormatSchema>;
export const TEAM_SIZE: Record<LeagueFormat, number> = { singles: 1, doubles: 2 };

export const leagueStatusSchema = z.enum(["active", "finished"]);
export const gameScoreSchema = z.object({ a: z.number(), b: z.number() });

export const teamSchema = z.object({
  id: z.string(),
  leagueId: z.string(),
  /** Its own name, or else its players' names. */
  name: z.string(),
  playerIds: z.array(z.string()),
  playerNames: z.array(z.string()),
});
export type Team = z.infer<typeof teamSchema>;

export const matchSchema = z.object({
  id: z.string(),
  leagueId: z.string(),
  teamAId: z.string(),
  teamBId: z.string(),
  bestOf: z.literal(BEST_OF),
  games: z.array(gameScoreSchema),
  winnerTeamId: z.string(),
  playedAt: z.string(),
  enteredBy: z.string(),
});
export type Match = z.infer<typeof matchSchema>;

export const standingSchema = z.object({
  teamId: z.string(),
  name: z.string(),
  played: z.number(),
  won: z.number(),
  lost: z.number(),
  points: z.number(),
  pointDiff: z.number(),
});
export type Standing = z.infer<typeof standingSchema>;

export const leagueSummarySchema = z.object({
  id: z.string(),
  groupId: z.string(),
  adminId: z.string(),
  name: z.string(),
  format: leagueFormatSchema,
  winPts: z.number(),
  lossPts: z.number(),
  startDate: z.string(),
  endDate: z.string(),
  status: leagueStatusSchema,
});
export type LeagueSummary = z.infer<typeof leagueSummarySchema>;

export const leagueSchema = leagueSummarySchema.extend({
  teams: z.array(teamSchema),
  standings: z.array(standingSchema),
  /** Newest first. */
  matches: z.array(matchSchema),
  can: z.object({ administer: z.boolean(), changeResults: z.boolean() }),
});
export type League = z.infer<typeof leagueSchema>;
