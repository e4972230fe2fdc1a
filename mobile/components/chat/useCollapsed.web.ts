import { useIsFocused } from "@react-navigation/native";

/** A covered screen is `display: none`, where a list would measure each row as nothing. */
export function useCollapsed(): boolean {
  return !useIsFocused();
}
