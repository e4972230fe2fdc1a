import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui";
import { radius } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { formatInstant } from "@/lib/dates";

/** Decoration: the words beside it give the date. */
export function DateTile({ at, timeZone }: { at: Date | string; timeZone?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="caption" tone="accent" allowFontScaling={false}>
        {formatInstant(at, { month: "short", timeZone }).toUpperCase()}
      </Text>
      <Text variant="heading" allowFontScaling={false}>
        {formatInstant(at, { day: "numeric", timeZone })}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  tile: {
    width: 46,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: tones.accent.border,
    backgroundColor: tones.accent.fill,
  },
}));
