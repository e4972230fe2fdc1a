import type { ReactNode } from "react";

/** Work that runs on every screen once someone is signed in with a finished profile. */
export function Watchers(): ReactNode {
  // One hook call for each feature.
  return null;
}
