import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius, space, typography } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { Text } from "./Text";

export interface LabelledProps {
  label: string;
  /** Leaves the label to screen readers, as for a search box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** The frame of any form control: label above, error or hint below. */
export function Labelled({
  label,
  hideLabel,
  hint,
  error,
  containerStyle,
  children,
}: LabelledProps & { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.frame, containerStyle]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="meta" tone="danger" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="meta" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });

/** The filled box that text fields, selects and date fields share. */
export const useControlStyles = themedStyles(({ colors, tones }) => ({
  box: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: tones.danger.text },
  // Below 16, Safari on iPhone zooms the page whenever a field takes the focus.
  value: {
    flex: 1,
    minWidth: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    color: colors.text,
  },
}));
