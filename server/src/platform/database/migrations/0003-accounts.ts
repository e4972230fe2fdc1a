import { childOf, primary, required, type Step } from "./step";

export const createAccounts: Step = async (db) => {
  await db.schema
    .createTable("users")
    .addColumn("id", "text", primary)
    .addColumn("email", "text", (column) => column.unique())
    .addColumn("display_name", "text", required)
    .addColumn("photo_id", "text")
    .addColumn("dupr_thousandths", "integer")
    .addColumn("skill_level", "text", (column) => column.notNull().defaultTo("beginner"))
    .addColumn("show_dupr", "boolean", (column) => column.notNull().defaultTo(true))
    .addColumn("profile_visibility", "text", (column) => column.notNull().defaultTo("groups"))
    .addColumn("notify_reminders", "boolean", (column) => column.notNull().defaultTo(true))
    .addColumn("notify_chat", "boolean", (column) => column.notNull().defaultTo(true))
    .addColumn("notify_rsvp", "boolean", (column) => column.notNull().defaultTo(true))
    .addColumn("reminder_lead_min", "integer", (column) => column.notNull().defaultTo(60))
    .addColumn("is_pro", "boolean", (column) => column.notNull().defaultTo(false))
    .addColumn("profile_complete", "boolean", (column) => column.notNull().defaultTo(false))
    .addColumn("version", "integer", (column) => column.notNull().defaultTo(0))
    .addColumn("created_at", "bigint", required)
    .addColumn("deleted_at", "bigint")
    .execute();

  await db.schema
    .createTable("sessions")
    .addColumn("id", "text", primary)
    .addColumn("token_hash", "text", (column) => column.notNull().unique())
    .addColumn("user_id", "text", childOf("users"))
    .addColumn("created_at", "bigint", required)
    .execute();
  await db.schema.createIndex("sessions_by_user").on("sessions").column("user_id").execute();

  await db.schema
    .createTable("credentials")
    .addColumn("user_id", "text", (column) => childOf("users")(column).primaryKey())
    .addColumn("password_hash", "text")
    .addColumn("apple_subject", "text", (column) => column.unique())
    .execute();

  await db.schema
    .createTable("one_time_codes")
    .addColumn("code_hash", "text", primary)
    .addColumn("purpose", "text", required)
    .addColumn("user_id", "text", childOf("users"))
    .addColumn("challenge", "text")
    .addColumn("expires_at", "bigint", required)
    .execute();
  await db.schema.createIndex("codes_by_user").on("one_time_codes").column("user_id").execute();

  await db.schema
    .createTable("subscriptions")
    .addColumn("user_id", "text", (column) => childOf("users")(column).primaryKey())
    .addColumn("source", "text", required)
    .addColumn("plan", "text")
    .addColumn("expires_at", "bigint")
    .execute();
  await db.schema
    .createIndex("subscriptions_by_expiry")
    .on("subscriptions")
    .column("expires_at")
    .execute();
};
