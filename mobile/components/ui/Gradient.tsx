import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import type { Theme } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export function Gradient({
  kind = "brand",
  ...props
}: ViewProps & { kind?: keyof Theme["gradients"] }): ReactNode {
  const colors = useTheme().gradients[kind];
  return <LinearGradient colors={colors} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...props} />;
}
