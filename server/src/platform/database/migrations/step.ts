import type { ColumnDefinitionBuilder, Kysely } from "kysely";

export type Engine = "sqlite" | "postgres";

/** Times are `bigint` milliseconds and ids are `text`, on both engines. */
export type Step = (db: Kysely<unknown>, engine: Engine) => Promise<void>;

type Column = ColumnDefinitionBuilder;

export const required = (column: Column): Column => column.notNull();

export const primary = (column: Column): Column => column.primaryKey().notNull();

/** A required reference to `table.id`, whose deletion takes this row with it. */
export const childOf =
  (table: string) =>
  (column: Column): Column =>
    column.notNull().references(`${table}.id`).onDelete("cascade");

export const bytesType = (engine: Engine): "blob" | "bytea" =>
  engine === "sqlite" ? "blob" : "bytea";
