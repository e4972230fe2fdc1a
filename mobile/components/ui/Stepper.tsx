import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import { Field } from "./Field";
import { IconButton } from "./IconButton";
import { Labelled, type LabelledProps } from "./Labelled";

interface Props extends LabelledProps {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
}

/** A whole number, stepped or typed. */
export function Stepper({ value, onChange, min, max, step = 1, ...frame }: Props): ReactNode {
  // On the way to "12" comes "1", which may be out of range: it shows, but only until the blur.
  const [typed, setTyped] = useState<string | null>(null);
  const change = (next: number, text: string | null = null): void => {
    setTyped(text);
    onChange(Math.min(max, Math.max(min, next)));
  };
  return (
    <Labelled {...frame}>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          variant="accent"
          label={`Decrease ${frame.label}`}
          disabled={value <= min}
          onPress={() => change(value - step)}
        />
        <Field
          label={frame.label}
          hideLabel
          inputMode="numeric"
          selectTextOnFocus
          maxLength={String(max).length}
          value={typed ?? String(value)}
          onChangeText={(text) => /^\d*$/.test(text) && change(Number(text), text)}
          onBlur={() => setTyped(null)}
          containerStyle={styles.box}
          style={styles.number}
        />
        <IconButton
          icon="add"
          variant="accent"
          label={`Increase ${frame.label}`}
          disabled={value >= max}
          onPress={() => change(value + step)}
        />
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  box: { width: 76, flexShrink: 1 },
  number: { textAlign: "center" },
});
