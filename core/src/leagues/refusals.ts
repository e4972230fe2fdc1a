export const leagueRefusals = {
  invalid_score: [400, "That isn't a possible score."],
  invalid_team: [400, "That isn't a possible team."],
  league_finished: [409, "This league is finished. Reopen it to make changes."],
  league_limit: [409, "There's no room for more."],
  team_has_matches: [409, "They have results in this league. Delete those matches first."],
} as const;
