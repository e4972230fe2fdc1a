import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { NotificationBell } from "@/components/notifications/NotificationBell";
import { space } from "@/constants/theme";
import { HeaderFrame, type HeaderProps } from "./HeaderFrame";
import { Text } from "./Text";

export function TabHeader({ title, subtitle, actions, children }: HeaderProps): ReactNode {
  return (
    <HeaderFrame rounded>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text
            variant="display"
            tone="onGradient"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="meta" tone="onGradient">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
        <NotificationBell />
      </View>
      {children}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1, paddingLeft: space.xs },
});
