import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { radius } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { Text } from "./Text";

interface Props {
  count: number;
  muted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Draws nothing at zero. */
export function CountBadge({ count, muted, style }: Props): ReactNode {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, muted && styles.muted, style]}>
      <Text
        variant="caption"
        tone={muted ? "text" : "onGradient"}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.badge,
    pointerEvents: "none",
  },
  muted: { backgroundColor: colors.outline },
}));
