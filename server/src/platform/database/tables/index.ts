import type { Kysely } from "kysely";
import type { PlatformTables } from "./platform";
import type { PhotosTables } from "./photos";
import type { AccountsTables } from "./accounts";
import type { NotificationsTables } from "./notifications";
import type { CourtsTables } from "./courts";
import type { GroupsTables } from "./groups";
import type { EventsTables } from "./events";
import type { ChatTables } from "./chat";
import type { LeaguesTables } from "./leagues";

export type Tables = PlatformTables &
  PhotosTables &
  AccountsTables &
  NotificationsTables &
  CourtsTables &
  GroupsTables &
  EventsTables &
  ChatTables &
  LeaguesTables;

/** The pool or a transaction: queries take either. */
export type Database = Kysely<Tables>;
