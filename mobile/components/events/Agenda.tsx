import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  ADD_BUTTON_CLEARANCE,
  AddButton,
  BlankState,
  Button,
  QueryState,
  Skeleton,
  Text,
} from "@/components/ui";
import { space } from "@/constants/theme";
import { useUpcomingGames } from "@/hooks/useUpcomingGames";
import { agendaRows, gamesByDay, type GamesByDay } from "@/lib/events/agenda";
import type { CalendarView } from "@/slices/eventEndpoints";
import { DayHeading } from "./DayHeading";
import { EventCard } from "./EventCard";
import { PastGamesSheet } from "./PastGamesSheet";
import { UnsyncedGames } from "./UnsyncedGames";

interface Props {
  view: CalendarView;
  /** Lists this day alone, below the control that chooses it. */
  oneDay?: { day: string; renderPicker: (byDay: GamesByDay) => ReactNode };
  bottomInset?: number;
}

/** A calendar's upcoming games under day headings. It fills its parent and scrolls. */
export function Agenda({ view, oneDay, bottomInset = 0 }: Props): ReactNode {
  const query = useUpcomingGames(view);
  const [showingPast, setShowingPast] = useState(false);
  const [refreshing, setRefreshing] = useState(false);
  const byDay = useMemo(() => gamesByDay(query.currentData ?? []), [query.currentData]);
  const rows = byDay.size === 0 ? [] : agendaRows(byDay, oneDay && [oneDay.day]);

  const create = (): void =>
    router.push({
      pathname: "/events/new",
      params: { ...view, ...(oneDay && { day: oneDay.day }) },
    });
  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  };

  return (
    <View style={styles.fill}>
      <QueryState query={query} skeleton={<Skeleton height={150} style={styles.padded} />}>
        {() => (
          <FlashList
            data={rows}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.kind}
            renderItem={({ item: row }) => (
              <View style={styles.row}>
                {row.kind === "day" ? (
                  <DayHeading day={row.key} games={row.games} />
                ) : (
                  <EventCard game={row.game} />
                )}
              </View>
            )}
            // A game added above the first must come into view, not push the list along.
            maintainVisibleContentPosition={{ disabled: true }}
            refreshing={refreshing}
            onRefresh={refresh}
            contentContainerStyle={{
              ...styles.padded,
              paddingBottom: ADD_BUTTON_CLEARANCE + bottomInset,
            }}
            ListHeaderComponent={
              <>
                <UnsyncedGames {...view} />
                {oneDay?.renderPicker(byDay)}
              </>
            }
            ListEmptyComponent={
              <BlankState
                compact={Boolean(oneDay)}
                icon="calendar-outline"
                title="No upcoming games"
                message={
                  view.groupId
                    ? "Set one up, and everyone in the group can claim a spot."
                    : "Games you host or join show here, with those shared to your groups."
                }
                action={{ label: "Create a game", icon: "add", onPress: create }}
              />
            }
            ListFooterComponent={
              <>
                {query.truncated && (
                  <Text variant="meta" tone="secondary" center>
                    Later games will show as these are played.
                  </Text>
                )}
                <Button
                  label="Past games"
                  icon="time-outline"
                  variant="plain"
                  onPress={() => setShowingPast(true)}
                  style={styles.past}
                />
              </>
            }
          />
        )}
      </QueryState>
      {(byDay.size > 0 || !query.currentData) && (
        <AddButton label="Create a game" onPress={create} style={{ marginBottom: bottomInset }} />
      )}
      <PastGamesSheet
        view={view}
        open={showingPast}
        onClose={() => setShowingPast(false)}
        onPick={({ id }) => router.push(`/events/${id}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  padded: { padding: space.gutter },
  row: { paddingBottom: space.md },
  past: { alignSelf: "center" },
});
