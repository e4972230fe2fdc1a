import type { EventDetail } from "@paddlerack/core/events/event";
import type { RosterAction } from "@paddlerack/core/events/rsvp";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  BlankState,
  Button,
  Icon,
  QueryState,
  Skeleton,
  Text,
  type IconName,
} from "@/components/ui";
import { space, type Tone } from "@/constants/theme";
import { useRefetchOnChange } from "@/hooks/useRefetchOnChange";
import { useTheme } from "@/hooks/useTheme";
import { formatInstant, formatRelativeDay } from "@/lib/dates";
import { historyLine } from "@/lib/events/wording";
import { useRosterHistoryInfiniteQuery } from "@/slices/eventEndpoints";

const MARKS: Record<RosterAction, [IconName, Tone]> = {
  joined: ["checkmark-circle", "success"],
  promoted: ["arrow-up-circle", "success"],
  waitlisted: ["hourglass", "warning"],
  movedToFront: ["arrow-up-circle", "warning"],
  declined: ["remove-circle", "neutral"],
  left: ["remove-circle", "neutral"],
  lostAccess: ["remove-circle", "neutral"],
  removed: ["close-circle", "danger"],
};

export function RosterHistory({ game }: { game: EventDetail }): ReactNode {
  const { tones } = useTheme();
  const query = useRosterHistoryInfiniteQuery(game.id);
  useRefetchOnChange(game.version, query);
  return (
    <QueryState query={query} skeleton={<Skeleton height={44} />}>
      {({ pages }) => {
        const items = pages.flatMap((page) => page.items);
        if (items.length === 0)
          return (
            <BlankState
              compact
              icon="time-outline"
              title="No answers yet"
              message="Every change to the roster will be listed here."
            />
          );
        return (
          <>
            {items.map((item) => {
              const [icon, tone] = MARKS[item.action];
              return (
                <View key={item.id} accessible style={styles.item}>
                  <Icon name={icon} size={22} color={tones[tone].text} />
                  <View style={styles.words}>
                    <Text>{historyLine(item)}</Text>
                    {/* To the second, because that is what decides the last spot. */}
                    <Text
                      variant="meta"
                      tone="secondary"
                    >{`${formatRelativeDay(item.at)}, ${formatInstant(item.at, { timeStyle: "medium" })}`}</Text>
                  </View>
                </View>
              );
            })}
            {query.hasNextPage && (
              <Button
                label="Show earlier changes"
                variant="plain"
                busy={query.isFetching}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </>
        );
      }}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", gap: space.md },
  words: { flex: 1 },
});
