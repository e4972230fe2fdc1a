import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { dayFromKey, formatDay, formatInstant, formatRelativeDay } from "@/lib/dates";
import { counted } from "@/lib/events/wording";
import { DateTile } from "./DateTile";

export function DayHeading({ day, games }: { day: string; games: number }): ReactNode {
  const date = dayFromKey(day);
  const relative = formatRelativeDay(date);
  const name = relative === formatDay(date) ? formatInstant(date, { weekday: "long" }) : relative;
  const fullDate = formatInstant(date, { month: "long", day: "numeric", year: "numeric" });
  return (
    <View style={styles.row}>
      <DateTile at={date} />
      <View style={styles.words}>
        <Text variant="heading" role="heading">
          {name}
        </Text>
        <Text
          variant="meta"
          tone="secondary"
        >{`${fullDate} · ${games > 0 ? counted(games, "game") : "No games"}`}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, paddingTop: space.xs },
  words: { flex: 1 },
});
