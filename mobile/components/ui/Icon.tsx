import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { useTheme } from "@/hooks/useTheme";
import { inkColor, type Ink } from "./Text";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Ink;
  color?: string;
}

/** Decoration: the control or the text beside it carries the label. */
export function Icon({ name, size = 20, tone = "text", color }: Props): ReactNode {
  const theme = useTheme();
  return <Ionicons name={name} size={size} color={color ?? inkColor(theme, tone)} aria-hidden />;
}
