import { sql, type ColumnDefinitionBuilder as Column } from "kysely";
import { childOf, primary, required, type Step } from "./step";

const counter = (column: Column): Column => column.notNull().defaultTo(0);
const flag = (column: Column): Column => column.notNull().defaultTo(false);

export const createChat: Step = async (db) => {
  await db.schema
    .createTable("channels")
    .addColumn("id", "text", primary)
    .addColumn("group_id", "text", (column) => childOf("groups")(column).unique())
    .addColumn("last_seq", "integer", counter)
    .addColumn("rev", "integer", counter)
    .addColumn("line_count", "integer", counter)
    .addColumn("notice_seq", "integer", counter)
    .addColumn("notice_due_at", "bigint")
    .execute();
  await db.schema
    .createIndex("channels_by_notice")
    .on("channels")
    .column("notice_due_at")
    .execute();

  await db.schema
    .createTable("messages")
    .addColumn("channel_id", "text", childOf("channels"))
    .addColumn("seq", "integer", required)
    .addColumn("id", "text", required)
    .addColumn("rev", "integer", required)
    .addColumn("line_count", "integer", required)
    // No foreign key: users are never removed, and one would lock the sender's row at each send.
    .addColumn("user_id", "text", required)
    .addColumn("client_id", "text", required)
    .addColumn("kind", "text")
    .addColumn("text", "text", required)
    .addColumn("search_text", "text", required)
    .addColumn("event_id", "text")
    .addColumn("reply_to_seq", "integer")
    .addColumn("reactions", "text")
    .addColumn("edited", "boolean", flag)
    .addColumn("pinned", "boolean", flag)
    .addColumn("deleted", "boolean", flag)
    .addColumn("created_at", "bigint", required)
    .addPrimaryKeyConstraint("messages_key", ["channel_id", "seq"])
    .addUniqueConstraint("messages_once", ["client_id", "channel_id", "user_id"])
    .execute();
  for (const index of [
    "messages_by_rev on messages (channel_id, rev)",
    // Negated, so that PostgreSQL can't prefer the primary key and walk a whole channel for one author.
    "messages_by_author on messages (user_id, channel_id, (-seq))",
    "messages_by_quote on messages (channel_id, reply_to_seq, seq) where reply_to_seq is not null",
    "messages_pinned on messages (channel_id, seq) where pinned = true",
  ]) {
    await sql`create index ${sql.raw(index)}`.execute(db);
  }

  await db.schema
    .createTable("channel_members")
    .addColumn("channel_id", "text", childOf("channels"))
    .addColumn("user_id", "text", childOf("users"))
    .addColumn("read_seq", "integer", counter)
    .addColumn("muted", "boolean", flag)
    .addPrimaryKeyConstraint("channel_members_key", ["channel_id", "user_id"])
    .execute();

  await db.schema
    .createTable("blocks")
    .addColumn("user_id", "text", childOf("users"))
    .addColumn("blocked_id", "text", childOf("users"))
    .addColumn("created_at", "bigint", required)
    .addPrimaryKeyConstraint("blocks_key", ["user_id", "blocked_id"])
    .execute();
  await db.schema.createIndex("blocks_by_blocked").on("blocks").column("blocked_id").execute();

  await db.schema
    .createTable("message_reports")
    .addColumn("id", "text", primary)
    .addColumn("channel_id", "text", childOf("channels"))
    .addColumn("seq", "integer", required)
    .addColumn("reporter_id", "text", childOf("users"))
    .addColumn("reason", "text", required)
    .addColumn("note", "text", required)
    .addColumn("created_at", "bigint", required)
    .addColumn("status", "text", (column) =>
      column
        .notNull()
        .defaultTo("open")
        .check(sql`status in ('open', 'keep', 'remove', 'removed')`),
    )
    .addUniqueConstraint("message_reports_once", ["channel_id", "seq", "reporter_id"])
    .execute();
  await db.schema
    .createIndex("message_reports_by_status")
    .on("message_reports")
    .column("status")
    .execute();
};
