import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, space } from "@/constants/theme";
import { Gradient } from "./Gradient";

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the title's row; use the `glass` variants. */
  actions?: ReactNode;
  /** Below the title, still on the gradient. */
  children?: ReactNode;
}

/** The gradient behind a header, reaching under the status bar. */
export function HeaderFrame({
  rounded,
  children,
}: {
  rounded?: boolean;
  children: ReactNode;
}): ReactNode {
  const paddingTop = useSafeAreaInsets().top + (rounded ? space.gutter : space.sm);
  return (
    <Gradient kind="header" style={[styles.frame, rounded && styles.rounded, { paddingTop }]}>
      {useIsFocused() && <StatusBar style="light" />}
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.md },
  rounded: {
    paddingBottom: 20,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
});
