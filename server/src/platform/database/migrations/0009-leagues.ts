import type { Step } from "./step";

export const createLeagues: Step = async () => {};
