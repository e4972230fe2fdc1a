import { AccessibilityInfo } from "react-native";

/** Has a screen reader say what changed. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
