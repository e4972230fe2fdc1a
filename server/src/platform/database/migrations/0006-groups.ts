import { childOf, primary, required, type Step } from "./step";

export const createGroups: Step = async (db) => {
  await db.schema
    .createTable("groups")
    .addColumn("id", "text", primary)
    .addColumn("name", "text", required)
    .addColumn("description", "text", required)
    .addColumn("photo_id", "text")
    .addColumn("visibility", "text", required)
    .addColumn("lat", "double precision", required)
    .addColumn("lng", "double precision", required)
    .addColumn("geohash", "text", required)
    .addColumn("area_name", "text", required)
    .addColumn("invite_code", "text", (column) => column.notNull().unique())
    .addColumn("invite_expires_at", "bigint")
    .addColumn("invite_max_uses", "integer")
    .addColumn("invite_uses", "integer", (column) => column.notNull().defaultTo(0))
    .addColumn("owner_id", "text", childOf("users"))
    .addColumn("member_count", "integer", required)
    .addColumn("chat_channel_id", "text", (column) => column.notNull().unique())
    .addColumn("version", "integer", (column) => column.notNull().defaultTo(0))
    .addColumn("created_at", "bigint", required)
    .execute();
  await db.schema
    .createIndex("groups_by_place")
    .on("groups")
    .columns(["visibility", "lat", "lng"])
    .execute();

  await db.schema
    .createTable("memberships")
    .addColumn("group_id", "text", childOf("groups"))
    .addColumn("user_id", "text", childOf("users"))
    .addColumn("role", "text", required)
    .addColumn("state", "text", required)
    .addColumn("joined_at", "bigint", required)
    .addColumn("joined_with_code", "text")
    .addPrimaryKeyConstraint("memberships_key", ["group_id", "user_id"])
    .execute();
  await db.schema.createIndex("memberships_by_user").on("memberships").column("user_id").execute();

  await db.schema
    .createTable("group_removals")
    .addColumn("group_id", "text", childOf("groups"))
    .addColumn("user_id", "text", childOf("users"))
    .addColumn("removed_at", "bigint", required)
    .addPrimaryKeyConstraint("group_removals_key", ["group_id", "user_id"])
    .execute();
  await db.schema
    .createIndex("group_removals_by_user")
    .on("group_removals")
    .column("user_id")
    .execute();
};
