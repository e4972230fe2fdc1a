import { accounts } from "./accounts/feature";
import { billing } from "./billing/feature";
import { chat } from "./chat/feature";
import { courts } from "./courts/feature";
import { events } from "./events/feature";
import { groups } from "./groups/feature";
import { leagues } from "./leagues/feature";
import { notifications } from "./notifications/feature";
import { photos } from "./photos/feature";
import type { Feature } from "./platform/feature";
import { housekeeping } from "./platform/housekeeping";

export const FEATURES: Feature[] = [
  housekeeping,
  photos,
  accounts,
  notifications,
  billing,
  courts,
  groups,
  events,
  chat,
  leagues,
];
