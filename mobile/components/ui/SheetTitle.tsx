import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export function SheetTitle({ title, onClose }: { title: string; onClose: () => void }): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -space.sm,
    marginBottom: -space.sm,
  },
  title: { flex: 1 },
});
