import type { Step } from "./step";

export const createChat: Step = async () => {};
