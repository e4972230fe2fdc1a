import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui";

const SIZE = 40;

/** A pin whose tip is on the middle of its parent. */
export function CenterPin(): ReactNode {
  return (
    <View style={styles.frame}>
      <Icon name="location-sharp" size={SIZE} tone="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFillObject,
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: SIZE - 4,
    pointerEvents: "none",
  },
});
