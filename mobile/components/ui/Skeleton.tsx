import { useEffect, useState, type ReactNode } from "react";
import { Animated, Platform, type StyleProp, type ViewStyle } from "react-native";
import { radius, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";

interface Props {
  count?: number;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** Pulsing cards in the place of what is loading. */
export function Skeleton({ count = 3, height = 96, style }: Props): ReactNode {
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== "web" });
    const pulse = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.stack, { opacity }, style]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Animated.View key={index} style={[styles.card, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stack: { gap: space.md },
  card: { borderRadius: radius.card, backgroundColor: colors.skeleton },
}));
