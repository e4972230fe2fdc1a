import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { cardShadow, radius, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Props extends ViewProps {
  title?: string;
  onPress?: () => void;
}

export function Card({ title, onPress, style, children, ...props }: Props): ReactNode {
  const styles = useStyles();
  const Surface = onPress ? Tappable : View;
  return (
    <Surface style={[styles.card, style]} {...(onPress && { onPress })} {...props}>
      {title !== undefined && (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </Surface>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...cardShadow,
  },
}));
