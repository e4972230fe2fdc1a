import * as z from "zod";
import { accountRefusals } from "./accounts/refusals";
import { chatRefusals } from "./chat/refusals";
import { courtRefusals } from "./courts/refusals";
import { eventRefusals } from "./events/refusals";
import { groupRefusals } from "./groups/refusals";
import { leagueRefusals } from "./leagues/refusals";

/** Each code's HTTP status and its default wording, fit to show to a player. */
export const REFUSALS = {
  invalid_input: [400, "Some of that isn't valid."],
  signed_out: [401, "Please sign in again."],
  forbidden: [403, "You don't have permission to do that."],
  not_found: [404, "We couldn't find that. It may have been removed."],
  too_large: [413, "That is too large to send."],
  rate_limited: [429, "Too many tries. Wait a moment, then try again."],
  server_error: [500, "Something went wrong on the server. Try again."],
  unavailable: [503, "The server can't do that right now. Try again shortly."],
  ...accountRefusals,
  ...chatRefusals,
  ...courtRefusals,
  ...eventRefusals,
  ...groupRefusals,
  ...leagueRefusals,
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof REFUSALS;

export const refusalSchema = z.object({
  code: z.enum(Object.keys(REFUSALS) as RefusalCode[]),
  message: z.string(),
  /** Facts that a screen can act on. For `invalid_input`: a message for each field. */
  details: z.record(z.string(), z.unknown()).optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
