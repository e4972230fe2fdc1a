export type LeaguesTables = Record<never, never>;
