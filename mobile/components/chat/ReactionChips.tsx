import type { ChatMessage } from "@paddlerack/core/chat/message";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Tappable, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { useChat } from "./ChatContext";
import { messageLayout } from "./messageLayout";

export function ReactionChips({
  message: { seq, reactions = [] },
  mine,
}: {
  message: ChatMessage;
  mine: boolean;
}): ReactNode {
  const styles = useStyles();
  const { myId, open } = useChat();
  if (reactions.length === 0) return null;
  const tally = reactions.map(({ emoji, userIds }) => `${emoji} ${userIds.length}`).join(", ");
  return (
    <Tappable
      aria-label={`Reactions: ${tally}`}
      hitSlop={space.sm}
      style={[styles.chips, mine ? styles.own : messageLayout.indent]}
      onPress={() => open({ seq, show: "reactions" })}
    >
      {reactions.map(({ emoji, userIds }) => (
        <View key={emoji} style={[styles.chip, userIds.includes(myId) && styles.chosen]}>
          <Text variant="label">
            {emoji} {userIds.length}
          </Text>
        </View>
      ))}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignSelf: "flex-start",
    gap: space.xs,
    marginTop: -space.xs,
    paddingHorizontal: 6,
    paddingBottom: space.xs,
  },
  own: { alignSelf: "flex-end" },
  chip: {
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: tones.accent.fill },
}));
