import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, IconButton, Text, type IconName } from "@/components/ui";
import { space } from "@/constants/theme";

interface Props {
  icon: IconName;
  title: string;
  preview: string;
  cancelLabel: string;
  onCancel: () => void;
}

/** The message being answered or edited. */
export function ComposerStrip({ icon, title, preview, cancelLabel, onCancel }: Props): ReactNode {
  return (
    <View style={styles.strip}>
      <Icon name={icon} tone="accent" />
      <View style={styles.words}>
        <Text variant="caption" tone="accent" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="meta" tone="secondary" numberOfLines={1}>
          {preview}
        </Text>
      </View>
      <IconButton icon="close" label={cancelLabel} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", alignItems: "center", gap: space.gutter, paddingLeft: space.md },
  words: { flex: 1 },
});
