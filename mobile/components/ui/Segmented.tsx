import { useEffect, useState, type ReactNode } from "react";
import { Animated, Platform, View, type StyleProp, type ViewStyle } from "react-native";
import { radius, space, TOUCH_TARGET } from "@/constants/theme";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { haptics } from "@/lib/haptics";
import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";
import type { Option, OptionProps } from "./options";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Props<Value> extends OptionProps<Value> {
  options: readonly (Option<Value> & { badge?: number })[];
  onGradient?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value extends string | number>({
  options,
  value,
  onChange,
  onGradient,
  style,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const index = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );
  const [position] = useState(() => new Animated.Value(index));
  const [width, setWidth] = useState(0);

  useEffect(() => {
    Animated.timing(position, {
      toValue: index,
      duration: 180,
      useNativeDriver: Platform.OS !== "web",
    }).start();
  }, [index, position]);

  const translateX = Animated.multiply(position, width / options.length);
  const idleColor = onGradient ? colors.onGradient : colors.secondary;
  return (
    <View
      role="tablist"
      style={[styles.track, onGradient && styles.glass, style]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Animated.View
        style={[styles.slider, { width: `${100 / options.length}%`, transform: [{ translateX }] }]}
      >
        <View style={styles.thumb} />
      </Animated.View>
      {options.map((option, at) => {
        const color = at === index ? colors.text : idleColor;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={at === index}
            style={styles.segment}
            onPress={() => {
              haptics.selection();
              onChange(option.value);
            }}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text
              variant="label"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={[styles.label, { color }]}
            >
              {option.label}
            </Text>
            <CountBadge count={option.badge ?? 0} />
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones, dark }) => ({
  track: {
    flexDirection: "row",
    borderRadius: radius.pill,
    backgroundColor: dark ? tones.neutral.fill : colors.border,
  },
  glass: { backgroundColor: colors.glass },
  slider: { position: "absolute", top: 0, bottom: 0, padding: 3 },
  thumb: {
    flex: 1,
    borderRadius: radius.pill,
    backgroundColor: dark ? colors.selected : colors.card,
  },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
}));
