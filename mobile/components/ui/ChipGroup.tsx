import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import { Chip } from "./Chip";
import { Labelled, type LabelledProps } from "./Labelled";
import type { OptionProps } from "./options";

/** One choice among a few, all in view. */
export function ChipGroup<Value extends string | number>({
  options,
  value,
  onChange,
  ...frame
}: LabelledProps & OptionProps<Value>): ReactNode {
  return (
    <Labelled {...frame}>
      <View role="radiogroup" aria-label={frame.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
