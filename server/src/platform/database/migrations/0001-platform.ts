import { sql } from "kysely";
import { primary, required, type Step } from "./step";

export const createPlatform: Step = async (db, engine) => {
  await db.schema
    .createTable("write_receipts")
    .addColumn("user_id", "text", required)
    .addColumn("client_id", "text", required)
    .addColumn("resource_id", "text")
    .addColumn("created_at", "bigint", required)
    .addPrimaryKeyConstraint("write_receipts_key", ["user_id", "client_id"])
    .execute();

  await db.schema
    .createTable("rate_windows")
    .addColumn("key", "text", primary)
    .addColumn("used", "integer", required)
    .addColumn("resets_at", "bigint", required)
    .execute();

  if (engine === "postgres") {
    // The socket.io adapter parks relays here when they are too large for NOTIFY.
    await sql`create unlogged table socket_io_attachments (
      id bigserial primary key, created_at timestamptz default now(), payload bytea
    )`.execute(db);
  }
};
