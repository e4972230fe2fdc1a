export const leagueRefusals = {} as const;
