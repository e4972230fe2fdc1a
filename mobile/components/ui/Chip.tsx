import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, TOUCH_TARGET } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";

interface Props extends Omit<TappableProps, "children"> {
  label: string;
  /** Makes it a checkbox, or with `role="radio"` one of a set. Leave it out for an action. */
  selected?: boolean;
  icon?: IconName;
}

export function Chip({ label, selected, icon, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  const tone = selected ? "onGradient" : "text";
  return (
    <Tappable
      role={selected === undefined ? "button" : "checkbox"}
      aria-label={label}
      aria-checked={selected}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.face, selected && styles.selected]}>
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    justifyContent: "center",
  },
  face: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.selected },
  label: { flexShrink: 1 },
}));
