import { EVENT_LIMITS } from "@paddlerack/core/events/forms";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Card, ChipGroup, FormField, Select } from "@/components/ui";
import { space } from "@/constants/theme";
import { startOf } from "@/lib/events/formValues";
import { formatMinutes, startLine } from "@/lib/events/when";
import { MINUTE } from "@paddlerack/core/durations";
import { CohostField } from "./CohostField";
import type { GameFieldsProps } from "./GameFields";

const OPENING_HOURS = [0, 2, 6, 12, 24, 48, 72, 96, 120, 144, 168, 336];
const GUEST_COUNTS = Array.from({ length: EVENT_LIMITS.guestsPerPlayer + 1 }, (_, value) => ({
  value,
  label: value === 0 ? "No guests" : String(value),
}));

export function OptionalFields({ form, saved }: GameFieldsProps): ReactNode {
  const { control } = form;
  const guests = useController({ control, name: "guestsPerPlayer" }).field;
  const opens = useController({ control, name: "opensBeforeMin" }).field;
  const [day, time, timeZone, duprMin, duprMax] = useWatch({
    control,
    name: ["day", "time", "timeZone", "duprMin", "duprMax"],
  });
  const startAt = startOf({ day, time, timeZone });
  const opensAt =
    startAt &&
    opens.value > 0 &&
    new Date(Date.parse(startAt) - opens.value * MINUTE).toISOString();
  const openings = [...new Set([...OPENING_HOURS.map((hours) => hours * 60), opens.value])]
    .sort((a, b) => a - b)
    .map((value) => ({
      value,
      label: value === 0 ? "Right away" : `${formatMinutes(value)} before`,
    }));

  return (
    <Card title="Options">
      <View style={styles.pair}>
        <FormField
          control={control}
          name="duprMin"
          label="Min DUPR"
          placeholder="Any"
          inputMode="decimal"
          containerStyle={styles.half}
        />
        <FormField
          control={control}
          name="duprMax"
          label="Max DUPR"
          placeholder="Any"
          inputMode="decimal"
          containerStyle={styles.half}
        />
      </View>
      <ChipGroup
        label="Guests for each player"
        hint={
          guests.value > 0 && (duprMin || duprMax)
            ? "With a DUPR range, only hosts can add guests."
            : undefined
        }
        options={GUEST_COUNTS}
        value={guests.value}
        onChange={guests.onChange}
      />
      <Select
        label="Sign-ups open"
        hint={
          opensAt
            ? `${startLine({ startAt: opensAt, timeZone })}. The groups are told then.`
            : undefined
        }
        options={openings}
        value={opens.value}
        onChange={opens.onChange}
      />
      <CohostField form={form} saved={saved} />
      <FormField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Gate code, what to bring, format"
        multiline
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: space.md },
  half: { flex: 1 },
});
