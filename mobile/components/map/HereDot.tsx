import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { mapColors } from "@/constants/mapColors";
import { lightTheme } from "@/constants/theme";

const { here } = mapColors(false);

export function HereDot(): ReactNode {
  return (
    <View role="img" aria-label="Your location" style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 9, borderRadius: 18, backgroundColor: `${here}33`, pointerEvents: "none" },
  dot: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: lightTheme.colors.onGradient,
    backgroundColor: here,
  },
});
