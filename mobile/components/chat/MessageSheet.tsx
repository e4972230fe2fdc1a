import { spellMentions } from "@paddlerack/core/chat/mentions";
import { REACTIONS, type ChatMessage, type ReactionEmoji } from "@paddlerack/core/chat/message";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Avatar, ListRow, Sheet, Tappable, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { previewOf, splitRichText } from "@/lib/chat/wording";
import { copyText } from "@/lib/copyText";
import { formatDayAndTime } from "@/lib/dates";
import { haptics } from "@/lib/haptics";
import { confirm } from "@/lib/prompts";
import { useChat, type OpenMessage } from "./ChatContext";
import { changeMessage, openLink, showMessage } from "./commands";
import { useSafetyActions } from "./useSafetyActions";

interface Props {
  opened: OpenMessage | null;
  messages: ChatMessage[];
  moderates: boolean;
  onEdit: (message: ChatMessage) => void;
  onClose: () => void;
}

type Action = Pick<Parameters<typeof ListRow>[0], "title" | "icon" | "destructive"> & {
  run: () => unknown;
};

/** What can be done with one message, or who reacted to it. Either follows the message live. */
export function MessageSheet({ opened, messages, moderates, onEdit, onClose }: Props): ReactNode {
  const styles = useStyles();
  const { conversation, myId, directory, nameOf, reply } = useChat();
  const { block, report } = useSafetyActions();
  // Kept, so that the sheet isn't empty while it slides away.
  const [shown, setShown] = useState(opened);
  if (opened && opened !== shown) setShown(opened);
  const message = shown && messages.find(({ seq }) => seq === shown.seq);
  if (!message) return null;

  const { seq, userId, text, quote, pinned, reactions = [] } = message;
  const mine = userId === myId;
  const name = nameOf(userId);

  function react(emoji: ReactionEmoji, on: boolean): void {
    haptics.selection();
    onClose();
    void changeMessage(conversation, seq, { kind: "react", emoji, on });
  }

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: "Delete this message?",
      message: "It is removed for everyone in the group.",
      confirmLabel: "Delete",
      destructive: true,
    });
    if (sure) await changeMessage(conversation, seq, { kind: "delete" });
  }

  // A phone's screen reader says a bubble as one piece, so its link and quote are offered here too.
  const link = splitRichText(text).find((part) => "url" in part);
  const actions: (Action | false | undefined)[] = [
    { title: "Reply", icon: "arrow-undo-outline", run: () => reply(message) },
    text !== "" && {
      title: "Copy text",
      icon: "copy-outline",
      run: () => copyText(spellMentions(text, nameOf)),
    },
    link && { title: "Open link", icon: "open-outline", run: () => openLink(link.url) },
    quote && {
      title: "Show original",
      icon: "return-up-back-outline",
      run: () => showMessage(conversation, quote.seq),
    },
    mine && text !== "" && { title: "Edit", icon: "pencil-outline", run: () => onEdit(message) },
    moderates && {
      title: pinned ? "Unpin" : "Pin",
      icon: "pin-outline",
      run: () => changeMessage(conversation, seq, { kind: "pin", pinned: !pinned }),
    },
    (mine || moderates) && {
      title: "Delete",
      icon: "trash-outline",
      destructive: true,
      run: remove,
    },
    !mine && {
      title: "Report",
      icon: "flag-outline",
      destructive: true,
      run: () => report(message),
    },
    !mine && {
      title: `Block ${name}`,
      icon: "ban-outline",
      destructive: true,
      run: () => block(userId, name),
    },
  ];

  const actionRows = actions.map(
    (action) =>
      action && (
        <ListRow
          key={action.title}
          {...action}
          trailing={null}
          onPress={() => {
            onClose();
            action.run();
          }}
        />
      ),
  );
  const reactorRows = reactions.flatMap(({ emoji, userIds }) =>
    userIds.map((id) => (
      <ListRow
        key={emoji + id}
        title={id === myId ? "You" : nameOf(id)}
        leading={<Avatar name={nameOf(id)} photoUrl={directory[id]?.photoUrl} size={36} />}
        trailing={<Text style={styles.emoji}>{emoji}</Text>}
      />
    )),
  );

  const showsReactors = shown.show === "reactions";
  return (
    <Sheet
      open={opened !== null && !message.deleted}
      onClose={onClose}
      title={showsReactors ? "Reactions" : mine ? "Your message" : name}
    >
      <View>
        <Text numberOfLines={2}>{previewOf(message, nameOf)}</Text>
        <Text variant="meta" tone="secondary">
          {formatDayAndTime(message.at)}
        </Text>
      </View>
      <View style={styles.picker}>
        {REACTIONS.map((emoji) => {
          const chosen = reactions.some(
            (reaction) => reaction.emoji === emoji && reaction.userIds.includes(myId),
          );
          return (
            <Tappable
              key={emoji}
              aria-label={chosen ? `Remove ${emoji}` : `React with ${emoji}`}
              style={[styles.choice, chosen && styles.chosen]}
              onPress={() => react(emoji, !chosen)}
            >
              <Text allowFontScaling={false} style={styles.emoji}>
                {emoji}
              </Text>
            </Tappable>
          );
        })}
      </View>
      <View>{showsReactors ? reactorRows : actionRows}</View>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  picker: {
    flexDirection: "row",
    justifyContent: "space-between",
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  choice: {
    width: 46,
    height: 46,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: tones.accent.border },
  emoji: { fontSize: 26, lineHeight: 34 },
}));
