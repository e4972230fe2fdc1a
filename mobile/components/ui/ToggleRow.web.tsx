import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { radius } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { ListRow } from "./ListRow";
import { Tappable } from "./Tappable";
import type { ToggleRow as PhoneToggleRow } from "./ToggleRow";

/** The browser's Switch is a second focusable control inside the row, so this one is drawn. */
export function ToggleRow({
  value,
  onChange,
  disabled,
  ...row
}: ComponentProps<typeof PhoneToggleRow>): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...row}
        trailing={
          <View style={[styles.track, value && styles.on]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { alignItems: "flex-end", backgroundColor: colors.selected },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.onGradient },
}));
