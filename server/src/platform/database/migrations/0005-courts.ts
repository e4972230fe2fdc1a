import type { Step } from "./step";

export const createCourts: Step = async () => {};
