import { zodResolver } from "@hookform/resolvers/zod";
import type { MatchForm } from "@paddlerack/core/leagues/forms";
import type { League } from "@paddlerack/core/leagues/league";
import { BEST_OF } from "@paddlerack/core/leagues/scores";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { Controller, useController, useForm, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { LeagueGate } from "@/components/leagues/LeagueGate";
import {
  Button,
  Card,
  ChipGroup,
  DateTimeField,
  Field,
  Labelled,
  Screen,
  Select,
  StackHeader,
} from "@/components/ui";
import { space } from "@/constants/theme";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useWriteToMend } from "@/hooks/useQueuedWrites";
import { newClientId } from "@/lib/clientId";
import { goBack } from "@/lib/goBack";
import { draftOf, matchDraftSchema } from "@/lib/matchDraft";
import { confirm } from "@/lib/prompts";
import { changeLeague } from "@/services/leagueWrites";

const LENGTHS = BEST_OF.map((value) => ({ value, label: `Best of ${value}` }));
const SIDES = [
  { name: "teamAId", score: "a", label: "Side A" },
  { name: "teamBId", score: "b", label: "Side B" },
] as const;

export function MatchScreen(): ReactNode {
  return <LeagueGate>{(league) => <MatchEntry league={league} />}</LeagueGate>;
}

function MatchEntry({ league }: { league: League }): ReactNode {
  const { matchId } = useLocalSearchParams<{ matchId?: string }>();
  const mending = useWriteToMend();
  const [clientId] = useState(newClientId);
  const { control, handleSubmit, formState, trigger } = useForm({
    resolver: zodResolver(matchDraftSchema),
    defaultValues: draftOf(
      (mending?.body as MatchForm | undefined) ?? league.matches.find(({ id }) => id === matchId),
    ),
  });
  const { field: bestOf } = useController({ control, name: "bestOf" });
  const sideIds = useWatch({ control, name: ["teamAId", "teamBId"] });
  const allowLeave = useLeaveGuard(formState.isDirty);
  const teams = league.teams.map(({ id, name }) => ({ value: id, label: name }));
  const home = `/leagues/${league.id}`;
  const path = matchId ? `/matches/${matchId}` : "/matches";

  function close(): void {
    allowLeave();
    goBack(home);
  }

  async function save(match: MatchForm): Promise<void> {
    const write = matchId
      ? ({
          label: "Corrected match",
          method: "PUT",
          mendRoute: `${home}/match?matchId=${matchId}`,
        } as const)
      : ({ label: "New match", method: "POST", mendRoute: `${home}/match` } as const);
    if (await changeLeague(league, { ...write, path, body: { ...match, clientId } }, mending?.id))
      close();
  }

  async function remove(): Promise<void> {
    const label = "Delete match";
    const agreed = await confirm({
      title: "Delete this match?",
      message: "The standings are worked out again without it.",
      confirmLabel: label,
      destructive: true,
    });
    if (agreed && (await changeLeague(league, { label, method: "DELETE", path }))) close();
  }

  return (
    <Screen
      scroll
      header={
        <StackHeader
          title={matchId ? "Correct match" : "Add match"}
          subtitle={league.name}
          fallback={home}
        />
      }
      footer={
        <Button label="Save match" busy={formState.isSubmitting} onPress={handleSubmit(save)} />
      }
    >
      <Card>
        {SIDES.map(({ name, label }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <Select
                label={label}
                options={teams}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        ))}
        <Controller
          control={control}
          name="day"
          render={({ field, fieldState }) => (
            <DateTimeField
              mode="date"
              label="Played on"
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Card>
      <Card>
        <ChipGroup
          label="Match length"
          options={LENGTHS}
          value={bestOf.value}
          onChange={bestOf.onChange}
        />
        {Array.from({ length: bestOf.value }, (_, game) => (
          <Labelled
            key={game}
            label={`Game ${game + 1}`}
            error={formState.errors.games?.[game]?.a?.message}
          >
            <View style={styles.scores}>
              {SIDES.map(({ score, label }, side) => (
                <Controller
                  key={score}
                  control={control}
                  name={`games.${game}.${score}`}
                  render={({ field }) => (
                    <Field
                      hideLabel
                      label={`Game ${game + 1}, ${label}`}
                      hint={teams.find(({ value }) => value === sideIds[side])?.label ?? label}
                      inputMode="numeric"
                      containerStyle={styles.score}
                      value={field.value}
                      onChangeText={(text) => {
                        field.onChange(text);
                        // One score can put another game right or wrong.
                        if (formState.isSubmitted) void trigger();
                      }}
                    />
                  )}
                />
              ))}
            </View>
          </Labelled>
        ))}
      </Card>
      {matchId ? <Button variant="danger" label="Delete match" onPress={remove} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scores: { flexDirection: "row", gap: space.md },
  score: { flex: 1 },
});
