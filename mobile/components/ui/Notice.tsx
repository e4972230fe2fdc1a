import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A tinted line of explanation inside a screen. */
export function Notice({
  message,
  tone = "accent",
  icon = "information-circle",
  action,
}: Props): ReactNode {
  const { text, fill, border } = useTheme().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: fill, borderColor: border }]}>
      <Icon name={icon} color={text} />
      <Text variant="label" style={[styles.message, { color: text }]}>
        {message}
      </Text>
      {action && <Button small variant="tonal" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: space.sm },
});
