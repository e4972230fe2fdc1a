import type { ReactNode } from "react";

/** Apple's sign-in sheet exists only on iOS: see the `.ios` file. */
export function AppleButton(): ReactNode {
  return null;
}
