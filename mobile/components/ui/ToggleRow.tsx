import type { ReactNode } from "react";
import { Switch, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { ListRow, type ListRowProps } from "./ListRow";
import { Tappable } from "./Tappable";

interface Props extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "disabled"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the system's own is smaller than a thumb. */
export function ToggleRow({ value, onChange, disabled, ...row }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Tappable
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...row}
        trailing={
          <View aria-hidden style={{ pointerEvents: "none" }}>
            <Switch
              value={value}
              thumbColor={colors.onGradient}
              trackColor={{ true: colors.selected, false: colors.outline }}
            />
          </View>
        }
      />
    </Tappable>
  );
}
