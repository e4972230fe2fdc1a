import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { typography, type Theme, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type Ink = "text" | "secondary" | "onGradient" | Exclude<Tone, "neutral">;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Ink;
  center?: boolean;
}

export function inkColor({ colors, tones }: Theme, ink: Ink): string {
  return ink === "success" || ink === "warning" || ink === "danger" ? tones[ink].text : colors[ink];
}

export function Text({
  variant = "body",
  tone = "text",
  center,
  style,
  ...props
}: TextProps): ReactNode {
  const color = inkColor(useTheme(), tone);
  return (
    <NativeText
      maxFontSizeMultiplier={1.8}
      style={[typography[variant], { color }, center && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
