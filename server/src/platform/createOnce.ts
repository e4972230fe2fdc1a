import type { Unit } from "./transaction";

/**
 * Runs `create`, which returns the new row's id, once for each client id. A repeat gets the first
 * id back, also when both are in flight.
 */
export async function createOnce(
  { db, now }: Unit,
  { userId, clientId }: { userId: string; clientId?: string },
  create: () => Promise<string>,
): Promise<string> {
  if (!clientId) return create();
  const receipt = await db
    .insertInto("writeReceipts")
    .values({ userId, clientId, createdAt: now })
    .onConflict((conflict) => conflict.columns(["userId", "clientId"]).doUpdateSet({ clientId }))
    .returning("resourceId")
    .executeTakeFirstOrThrow();
  if (receipt.resourceId) return receipt.resourceId;

  const resourceId = await create();
  await db
    .updateTable("writeReceipts")
    .set({ resourceId })
    .where("userId", "=", userId)
    .where("clientId", "=", clientId)
    .execute();
  return resourceId;
}
