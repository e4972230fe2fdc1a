import { useState, type ReactNode } from "react";
import { Pressable, StyleSheet, View, type ViewStyle } from "react-native";
import { IconButton } from "@/components/ui";
import type { MessageGesturesProps } from "./MessageGestures";
import { messageLayout } from "./messageLayout";

/** A finger holds the bubble. A mouse, a keyboard and a screen reader get a button beside it. */
export function MessageGestures({
  label,
  mine,
  onActions,
  children,
}: MessageGesturesProps): ReactNode {
  const [hovered, setHovered] = useState(false);
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[styles.line, mine && messageLayout.ownLine]}
      onPointerMove={({ nativeEvent }) => setHovered(nativeEvent.pointerType === "mouse")}
      onPointerLeave={() => setHovered(false)}
    >
      <Pressable
        tabIndex={-1}
        delayLongPress={300}
        onLongPress={onActions}
        style={[
          mine ? messageLayout.bubble : styles.besideAvatar,
          styles.bubble,
          !hovered && styles.held,
        ]}
      >
        {children}
      </Pressable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Actions for ${label}`}
        style={[styles.button, !hovered && !focused && styles.unseen]}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onPress={onActions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: "row", alignItems: "center" },
  bubble: { cursor: "auto", outlineWidth: 0 },
  besideAvatar: { maxWidth: "80%" },
  // Else a touch browser selects a word under the sheet.
  held: { userSelect: "none" } as ViewStyle,
  button: { height: 36 },
  unseen: { opacity: 0 },
});
