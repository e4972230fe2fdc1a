import { randomUUID } from "node:crypto";
import type { CourtFields } from "@paddlerack/core/courts/court";
import { insertCourts } from "../courts/store";
import type { Context } from "../platform/context";
import { transact } from "../platform/transaction";

export const TEST_COURT: CourtFields = {
  name: "Larkspur Green",
  lat: 44.05,
  lng: -121.3,
  address: "1 Example Way",
  courtCount: 4,
  indoor: false,
  surface: "concrete",
};

/** Adds approved courts, in Oregon unless told otherwise, and gives their ids. */
export async function listCourts(
  { context }: { context: Context },
  ...courts: Partial<CourtFields>[]
): Promise<string[]> {
  const listed = courts.map((fields) => ({
    ...TEST_COURT,
    ...fields,
    id: randomUUID(),
    status: "approved" as const,
    source: "user" as const,
  }));
  await transact(context, (unit) => insertCourts(unit, listed));
  return listed.map(({ id }) => id);
}
