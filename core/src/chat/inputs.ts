import * as z from "zod";
import { characterCount, clientIdSchema, idSchema, typedText } from "../fields";
import { mentionedIds, replaceMentions } from "./mentions";
import { REACTIONS } from "./message";

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_MENTIONS = 64;
export const MAX_PINS = 10;
export const MAX_PAGE_SIZE = 500;
export const MAX_PEOPLE_PER_LOOKUP = 100;

const BLANK_MESSAGE = "Write something first";
const BLANK = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;

/** A mention counts as one character, however long its id or name. */
export function messageLength(text: string): number {
  return characterCount(replaceMentions(text, () => "@"));
}

/** Nothing to see: only spaces and invisible characters. */
export function isBlank(text: string): boolean {
  return BLANK.test(text);
}

const textSchema = typedText(0, Infinity)
  .refine(
    (text) => messageLength(text) <= MAX_MESSAGE_LENGTH,
    `Use at most ${MAX_MESSAGE_LENGTH} characters`,
  )
  .refine(
    (text) => mentionedIds(text).length <= MAX_MENTIONS,
    `Mention at most ${MAX_MENTIONS} people`,
  );

/** A `seq` or a `rev`. */
export const counterSchema = z.int32().min(0);
const counterInUrlSchema = z.coerce.number<string | number>().pipe(counterSchema);
const limitSchema = counterInUrlSchema.pipe(z.number().min(1));

export const draftSchema = z
  .object({
    clientId: clientIdSchema,
    text: textSchema.default(""),
    replyToSeq: counterSchema.optional(),
    /** Makes it a game card, which needs no text. */
    eventId: idSchema.optional(),
  })
  .refine((draft) => draft.eventId || !isBlank(draft.text), {
    path: ["text"],
    message: BLANK_MESSAGE,
  });
export type Draft = z.infer<typeof draftSchema>;

export const sendSchema = draftSchema.safeExtend({ channelId: idSchema });
export type SendInput = z.input<typeof sendSchema>;

export const editSchema = z.object({
  text: textSchema.refine((text) => !isBlank(text), BLANK_MESSAGE),
});

export const reactSchema = z.object({ emoji: z.enum(REACTIONS), on: z.boolean() });
export type ReactInput = z.infer<typeof reactSchema>;

export const pinSchema = z.object({ pinned: z.boolean() });
export const muteSchema = z.object({ muted: z.boolean() });
export const readSchema = z.object({ seq: counterSchema });

export const REPORT_REASONS = ["spam", "harassment", "inappropriate", "other"] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS).default("other"),
  note: typedText(0, 500).default(""),
});
export type ReportInput = z.infer<typeof reportSchema>;

export const messageParamsSchema = z.object({ id: idSchema, seq: counterInUrlSchema });

/** With none of the four positions, the newest page. */
export const pageQuerySchema = z
  .object({
    before: counterInUrlSchema.optional(),
    after: counterInUrlSchema.optional(),
    around: counterInUrlSchema.optional(),
    since: counterInUrlSchema.optional(),
    limit: limitSchema.default(50),
  })
  .refine(
    ({ before, after, around, since }) =>
      [before, after, around, since].filter((position) => position !== undefined).length <= 1,
    "Give only one of before, after, around and since",
  );
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const searchQuerySchema = z.object({
  q: typedText(1, 100),
  before: counterInUrlSchema.optional(),
  limit: limitSchema.default(30),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const peopleQuerySchema = z.object({
  ids: z
    .string()
    .transform((ids) => ids.split(","))
    .pipe(z.array(idSchema).max(MAX_PEOPLE_PER_LOOKUP)),
});
