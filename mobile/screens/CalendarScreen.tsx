import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Agenda } from "@/components/events/Agenda";
import { MonthGrid } from "@/components/events/MonthGrid";
import { Chip, Screen, Segmented, TabHeader } from "@/components/ui";
import { space } from "@/constants/theme";
import { dayKey } from "@/lib/dates";
import { PERSONAL } from "@/slices/eventEndpoints";
import { useMyGroupsQuery } from "@/slices/groupEndpoints";

const LAYOUTS = [
  { value: "list", label: "List", icon: "list" },
  { value: "month", label: "Month", icon: "grid" },
] as const;

export function CalendarScreen(): ReactNode {
  const groups = useMyGroupsQuery(undefined).data?.items ?? [];
  const [layout, setLayout] = useState<"list" | "month">("list");
  const [chosenId, setChosenId] = useState<string>();
  const [day, setDay] = useState(() => dayKey(Date.now()));
  const groupId = groups.find(({ id }) => id === chosenId)?.id;

  return (
    <Screen
      header={
        <TabHeader title="Calendar">
          <Segmented onGradient options={LAYOUTS} value={layout} onChange={setLayout} />
        </TabHeader>
      }
    >
      {groups.length > 0 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Whose games"
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.chips}
        >
          <Chip
            role="radio"
            icon="person"
            label="Personal"
            selected={!groupId}
            onPress={() => setChosenId(undefined)}
          />
          {groups.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              icon="people"
              label={name}
              selected={id === groupId}
              onPress={() => setChosenId(id)}
              style={styles.chip}
            />
          ))}
        </ScrollView>
      )}
      <Agenda
        key={`${layout} ${groupId}`}
        view={groupId ? { groupId } : PERSONAL}
        oneDay={
          layout === "month"
            ? {
                day,
                renderPicker: (byDay) => <MonthGrid byDay={byDay} day={day} onChoose={setDay} />,
              }
            : undefined
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.sm },
  chip: { maxWidth: 220 },
});
