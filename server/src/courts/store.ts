import type { Court, CourtFields } from "@paddlerack/core/courts/court";
import { searchKey, timeZoneAt } from "../places";
import { chunks } from "../platform/database/chunks";
import type { Database } from "../platform/database/tables";
import type { Unit } from "../platform/transaction";

export interface NewCourt extends CourtFields, Pick<Court, "id" | "status" | "source"> {
  submittedBy?: string;
  osmId?: string | null;
  imported?: string;
}

async function indexNames(
  db: Database,
  courts: { id: string; searchName: string }[],
): Promise<void> {
  const words = courts.flatMap(({ id, searchName }) =>
    [...new Set(searchName.split(" "))].map((word) => ({ word, courtId: id })),
  );
  for (const rows of chunks(words)) await db.insertInto("courtWords").values(rows).execute();
}

export async function insertCourts({ db, now }: Unit, courts: NewCourt[]): Promise<void> {
  const rows = courts.map((court) => ({
    ...court,
    searchName: searchKey(court.name),
    timeZone: timeZoneAt(court),
    createdAt: now,
  }));
  for (const some of chunks(rows)) await db.insertInto("courts").values(some).execute();
  await indexNames(db, rows);
}

export async function updateCourt(
  { db }: Unit,
  id: string,
  changes: Partial<CourtFields> & Pick<NewCourt, "imported">,
): Promise<void> {
  const searchName = changes.name && searchKey(changes.name);
  await db
    .updateTable("courts")
    .set({ ...changes, searchName })
    .where("id", "=", id)
    .execute();
  if (searchName === undefined) return;
  await db.deleteFrom("courtWords").where("courtId", "=", id).execute();
  await indexNames(db, [{ id, searchName }]);
}
