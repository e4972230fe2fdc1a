import type { Step } from "./step";

export const createPhotos: Step = async () => {};
