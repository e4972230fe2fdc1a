import { useIsFocused } from "@react-navigation/native";
import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { goBack } from "@/lib/goBack";
import { HeaderFrame, type HeaderProps } from "./HeaderFrame";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface Props extends HeaderProps {
  /** Where Back leads when a link opened this screen. */
  fallback?: Href;
  /** Between Back and the title: an avatar, say. */
  leading?: ReactNode;
  rounded?: boolean;
}

export function StackHeader({
  title,
  subtitle,
  actions,
  children,
  fallback,
  leading,
  rounded,
}: Props): ReactNode {
  useAndroidBack(useIsFocused(), () => {
    goBack(fallback);
    return true;
  });
  return (
    <HeaderFrame rounded={rounded}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Back"
          variant="glass"
          onPress={() => goBack(fallback)}
        />
        {leading}
        <View style={styles.words}>
          {title ? (
            <Text
              variant={subtitle ? "heading" : "title"}
              tone="onGradient"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="meta" tone="onGradient" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1, paddingLeft: space.xs },
});
