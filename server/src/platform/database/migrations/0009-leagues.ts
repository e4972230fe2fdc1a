import { childOf, primary, required, type Step } from "./step";

export const createLeagues: Step = async (db) => {
  await db.schema
    .createTable("leagues")
    .addColumn("id", "text", primary)
    .addColumn("group_id", "text", childOf("groups"))
    .addColumn("admin_id", "text", childOf("users"))
    .addColumn("name", "text", required)
    .addColumn("format", "text", required)
    .addColumn("win_pts", "integer", required)
    .addColumn("loss_pts", "integer", required)
    .addColumn("start_date", "text", required)
    .addColumn("end_date", "text", required)
    .addColumn("status", "text", required)
    .execute();

  await db.schema
    .createTable("teams")
    .addColumn("id", "text", primary)
    .addColumn("league_id", "text", childOf("leagues"))
    .addColumn("name", "text")
    .addColumn("position", "integer", required)
    .execute();

  await db.schema
    .createTable("team_players")
    .addColumn("league_id", "text", childOf("leagues"))
    .addColumn("user_id", "text", childOf("users"))
    .addColumn("team_id", "text", childOf("teams"))
    .addColumn("position", "integer", required)
    .addPrimaryKeyConstraint("team_players_key", ["league_id", "user_id"])
    .execute();

  await db.schema
    .createTable("matches")
    .addColumn("id", "text", primary)
    .addColumn("league_id", "text", childOf("leagues"))
    .addColumn("first_team_id", "text", childOf("teams"))
    .addColumn("second_team_id", "text", childOf("teams"))
    .addColumn("best_of", "integer", required)
    .addColumn("games", "text", required)
    .addColumn("played_at", "bigint", required)
    .addColumn("entered_by", "text", childOf("users"))
    .addColumn("created_at", "bigint", required)
    .execute();

  for (const [table, column] of [
    ["leagues", "group_id"],
    ["teams", "league_id"],
    ["team_players", "user_id"],
    ["team_players", "team_id"],
    ["matches", "league_id"],
    ["matches", "first_team_id"],
    ["matches", "second_team_id"],
  ] as const) {
    await db.schema.createIndex(`${table}_by_${column}`).on(table).column(column).execute();
  }
};
