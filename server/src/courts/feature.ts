import type { Feature } from "../platform/feature";

export const courts: Feature = {};
