import { seriesRuleSchema } from "@paddlerack/core/events/event";
import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Card, ChipGroup, DateTimeField, Pill, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { PRO_REASON } from "@/hooks/useGameForm";
import { useMe } from "@/hooks/useMe";
import { usePaywall } from "@/hooks/usePaywall";
import { formatDay } from "@/lib/dates";
import { startOf, usualEndDate, type GameValues } from "@/lib/events/formValues";
import { counted, RULE_NAMES } from "@/lib/events/wording";
import { failureOf, isUnreachable } from "@/lib/failure";
import { useSeriesPreviewQuery } from "@/slices/eventEndpoints";
import type { GameFieldsProps } from "./GameFields";

const RULES: { value: GameValues["rule"]; label: string }[] = [
  { value: "none", label: "None" },
  ...seriesRuleSchema.options.map((value) => ({ value, label: RULE_NAMES[value] })),
];

export function RecurrenceFields({ form: { control }, saved }: GameFieldsProps): ReactNode {
  const offerPro = usePaywall();
  // A running series carries on, and can be changed, after Pro has lapsed.
  const allowed = Boolean(useMe()?.isPro || saved?.seriesId);
  const { value: rule, onChange: setRule } = useController({ control, name: "rule" }).field;
  const until = useController({ control, name: "untilDate" });
  const [day, time, timeZone] = useWatch({ control, name: ["day", "time", "timeZone"] });
  const startAt = startOf({ day, time, timeZone });
  const untilDate = until.field.value;

  const preview = useSeriesPreviewQuery(
    rule !== "none" && startAt && untilDate ? { startAt, timeZone, rule, untilDate } : skipToken,
  );
  const failure = preview.isError ? failureOf(preview.error) : undefined;
  const unreachable = failure && isUnreachable(failure);
  const refusal =
    failure && !unreachable
      ? String(Object.values(failure.details ?? {})[0] ?? failure.message)
      : undefined;
  const dates = preview.currentData?.dates;

  const chooseRule = async (next: GameValues["rule"]): Promise<void> => {
    if (next !== "none" && !allowed && !(await offerPro(PRO_REASON))) return;
    setRule(next);
    if (next !== "none" && untilDate <= day) until.field.onChange(usualEndDate(day, next));
  };

  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="heading" role="heading">
          Repeat
        </Text>
        {!allowed && <Pill label="Pro" tone="accent" icon="star" />}
      </View>
      <ChipGroup
        label="Repeat"
        hideLabel
        options={RULES}
        value={rule}
        onChange={(next) => void chooseRule(next)}
      />
      {rule !== "none" && (
        <DateTimeField
          mode="date"
          label="End date"
          min={day}
          value={untilDate}
          onChange={until.field.onChange}
          error={until.fieldState.error?.message ?? refusal}
          hint={
            unreachable
              ? "The dates show here once you're back online."
              : dates && `${counted(dates.length, "game")}. Each reaches calendars 12 weeks ahead.`
          }
        />
      )}
      {rule !== "none" && dates && (
        <View role="group" aria-label="Dates in the series" style={styles.dates}>
          {dates.map((date) => (
            <Pill key={date} tone="accent" label={formatDay(date, timeZone)} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: space.sm },
  dates: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
