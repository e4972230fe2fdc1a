import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In place of an icon: an avatar, say. */
  leading?: ReactNode;
  /** In place of the chevron, and outside the row's own tap area, so it may hold buttons. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  destructive,
  disabled,
  onPress,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const Main = onPress ? Tappable : View;
  return (
    <View style={styles.row}>
      <Main style={styles.main} {...(onPress && { onPress, disabled })}>
        {leading}
        {icon && (
          <View style={[styles.tile, destructive && styles.dangerTile]}>
            <Icon name={icon} tone={destructive ? "danger" : "accent"} />
          </View>
        )}
        <View style={styles.words}>
          <Text variant="strong" tone={destructive ? "danger" : "text"} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="meta" tone="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {onPress && trailing === undefined && (
          <Icon name="chevron-forward" size={18} tone="secondary" />
        )}
      </Main>
      {trailing}
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: 6,
  },
  words: { flex: 1 },
  tile: {
    width: 36,
    height: 36,
    borderRadius: radius.field,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: tones.accent.fill,
  },
  dangerTile: { backgroundColor: tones.danger.fill },
}));
