import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { DateTimeField, Select, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import type { GameForm } from "@/hooks/useGameForm";
import { dayKey } from "@/lib/dates";
import { startOf } from "@/lib/events/formValues";
import { formatMinutes, zoneSuffix } from "@/lib/events/when";
import { serverNow } from "@/services/events/serverClock";

const DURATIONS = [30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480, 720];

export function TimeFields({ form: { control } }: { form: GameForm }): ReactNode {
  const day = useController({ control, name: "day" });
  const time = useController({ control, name: "time", rules: { deps: ["day"] } });
  const duration = useController({ control, name: "durationMin" });
  const timeZone = useWatch({ control, name: "timeZone" });
  const startAt = startOf({ day: day.field.value, time: time.field.value, timeZone });
  const zone = startAt && zoneSuffix({ startAt, timeZone });
  const durations = [...new Set([...DURATIONS, duration.field.value])].sort((a, b) => a - b);

  return (
    <>
      <View style={styles.pair}>
        <DateTimeField
          mode="date"
          label="Date"
          min={dayKey(serverNow(), timeZone)}
          value={day.field.value}
          onChange={day.field.onChange}
          error={day.fieldState.error?.message}
          containerStyle={styles.half}
        />
        <DateTimeField
          mode="time"
          label="Start time"
          value={time.field.value}
          onChange={time.field.onChange}
          containerStyle={styles.half}
        />
      </View>
      {zone ? (
        <Text variant="meta" tone="warning">{`This is${zone}, where the game is played.`}</Text>
      ) : null}
      <Select
        label="Duration"
        options={durations.map((value) => ({ value, label: formatMinutes(value) }))}
        value={duration.field.value}
        onChange={duration.field.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  half: { flexGrow: 1, flexBasis: 140 },
});
