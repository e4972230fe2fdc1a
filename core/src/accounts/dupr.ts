import * as z from "zod";

const DUPR_MESSAGE = "A DUPR is a number from 2.000 to 8.000, with up to 3 decimals";

/** A rating as a number, or as typed: `3.5`, `3,5` or ` 3.500 `. */
export const duprSchema = z
  .union([z.number(), z.string()], DUPR_MESSAGE)
  .transform((typed) => String(typed).trim().replace(",", "."))
  .pipe(z.string().regex(/^\d(\.\d{0,3})?$/, DUPR_MESSAGE))
  .transform(Number)
  .pipe(z.number().min(2, DUPR_MESSAGE).max(8, DUPR_MESSAGE));

/** Ratings are stored and compared as whole thousandths. */
export function toThousandths(dupr: number | null): number | null {
  return dupr === null ? null : Math.round(dupr * 1000);
}

export function fromThousandths(thousandths: number | null): number | null {
  return thousandths === null ? null : thousandths / 1000;
}

export function formatDupr(dupr: number | null): string {
  return dupr === null ? "—" : dupr.toFixed(3);
}
