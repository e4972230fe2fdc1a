import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { radius, space, TOUCH_TARGET, type Theme } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Gradient } from "./Gradient";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";

type Variant = "primary" | "tonal" | "danger" | "success" | "warning" | "plain" | "glass";

export interface ButtonProps extends Omit<TappableProps, "children"> {
  label: string;
  variant?: Variant;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
}

function paint(
  { colors, tones }: Theme,
  variant: Variant,
): { text: string; fill?: string; border?: string } {
  if (variant === "primary") return { text: colors.onGradient };
  if (variant === "glass") return { text: colors.onGradient, fill: colors.glass };
  if (variant === "plain") return { text: colors.accent };
  if (variant === "tonal")
    return { text: colors.onTonal, fill: colors.tonal, border: tones.accent.border };
  return tones[variant];
}

export function Button({
  label,
  variant = "primary",
  icon,
  small,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { text, fill, border } = paint(useTheme(), variant);
  const Face = variant === "primary" ? Gradient : View;
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.target, style]}
      {...props}
    >
      <Face
        style={[
          styles.face,
          small && styles.small,
          { backgroundColor: fill },
          border !== undefined && { borderWidth: 1, borderColor: border },
        ]}
      >
        {busy ? (
          <ActivityIndicator size="small" color={text} aria-hidden />
        ) : (
          icon && <Icon name={icon} size={small ? 16 : 18} color={text} />
        )}
        <Text variant={small ? "label" : "strong"} center style={[styles.label, { color: text }]}>
          {label}
        </Text>
      </Face>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  face: {
    minHeight: 42,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 18,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  small: { minHeight: 36, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
