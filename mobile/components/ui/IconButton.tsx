import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { cardShadow, radius, TOUCH_TARGET, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";

interface Props extends Omit<TappableProps, "children"> {
  icon: IconName;
  label: string;
  /** `glass` sits on a gradient, `raised` floats over a map, and a tone tints the disc. */
  variant?: "plain" | "glass" | "raised" | "filled" | Tone;
  color?: string;
  busy?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = "plain",
  color,
  busy,
  disabled,
  style,
  ...props
}: Props): ReactNode {
  const { colors, tones } = useTheme();
  const { text, fill } = {
    ...tones,
    plain: { text: colors.secondary, fill: undefined },
    glass: { text: colors.onGradient, fill: colors.glass },
    raised: { text: colors.accent, fill: colors.card },
    filled: { text: colors.onGradient, fill: colors.selected },
  }[variant];
  return (
    <Tappable
      aria-label={label}
      disabled={disabled || busy}
      style={[styles.disc, { backgroundColor: fill }, variant === "raised" && cardShadow, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={text} aria-hidden />
      ) : (
        <Icon name={icon} size={22} color={color ?? text} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
