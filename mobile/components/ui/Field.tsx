import { use, useState, type ReactNode, type Ref } from "react";
import { StyleSheet, View, type TextInput, type TextInputProps } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Labelled, useControlStyles, type LabelledProps } from "./Labelled";
import { TextInputContext } from "./TextInputContext";

export interface FieldProps extends LabelledProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** Sits inside the box, after the text. */
  trailing?: ReactNode;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  containerStyle,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactNode {
  const Input = use(TextInputContext);
  const { colors } = useTheme();
  const control = useControlStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Labelled {...{ label, hideLabel, hint, error, containerStyle }}>
      <View style={[control.box, focused && control.focused, Boolean(error) && control.invalid]}>
        {icon && <Icon name={icon} size={18} tone="secondary" />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={1.8}
          style={[control.value, styles.input, input.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 46,
    paddingVertical: 12,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: "top" },
});
