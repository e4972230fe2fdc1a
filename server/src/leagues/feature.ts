import type { Feature } from "../platform/feature";

export const leagues: Feature = {};
