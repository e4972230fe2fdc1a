import { EVERYONE } from "@paddlerack/core/chat/mentions";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Avatar, Tappable, Text } from "@/components/ui";
import { space, TOUCH_TARGET } from "@/constants/theme";
import type { Mentionable } from "@/lib/chat/draft";

interface Props {
  people: Mentionable[];
  onPick: (person: Mentionable) => void;
}

export function MentionSuggestions({ people, onPick }: Props): ReactNode {
  if (people.length === 0) return null;
  return (
    <ScrollView style={styles.list} keyboardShouldPersistTaps="always">
      {people.map((person) => {
        const everyone = person.userId === EVERYONE;
        return (
          <Tappable
            key={person.userId}
            aria-label={`Mention ${person.displayName}`}
            style={styles.row}
            onPress={() => onPick(person)}
          >
            <Avatar
              name={everyone ? "@" : person.displayName}
              photoUrl={person.photoUrl}
              size={30}
            />
            <Text variant="strong" numberOfLines={1} style={styles.name}>
              {person.displayName}
            </Text>
            {everyone && (
              <Text variant="meta" tone="secondary">
                Notifies the whole group
              </Text>
            )}
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The half row shows that there is more.
  list: { flexGrow: 0, maxHeight: TOUCH_TARGET * 3.5 },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: 7,
  },
  name: { flexShrink: 1 },
});
