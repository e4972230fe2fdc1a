import type { Migration } from "kysely";
import { createPlatform } from "./0001-platform";
import { createPhotos } from "./0002-photos";
import { createAccounts } from "./0003-accounts";
import { createNotifications } from "./0004-notifications";
import { createCourts } from "./0005-courts";
import { createGroups } from "./0006-groups";
import { createEvents } from "./0007-events";
import { createChat } from "./0008-chat";
import { createLeagues } from "./0009-leagues";
import type { Engine, Step } from "./step";

const STEPS: Record<string, Step> = {
  "0001-platform": createPlatform,
  "0002-photos": createPhotos,
  "0003-accounts": createAccounts,
  "0004-notifications": createNotifications,
  "0005-courts": createCourts,
  "0006-groups": createGroups,
  "0007-events": createEvents,
  "0008-chat": createChat,
  "0009-leagues": createLeagues,
};

export function migrations(engine: Engine): Record<string, Migration> {
  const named = Object.entries(STEPS).map(([name, step]): [string, Migration] => [
    name,
    { up: (db) => step(db, engine) },
  ]);
  return Object.fromEntries(named);
}
