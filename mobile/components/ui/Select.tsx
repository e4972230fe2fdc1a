import { Picker } from "@react-native-picker/picker";
import { useState, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { Button } from "./Button";
import { Labelled, useControlStyles, type LabelledProps } from "./Labelled";
import type { OptionProps } from "./options";
import { PickerBox } from "./PickerBox";
import { Sheet } from "./Sheet";

/** The system's picker: a dropdown on Android and the web, and a wheel in a sheet on iOS. */
export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  ...frame
}: LabelledProps & OptionProps<Value>): ReactNode {
  const { colors } = useTheme();
  const control = useControlStyles();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const isWheel = Platform.OS === "ios";

  const picker = (
    <Picker
      accessibilityLabel={frame.label}
      selectedValue={chosen ? String(chosen.value) : ""}
      onValueChange={(picked) => {
        const option = options.find((each) => String(each.value) === picked);
        if (option) onChange(option.value);
      }}
      dropdownIconColor={colors.secondary}
      itemStyle={{ color: colors.text }}
      style={!isWheel && [control.value, styles.dropdown, { backgroundColor: colors.field }]}
    >
      {!chosen && <Picker.Item label="Choose" value="" />}
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <Labelled {...frame}>
        <View style={[control.box, Boolean(frame.error) && control.invalid]}>{picker}</View>
      </Labelled>
    );
  }
  return (
    <>
      <PickerBox {...frame} text={chosen?.label} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={frame.label} dragContent={false}>
        {picker}
        <Button label="Done" onPress={() => setOpen(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ dropdown: { minHeight: 46, borderWidth: 0 } });
