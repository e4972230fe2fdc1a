import { isBlank, MAX_MESSAGE_LENGTH, messageLength } from "@paddlerack/core/chat/inputs";
import type { ChatMessage } from "@paddlerack/core/chat/message";
import { memo, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import { View, type TextInput } from "react-native";
import { GamePickerSheet } from "@/components/events/GamePickerSheet";
import { IconButton, Text } from "@/components/ui";
import { space, TOUCH_TARGET, typography } from "@/constants/theme";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import {
  completeMention,
  decodeDraft,
  EMPTY_DRAFT,
  encodeDraft,
  suggestMentions,
  type Draft,
  type Mentionable,
} from "@/lib/chat/draft";
import { previewOf, quoteOf } from "@/lib/chat/wording";
import { newClientId } from "@/lib/clientId";
import { unsentChanged } from "@/slices/chatUnsent";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useChat } from "./ChatContext";
import { changeMessage } from "./commands";
import { ComposerInput } from "./ComposerInput";
import { ComposerStrip } from "./ComposerStrip";
import { MentionSuggestions } from "./MentionSuggestions";

export interface ComposerHandle {
  reply: (message: ChatMessage) => void;
  edit: (message: ChatMessage) => void;
}

interface Props {
  ref: Ref<ComposerHandle>;
  groupId: string;
  channelId: string;
  mentionable: Mentionable[];
}

const COUNTER_FROM = MAX_MESSAGE_LENGTH - 200;

/** Holds its own text, so that typing redraws nothing else. An edit leaves the draft as it was. */
export const Composer = memo(function Composer({
  ref,
  groupId,
  channelId,
  mentionable,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { conversation, myId, nameOf } = useChat();
  const input = useRef<TextInput>(null);
  const kept =
    useAppSelector((state) => state.chatUnsent.channels[channelId]?.draft) ?? EMPTY_DRAFT;
  const [editing, setEditing] = useState<{ message: ChatMessage; draft: Draft } | null>(null);
  const [selectionEnd, setSelectionEnd] = useState(Infinity);
  const [pickingGame, setPickingGame] = useState(false);

  const draft = editing?.draft ?? kept;
  const caret = Math.min(selectionEnd, draft.text.length);
  const suggestions = suggestMentions(draft.text, caret, mentionable);
  const text = encodeDraft(draft, mentionable);
  const room = MAX_MESSAGE_LENGTH - messageLength(text);
  const sendable = !isBlank(text) && room >= 0;

  const keep = (next: Draft): void => void dispatch(unsentChanged({ channelId, draft: next }));
  const write = (next: Draft): void =>
    editing ? setEditing({ ...editing, draft: next }) : keep(next);
  // A browser's sheet hands the focus back to its opener as it closes.
  const focusSoon = (): void => void requestAnimationFrame(() => input.current?.focus());

  useImperativeHandle(ref, () => ({
    reply(message) {
      setEditing(null);
      keep({ ...kept, quote: quoteOf(message) });
      focusSoon();
    },
    edit(message) {
      setEditing({ message, draft: decodeDraft(message.text, nameOf) });
      focusSoon();
    },
  }));

  function mention(person: Mentionable): void {
    const completed = completeMention(draft, caret, person);
    write(completed);
    setSelectionEnd(caret + completed.text.length - draft.text.length);
    input.current?.focus();
  }

  async function submit(): Promise<void> {
    if (!sendable) return;
    input.current?.focus();
    if (!editing) {
      conversation.send({ clientId: newClientId(), text, quote: draft.quote });
      return keep(EMPTY_DRAFT);
    }
    setEditing(null);
    if (text === editing.message.text) return;
    const saved = await changeMessage(conversation, editing.message.seq, { kind: "edit", text });
    if (!saved) setEditing((current) => current ?? editing);
  }

  return (
    <View style={styles.composer}>
      <MentionSuggestions people={suggestions} onPick={mention} />
      {editing && (
        <ComposerStrip
          icon="pencil"
          title="Editing"
          preview={previewOf(editing.message, nameOf)}
          cancelLabel="Cancel edit"
          onCancel={() => setEditing(null)}
        />
      )}
      {draft.quote && (
        <ComposerStrip
          icon="arrow-undo"
          title={`Replying to ${draft.quote.userId === myId ? "yourself" : nameOf(draft.quote.userId)}`}
          preview={previewOf(draft.quote, nameOf)}
          cancelLabel="Cancel reply"
          onCancel={() => keep({ ...kept, quote: undefined })}
        />
      )}
      {MAX_MESSAGE_LENGTH - room >= COUNTER_FROM && (
        <Text
          variant="caption"
          tone={room < 0 ? "danger" : "secondary"}
          aria-live="polite"
          style={styles.counter}
        >
          {room < 0 ? `${-room} over the limit` : `${room} left`}
        </Text>
      )}
      <View style={styles.row}>
        <IconButton
          icon="calendar-outline"
          label="Share a game"
          color={colors.accent}
          onPress={() => setPickingGame(true)}
        />
        <ComposerInput
          ref={input}
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.secondary}
          maxFontSizeMultiplier={1.8}
          style={styles.input}
          value={draft.text}
          onChangeText={(typed) => {
            write({ ...draft, text: typed });
            if (!editing && typed) conversation.typists.announce();
          }}
          onSelectionChange={({ nativeEvent }) => setSelectionEnd(nativeEvent.selection.end)}
          onEnter={() => (suggestions[0] ? mention(suggestions[0]) : void submit())}
        />
        <IconButton
          icon={editing ? "checkmark" : "arrow-up"}
          label={editing ? "Save edit" : "Send"}
          variant="filled"
          style={styles.send}
          disabled={!sendable}
          onPress={() => void submit()}
        />
      </View>
      <GamePickerSheet
        open={pickingGame}
        groupId={groupId}
        onClose={() => setPickingGame(false)}
        onPick={(game) => {
          setPickingGame(false);
          conversation.send({ clientId: newClientId(), text: "", eventId: game.id });
        }}
      />
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  composer: { gap: space.xs, padding: space.sm, borderTopWidth: 1, borderColor: colors.border },
  row: { flexDirection: "row", alignItems: "flex-end", gap: 6 },
  input: {
    ...typography.body,
    // Below 16, Safari zooms the page on focus.
    fontSize: 16,
    lineHeight: 22,
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 120,
    paddingHorizontal: 14,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: 22,
    color: colors.text,
    backgroundColor: colors.otherBubble,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  send: { backgroundColor: colors.ownBubble },
  counter: { alignSelf: "flex-end", paddingHorizontal: space.xs },
}));
