import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Labelled, Tappable } from "@/components/ui";
import { TOUCH_TARGET } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { haptics } from "@/lib/haptics";

const STARS = [1, 2, 3, 4, 5];

export function Stars({ value, size = 14 }: { value: number; size?: number }): ReactNode {
  const { colors } = useTheme();
  const halves = Math.round(value * 2) / 2;
  return (
    <View accessible role="img" aria-label={`${value} out of 5 stars`} style={styles.row}>
      {STARS.map((star) => (
        <Icon
          key={star}
          name={star <= halves ? "star" : star - 0.5 === halves ? "star-half" : "star-outline"}
          size={size}
          color={colors.star}
        />
      ))}
    </View>
  );
}

interface PickerProps {
  value: number;
  onChange: (stars: number) => void;
  error?: string;
}

export function StarPicker({ value, onChange, error }: PickerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Labelled label="Your rating" error={error}>
      <View role="radiogroup" aria-label="Your rating" style={styles.row}>
        {STARS.map((star) => (
          <Tappable
            key={star}
            role="radio"
            aria-label={star === 1 ? "1 star" : `${star} stars`}
            aria-checked={star === value}
            style={styles.target}
            onPress={() => {
              haptics.selection();
              onChange(star);
            }}
          >
            <Icon
              name={star <= value ? "star" : "star-outline"}
              size={34}
              color={star <= value ? colors.star : colors.secondary}
            />
          </Tappable>
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 2 },
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
