import { childOf, primary, required, type Step } from "./step";

const INDEXES: [table: string, name: string, columns: string[]][] = [
  ["series", "by_organizer", ["organizer_id"]],
  ["series", "by_next_start", ["next_start_at"]],
  ["events", "by_start", ["start_at"]],
  ["events", "by_announcement", ["announce_at"]],
  ["event_groups", "by_group", ["group_id", "start_at", "event_id"]],
  ["event_hosts", "by_user", ["user_id", "start_at", "event_id"]],
  ["rsvps", "by_user", ["user_id", "start_at", "event_id"]],
];

export const createEvents: Step = async (db) => {
  await db.schema
    .createTable("series")
    .addColumn("id", "text", primary)
    .addColumn("organizer_id", "text", childOf("users"))
    .addColumn("rule", "text", required)
    .addColumn("anchor", "text", required)
    .addColumn("anchor_occurrence", "integer", required)
    .addColumn("until_date", "text", required)
    .addColumn("occurrences", "integer", required)
    .addColumn("next_occurrence", "integer", required)
    .addColumn("next_start_at", "bigint")
    .addColumn("organizer_plays", "boolean", required)
    .addColumn("template", "text", required)
    .addColumn("version", "integer", required)
    .execute();

  await db.schema
    .createTable("events")
    .addColumn("id", "text", primary)
    .addColumn("organizer_id", "text", childOf("users"))
    .addColumn("title", "text", required)
    .addColumn("start_at", "bigint", required)
    .addColumn("time_zone", "text", required)
    .addColumn("duration_min", "integer", required)
    .addColumn("court_id", "text")
    .addColumn("location_text", "text")
    .addColumn("player_limit", "integer", required)
    .addColumn("dupr_min_thousandths", "integer")
    .addColumn("dupr_max_thousandths", "integer")
    .addColumn("notes", "text", required)
    .addColumn("guests_per_player", "integer", required)
    .addColumn("opens_before_min", "integer")
    .addColumn("visibility", "text", required)
    .addColumn("series_id", "text", (column) => column.references("series.id"))
    .addColumn("occurrence", "integer")
    .addColumn("detached", "boolean", required)
    .addColumn("status", "text", required)
    .addColumn("cancel_reason", "text")
    .addColumn("announce_at", "bigint")
    .addColumn("nudged_at", "bigint")
    .addColumn("going", "integer", required)
    .addColumn("waitlist", "integer", required)
    .addColumn("not_going", "integer", required)
    .addColumn("history_count", "integer", required)
    .addColumn("version", "integer", required)
    .addColumn("edit_count", "integer", required)
    .addColumn("created_at", "bigint", required)
    .addUniqueConstraint("events_in_series", ["series_id", "occurrence"])
    .execute();

  await db.schema
    .createTable("event_groups")
    .addColumn("event_id", "text", childOf("events"))
    .addColumn("group_id", "text", childOf("groups"))
    .addColumn("start_at", "bigint", required)
    .addPrimaryKeyConstraint("event_groups_key", ["event_id", "group_id"])
    .execute();

  await db.schema
    .createTable("event_hosts")
    .addColumn("event_id", "text", childOf("events"))
    .addColumn("user_id", "text", childOf("users"))
    .addColumn("start_at", "bigint", required)
    .addPrimaryKeyConstraint("event_hosts_key", ["event_id", "user_id"])
    .execute();

  await db.schema
    .createTable("rsvps")
    .addColumn("event_id", "text", childOf("events"))
    .addColumn("entry_id", "text", required)
    .addColumn("user_id", "text")
    .addColumn("guest_name", "text")
    .addColumn("guest_of", "text")
    .addColumn("state", "text", required)
    .addColumn("ticket", "integer", required)
    .addColumn("unacknowledged", "boolean", required)
    .addColumn("start_at", "bigint", required)
    .addColumn("updated_at", "bigint", required)
    .addPrimaryKeyConstraint("rsvps_key", ["event_id", "entry_id"])
    .execute();

  await db.schema
    .createTable("roster_history")
    .addColumn("event_id", "text", childOf("events"))
    .addColumn("line", "integer", required)
    .addColumn("action", "text", required)
    .addColumn("user_id", "text")
    .addColumn("guest_name", "text")
    .addColumn("by_user_id", "text")
    .addColumn("at", "bigint", required)
    .addPrimaryKeyConstraint("roster_history_key", ["event_id", "line"])
    .execute();

  await db.schema
    .createTable("sent_reminders")
    .addColumn("event_id", "text", required)
    .addColumn("user_id", "text", required)
    .addColumn("start_at", "bigint", required)
    .addPrimaryKeyConstraint("sent_reminders_key", ["start_at", "event_id", "user_id"])
    .execute();

  for (const [table, name, columns] of INDEXES) {
    await db.schema.createIndex(`${table}_${name}`).on(table).columns(columns).execute();
  }
};
