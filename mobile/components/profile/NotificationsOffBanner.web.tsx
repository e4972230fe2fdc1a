import type { ReactNode } from "react";

/** The web app shows notifications inside the page, which needs no permission. */
export function NotificationsOffBanner(): ReactNode {
  return null;
}
