export type CourtsTables = Record<never, never>;
