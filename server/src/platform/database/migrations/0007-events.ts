import type { Step } from "./step";

export const createEvents: Step = async () => {};
