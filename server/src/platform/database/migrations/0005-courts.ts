import { sql, type ColumnDefinitionBuilder, type Kysely } from "kysely";
import { BANDS_PER_DEGREE, TILES_PER_DEGREE } from "../tables/courts";
import { childOf, primary, required, type Engine, type Step } from "./step";

type Column = ColumnDefinitionBuilder;

const counter = (column: Column): Column => column.notNull().defaultTo(0);
const author = (column: Column): Column => column.references("users.id").onDelete("set null");
// Moderators type into these tables, so a slip is refused by the database itself.
const checked = (rule: string) => (column: Column) => column.notNull().check(sql.raw(rule));

/** Rounds a positive number down. Not every build of the sqlite3 console has `floor`. */
const floor = (engine: Engine, value: string): string =>
  engine === "sqlite" ? `cast(${value} as integer)` : `floor(${value})::integer`;

export const createCourts: Step = async (db, engine) => {
  const band = sql.raw(floor(engine, `(lat + 90) * ${BANDS_PER_DEGREE}`));
  await db.schema
    .createTable("courts")
    .addColumn("id", "text", primary)
    .addColumn("name", "text", required)
    .addColumn("search_name", "text", required)
    .addColumn("lat", "double precision", checked("lat between -90 and 90"))
    .addColumn("lng", "double precision", checked("lng between -180 and 180"))
    .addColumn("lat_band", "integer", (column) => column.generatedAlwaysAs(band).stored())
    .addColumn("address", "text", required)
    .addColumn("time_zone", "text", required)
    .addColumn("court_count", "integer", checked("court_count between 1 and 40"))
    .addColumn("indoor", "boolean", checked("indoor in (true, false)"))
    .addColumn(
      "surface",
      "text",
      checked("surface in ('concrete', 'asphalt', 'sport-court', 'other')"),
    )
    .addColumn("status", "text", checked("status in ('pending', 'approved', 'rejected')"))
    .addColumn("submitted_by", "text", author)
    .addColumn("source", "text", checked("source in ('user', 'osm')"))
    .addColumn("osm_id", "text", (column) => column.unique())
    .addColumn("imported", "text")
    .addColumn("rating_sum", "integer", counter)
    .addColumn("rating_count", "integer", counter)
    .addColumn("created_at", "bigint", required)
    .execute();

  await db.schema
    .createTable("court_words")
    .addColumn("word", engine === "sqlite" ? "text" : sql`text collate "C"`, required)
    .addColumn("court_id", "text", childOf("courts"))
    .addPrimaryKeyConstraint("court_words_key", ["word", "court_id"])
    .execute();

  await db.schema
    .createTable("court_tiles")
    .addColumn("level", "integer", required)
    .addColumn("y", "integer", required)
    .addColumn("x", "integer", required)
    .addColumn("indoor", "boolean", required)
    .addColumn("total", "integer", required)
    .addColumn("lat_sum", "double precision", required)
    .addColumn("lng_sum", "double precision", required)
    .addPrimaryKeyConstraint("court_tiles_key", ["level", "y", "x", "indoor"])
    .execute();

  await db.schema
    .createTable("reviews")
    .addColumn("id", "text", primary)
    .addColumn("court_id", "text", childOf("courts"))
    .addColumn("user_id", "text", author)
    .addColumn("stars", "integer", checked("stars between 1 and 5"))
    .addColumn("text", "text", required)
    .addColumn("hidden", "boolean", (column) =>
      checked("hidden in (true, false)")(column).defaultTo(false),
    )
    .addColumn("created_at", "bigint", required)
    .addColumn("updated_at", "bigint", required)
    .addUniqueConstraint("reviews_one_each", ["user_id", "court_id"])
    .execute();

  await db.schema
    .createTable("favorites")
    .addColumn("user_id", "text", childOf("users"))
    .addColumn("court_id", "text", childOf("courts"))
    .addColumn("created_at", "bigint", required)
    .addPrimaryKeyConstraint("favorites_key", ["user_id", "court_id"])
    .execute();

  const indexes: [string, string, string[]][] = [
    ["courts", "position", ["lat_band", "lng"]],
    ["court_words", "court", ["court_id"]],
    ["courts", "submitter", ["submitted_by"]],
    ["reviews", "court", ["court_id", "id"]],
    ["favorites", "court", ["court_id"]],
  ];
  for (const [table, name, columns] of indexes) {
    await db.schema.createIndex(`${table}_by_${name}`).on(table).columns(columns).execute();
  }

  await keepTally(db, engine, "reviews", "court_id, stars, hidden", tallyRating);
  await keepTally(db, engine, "courts", "lat, lng, indoor, status", tallyTiles);
};

/** A statement that adds a row to, or takes it from, some running totals. */
type Tally = (row: "old" | "new", sign: "+" | "-", engine: Engine) => string;

const tallyRating: Tally = (row, sign) => `
  update courts
  set rating_sum = rating_sum ${sign} ${row}.stars, rating_count = rating_count ${sign} 1
  where id = ${row}.court_id and not ${row}.hidden;`;

const tallyTiles: Tally = (row, sign, engine) => {
  const grids = TILES_PER_DEGREE.map((scale, level) => `(${level}, ${scale})`).join(", ");
  return `
    insert into court_tiles (level, y, x, indoor, total, lat_sum, lng_sum)
    select column1,
      ${floor(engine, `(${row}.lat + 90) * column2`)},
      ${floor(engine, `(${row}.lng + 180) * column2`)},
      ${row}.indoor, ${sign}1, ${sign}${row}.lat, ${sign}${row}.lng
    from (values ${grids}) as grids
    where ${row}.status = 'approved'
    on conflict (level, y, x, indoor) do update set
      total = court_tiles.total + excluded.total,
      lat_sum = court_tiles.lat_sum + excluded.lat_sum,
      lng_sum = court_tiles.lng_sum + excluded.lng_sum;`;
};

/** Triggers rather than server code, so that a change made in a database console counts too. */
async function keepTally(
  db: Kysely<unknown>,
  engine: Engine,
  table: string,
  columns: string,
  tally: Tally,
): Promise<void> {
  const [add, remove] = [tally("new", "+", engine), tally("old", "-", engine)];
  const triggers = [
    [`${table}_added`, "insert", add],
    [`${table}_changed`, `update of ${columns}`, remove + add],
    [`${table}_removed`, "delete", remove],
  ];
  for (const [name, change, body] of triggers) {
    const trigger = `create trigger ${name} after ${change} on ${table} for each row`;
    const statements =
      engine === "sqlite"
        ? [`${trigger} begin ${body} end`]
        : [
            `create function ${name}() returns trigger language plpgsql
             as $$ begin ${body} return null; end $$`,
            `${trigger} execute function ${name}()`,
          ];
    for (const statement of statements) await sql.raw(statement).execute(db);
  }
}
