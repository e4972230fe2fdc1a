import type { SearchPage } from "@paddlerack/core/chat/channel";
import type { ReactNode } from "react";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  Avatar,
  BlankState,
  Button,
  Field,
  QueryState,
  Sheet,
  Skeleton,
  Tappable,
  Text,
} from "@/components/ui";
import { fonts, space } from "@/constants/theme";
import { useSettled } from "@/hooks/useSettled";
import { excerptAround, namesFrom, previewOf } from "@/lib/chat/wording";
import { formatRecent } from "@/lib/dates";
import { useChatSearchInfiniteQuery } from "@/slices/chatEndpoints";

interface Props {
  open: boolean;
  channelId: string;
  onPick: (seq: number) => void;
  onClose: () => void;
}

export function ChatSearchSheet({ open, onClose, ...search }: Props): ReactNode {
  // Outlives the sheet, for going through the results one by one.
  const [lastSearch, setLastSearch] = useState("");
  return (
    <Sheet tall open={open} onClose={onClose} title="Search messages">
      <Search {...search} initial={lastSearch} onType={setLastSearch} />
    </Sheet>
  );
}

function Search({
  channelId,
  onPick,
  initial,
  onType,
}: Pick<Props, "channelId" | "onPick"> & {
  initial: string;
  onType: (typed: string) => void;
}): ReactNode {
  const [typed, setTyped] = useState(initial);
  const q = useSettled(typed.trim(), 250);
  const query = useChatSearchInfiniteQuery({ channelId, q }, { skip: q === "" });
  return (
    <>
      <Field
        label="Search messages"
        hideLabel
        icon="search"
        placeholder="A word or a phrase"
        autoFocus={initial === ""}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={100}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          onType(text);
        }}
      />
      {q !== "" && (
        <QueryState query={query} skeleton={<Skeleton count={4} height={52} />}>
          {({ pages }) =>
            pages[0]?.items.length ? (
              <View>
                {pages.map((page, index) => (
                  <Results key={index} page={page} q={q} onPick={onPick} />
                ))}
                {query.hasNextPage && (
                  <Button
                    variant="plain"
                    label="Show older results"
                    busy={query.isFetchingNextPage}
                    onPress={() => void query.fetchNextPage()}
                  />
                )}
              </View>
            ) : (
              <BlankState
                compact
                icon="search"
                title="No messages found"
                message="Try a shorter word, or another one."
              />
            )
          }
        </QueryState>
      )}
    </>
  );
}

function Results({
  page,
  q,
  onPick,
}: {
  page: SearchPage;
  q: string;
  onPick: Props["onPick"];
}): ReactNode {
  const directory = Object.fromEntries(page.people.map((person) => [person.userId, person]));
  const nameOf = namesFrom(directory);
  return page.items.map((message) => {
    const { before, match, after } = excerptAround(previewOf(message, nameOf), q);
    return (
      <Tappable key={message.seq} style={styles.result} onPress={() => onPick(message.seq)}>
        <Avatar
          name={nameOf(message.userId)}
          photoUrl={directory[message.userId]?.photoUrl}
          size={36}
        />
        <View style={styles.grow}>
          <View style={styles.heading}>
            <Text variant="label" numberOfLines={1} style={styles.grow}>
              {nameOf(message.userId)}
            </Text>
            <Text variant="meta" tone="secondary">
              {formatRecent(message.at)}
            </Text>
          </View>
          <Text tone="secondary" numberOfLines={2}>
            {before}
            <Text tone="accent" style={styles.match}>
              {match}
            </Text>
            {after}
          </Text>
        </View>
      </Tappable>
    );
  });
}

const styles = StyleSheet.create({
  result: { flexDirection: "row", gap: space.md, paddingVertical: space.sm },
  heading: { flexDirection: "row", gap: space.sm },
  grow: { flex: 1 },
  match: { fontFamily: fonts.semibold },
});
