import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** A smaller picture, for a card or a sheet. */
  compact?: boolean;
}

export function BlankState({ icon, title, message, action, compact }: Props): ReactNode {
  const styles = useStyles();
  const size = compact ? 64 : 120;
  return (
    <View style={styles.frame}>
      <View style={[styles.disc, { width: size, height: size }]}>
        <Icon name={icon} size={compact ? 32 : 64} tone="accent" />
      </View>
      <Text variant={compact ? "heading" : "title"} role="heading" center>
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" center>
          {message}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  frame: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.lg,
  },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: tones.accent.fill,
  },
  action: { marginTop: space.sm },
}));
