import type { ReactNode } from "react";
import { View } from "react-native";
import { fonts } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { DateTimeFieldProps } from "./DateTimeField";
import { Labelled, useControlStyles } from "./Labelled";

export function DateTimeField({
  mode,
  value,
  onChange,
  min,
  max,
  ...frame
}: DateTimeFieldProps): ReactNode {
  const { colors, dark } = useTheme();
  const control = useControlStyles();
  return (
    <Labelled {...frame}>
      <View style={[control.box, Boolean(frame.error) && control.invalid]}>
        <input
          type={mode}
          aria-label={frame.label}
          {...{ value, min, max }}
          onChange={(event) => onChange(event.target.value)}
          style={{
            width: "100%",
            minWidth: 0,
            height: 46,
            padding: 0,
            border: 0,
            background: "none",
            font: `16px ${fonts.regular}`,
            color: colors.text,
            colorScheme: dark ? "dark" : "light",
          }}
        />
      </View>
    </Labelled>
  );
}
