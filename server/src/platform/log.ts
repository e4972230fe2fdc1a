import { pino, type Logger } from "pino";
import type { Settings } from "./settings";

/** Logs go to standard error. Standard output is kept for what commands print. */
export function createLog(settings: Settings): Logger {
  // PostgreSQL quotes the offending row in an error's detail, and rows hold emails and codes.
  return pino({ level: settings.LOG_LEVEL, base: null, redact: ["err.detail"] }, process.stderr);
}
