import { bytesType, primary, required, type Step } from "./step";

export const createPhotos: Step = async (db, engine) => {
  await db.schema
    .createTable("photos")
    .addColumn("id", "text", primary)
    .addColumn("bytes", bytesType(engine), required)
    .addColumn("created_at", "bigint", required)
    .execute();
};
