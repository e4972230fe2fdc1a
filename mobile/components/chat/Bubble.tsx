import { EVERYONE } from "@paddlerack/core/chat/mentions";
import type { ChatMessage, Quote } from "@paddlerack/core/chat/message";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Tappable, Text } from "@/components/ui";
import { fonts, space } from "@/constants/theme";
import { useBlockedIds } from "@/hooks/useBlockedIds";
import { themedStyles } from "@/hooks/useTheme";
import { isOnlyEmoji, previewOf, splitRichText } from "@/lib/chat/wording";
import { useChat } from "./ChatContext";
import { openLink, showMessage } from "./commands";

interface Props {
  message: Pick<ChatMessage, "text" | "quote" | "edited" | "pinned" | "deleted">;
  mine: boolean;
  /** The last bubble of a run points at its author. */
  tail: boolean;
  onLongPress?: () => void;
}

export function Bubble({
  message: { text, quote, edited, pinned, deleted },
  mine,
  tail,
  onLongPress,
}: Props): ReactNode {
  const styles = useStyles();
  const { myId, nameOf } = useChat();
  const pointing = tail && (mine ? styles.ownTail : styles.otherTail);

  if (deleted) {
    return (
      <View style={[styles.bubble, styles.deleted, pointing]}>
        <Text tone="secondary">Message deleted</Text>
      </View>
    );
  }
  if (isOnlyEmoji(text) && !quote && !edited && !pinned)
    return <Text style={styles.emoji}>{text}</Text>;

  const parts = splitRichText(text);
  const callsMe =
    !mine && parts.some((part) => "userId" in part && [myId, EVERYONE].includes(part.userId));
  const [ink, quiet, accent] = mine
    ? (["onGradient", "onGradient", "onGradient"] as const)
    : (["text", "secondary", "accent"] as const);
  return (
    <View
      style={[styles.bubble, mine ? styles.own : styles.other, callsMe && styles.callsMe, pointing]}
    >
      {quote && <QuoteBlock quote={quote} mine={mine} onLongPress={onLongPress} />}
      <Text tone={ink}>
        {parts.map((part, index) => {
          if ("text" in part) return part.text;
          if ("userId" in part) {
            return (
              <Text key={index} tone={accent} style={styles.mention}>
                @{part.userId === EVERYONE ? EVERYONE : nameOf(part.userId)}
              </Text>
            );
          }
          return (
            <Text
              key={index}
              role="link"
              tone={accent}
              style={styles.link}
              onPress={() => openLink(part.url)}
            >
              {part.url}
            </Text>
          );
        })}
      </Text>
      {(edited || pinned) && (
        <View style={styles.marks}>
          {pinned && <Icon name="pin" size={12} tone={quiet} />}
          <Text variant="meta" tone={quiet} style={styles.mark}>
            {[pinned && "Pinned", edited && "Edited"].filter(Boolean).join(" · ")}
          </Text>
        </View>
      )}
    </View>
  );
}

function QuoteBlock({
  quote,
  mine,
  onLongPress,
}: { quote: Quote } & Pick<Props, "mine" | "onLongPress">): ReactNode {
  const styles = useStyles();
  const { conversation, myId, nameOf } = useChat();
  const name = quote.userId === myId ? "You" : nameOf(quote.userId);
  const preview = useBlockedIds().has(quote.userId) ? "Hidden" : previewOf(quote, nameOf);
  return (
    <Tappable
      aria-label={`Go to the quoted message. ${name}: ${preview}`}
      style={[styles.quote, mine && styles.ownQuote]}
      onPress={() => void showMessage(conversation, quote.seq)}
      onLongPress={onLongPress}
    >
      <Text variant="caption" tone={mine ? "onGradient" : "accent"} numberOfLines={1}>
        {name}
      </Text>
      <Text variant="meta" tone={mine ? "onGradient" : "secondary"} numberOfLines={2}>
        {preview}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  bubble: {
    minWidth: 36,
    maxWidth: "100%",
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: 18,
  },
  own: { backgroundColor: colors.ownBubble },
  other: { backgroundColor: colors.otherBubble },
  callsMe: {
    backgroundColor: tones.accent.fill,
    boxShadow: `inset 0 0 0 1px ${tones.accent.border}`,
  },
  deleted: { borderWidth: 1, borderColor: colors.border, paddingVertical: space.sm - 1 },
  ownTail: { borderBottomRightRadius: 4 },
  otherTail: { borderBottomLeftRadius: 4 },
  emoji: { fontSize: 36, lineHeight: 46 },
  mention: { fontFamily: fonts.semibold },
  link: { textDecorationLine: "underline" },
  marks: {
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    alignSelf: "flex-end",
    marginTop: -2,
  },
  mark: { fontSize: 12, lineHeight: 14 },
  quote: {
    minHeight: 44,
    justifyContent: "center",
    marginHorizontal: -space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 5,
    borderRadius: 10,
    borderLeftWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  ownQuote: { borderColor: colors.onGradient, backgroundColor: "rgba(0, 0, 40, 0.25)" },
}));
