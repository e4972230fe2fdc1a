import * as z from "zod";

// NUL and lone surrogates: PostgreSQL refuses the one and both engines mangle the other.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Counts code points, so that most emoji are one character. */
export function characterCount(value: string): number {
  return [...value].length;
}

/** Text that a person typed. Every free string from a client goes through this. */
export function typedText(min: number, max: number): z.ZodString {
  const tooShort = min === 1 ? "This can't be empty" : `Use at least ${min} characters`;
  return z
    .string()
    .trim()
    .refine((value) => !UNSTORABLE.test(value), "This holds a character that can't be saved")
    .refine((value) => characterCount(value) >= min, tooShort)
    .refine((value) => characterCount(value) <= max, `Use at most ${max} characters`);
}

/** The form in which text is searched and compared: no case, no accents. */
export function foldText(value: string): string {
  return value.normalize("NFKD").replace(/\p{M}/gu, "").toLowerCase();
}

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, "Not a valid id");
export const idParamsSchema = z.object({ id: idSchema });

/** Made by the client for each write, so that a retry can't do it twice. */
export const clientIdSchema = z.guid();

export const instantSchema = z.iso.datetime({ offset: true });
export const localDateSchema = z.iso.date();

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export interface Page<Item> {
  items: Item[];
  /** Pass it back as `?cursor=` for the next page; null on the last. */
  cursor: string | null;
}

export function pageSchema<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), cursor: z.string().nullable() });
}
