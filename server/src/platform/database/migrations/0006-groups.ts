import { childOf, primary, required, type Step } from "./step";

export const createGroups: Step = async (db) => {
  await db.schema
    .createTable("groups")
    .addColumn("id", "text", primary)
    .addColumn("name", "text", required)
    .addColumn("owner_id", "text", childOf("users"))
    .addColumn("chat_channel_id", "text", (column) => column.notNull().unique())
    .execute();

  await db.schema
    .createTable("memberships")
    .addColumn("group_id", "text", childOf("groups"))
    .addColumn("user_id", "text", childOf("users"))
    .addColumn("role", "text", required)
    .addColumn("state", "text", required)
    .addColumn("joined_at", "bigint", required)
    .addPrimaryKeyConstraint("memberships_key", ["group_id", "user_id"])
    .execute();
  await db.schema.createIndex("memberships_by_user").on("memberships").column("user_id").execute();
};
