import type { ChatMessage } from "@paddlerack/core/chat/message";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Icon, Tappable, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { previewOf } from "@/lib/chat/wording";
import { useChat } from "./ChatContext";
import { showMessage } from "./commands";

/** Each tap goes to the pin on show and brings up the next. */
export function PinnedStrip({ pins }: { pins: ChatMessage[] }): ReactNode {
  const styles = useStyles();
  const { conversation, nameOf } = useChat();
  const [taps, setTaps] = useState(0);
  const index = taps % pins.length;
  const pin = pins[index];
  if (!pin) return null;
  return (
    <Tappable
      style={styles.strip}
      onPress={() => {
        setTaps(taps + 1);
        void showMessage(conversation, pin.seq);
      }}
    >
      <Icon name="pin" size={18} tone="accent" />
      <View style={styles.words}>
        <Text variant="caption" tone="accent">
          {pins.length > 1 ? `Pinned message ${index + 1} of ${pins.length}` : "Pinned message"}
        </Text>
        <Text variant="meta" numberOfLines={1}>
          {previewOf(pin, nameOf)}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  words: { flex: 1 },
}));
