import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius, space, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  label: string;
  tone?: Tone | "glass";
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A small fact or state. It can't be tapped; a Chip can. */
export function Pill({ label, tone = "neutral", icon, style }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const { text, fill } =
    tone === "glass" ? { text: colors.onGradient, fill: colors.glass } : tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="caption" numberOfLines={1} style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
