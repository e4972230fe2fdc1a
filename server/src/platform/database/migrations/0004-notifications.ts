import { childOf, required, primary, type Step } from "./step";

export const createNotifications: Step = async (db) => {
  await db.schema
    .createTable("notifications")
    .addColumn("id", "text", primary)
    .addColumn("user_id", "text", childOf("users"))
    .addColumn("kind", "text", required)
    .addColumn("title", "text", required)
    .addColumn("body", "text", required)
    .addColumn("event_id", "text")
    .addColumn("group_id", "text")
    .addColumn("about_user_id", "text")
    .addColumn("topic", "text")
    .addColumn("read", "boolean", required)
    .addColumn("created_at", "bigint", required)
    .execute();
  const indexes = {
    by_user: ["user_id", "id"],
    unread: ["user_id", "read"],
    by_topic: ["topic", "user_id"],
    by_subject: ["about_user_id"],
    by_age: ["created_at"],
  };
  for (const [name, columns] of Object.entries(indexes)) {
    const index = db.schema.createIndex(`notifications_${name}`).on("notifications");
    await index.columns(columns).execute();
  }

  await db.schema
    .createTable("push_tokens")
    .addColumn("session_id", "text", (column) => childOf("sessions")(column).primaryKey())
    .addColumn("user_id", "text", childOf("users"))
    .addColumn("token", "text", (column) => column.notNull().unique())
    .execute();
};
