import type { ReactNode } from "react";
import { Icon, type IconName } from "./Icon";
import { Labelled, useControlStyles, type LabelledProps } from "./Labelled";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Props extends LabelledProps {
  /** What is chosen, in words. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export function PickerBox({
  text,
  placeholder = "Choose",
  icon = "chevron-down",
  onPress,
  ...frame
}: Props): ReactNode {
  const control = useControlStyles();
  return (
    <Labelled {...frame}>
      <Tappable
        aria-label={`${frame.label}: ${text ?? placeholder}`}
        onPress={onPress}
        style={[control.box, Boolean(frame.error) && control.invalid]}
      >
        <Text tone={text ? "text" : "secondary"} numberOfLines={1} style={{ flex: 1 }}>
          {text ?? placeholder}
        </Text>
        <Icon name={icon} size={18} tone="secondary" />
      </Tappable>
    </Labelled>
  );
}
