import { zodResolver } from "@hookform/resolvers/zod";
import { DAY } from "@paddlerack/core/durations";
import {
  LEAGUE_LIMITS,
  LEAGUES_NEED_PRO,
  newLeagueSchema,
  type NewLeague,
} from "@paddlerack/core/leagues/forms";
import { leagueFormatSchema, type League } from "@paddlerack/core/leagues/league";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { Controller, useController, useForm } from "react-hook-form";
import { TeamPicker } from "@/components/leagues/TeamPicker";
import { TeamRow } from "@/components/leagues/TeamRow";
import {
  Button,
  Card,
  ChipGroup,
  DateTimeField,
  FormField,
  Labelled,
  Screen,
  StackHeader,
  Stepper,
} from "@/components/ui";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { usePaywall } from "@/hooks/usePaywall";
import { useWriteToMend } from "@/hooks/useQueuedWrites";
import { newClientId } from "@/lib/clientId";
import { dayKey } from "@/lib/dates";
import { FORMAT_LABELS } from "@/lib/leagueText";
import { submitWrite } from "@/services/writeQueue";
import { useMembersQuery } from "@/slices/groupEndpoints";

const FORMATS = leagueFormatSchema.options.map((value) => ({ value, label: FORMAT_LABELS[value] }));
const DATES = [
  ["startDate", "Starts"],
  ["endDate", "Ends"],
] as const;
const POINTS = [
  ["winPts", "Points for a win"],
  ["lossPts", "Points for a loss"],
] as const;
const USUAL_SEASON = 56 * DAY;

function blankLeague(groupId: string): NewLeague {
  return {
    clientId: newClientId(),
    groupId,
    name: "",
    format: "doubles",
    winPts: 2,
    lossPts: 0,
    startDate: dayKey(Date.now()),
    endDate: dayKey(Date.now() + USUAL_SEASON),
    teams: [],
  };
}

export function NewLeagueScreen(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const leaguesTab = `/groups/${groupId}?tab=leagues`;
  const mending = useWriteToMend();
  const offerPro = usePaywall();
  const members = useMembersQuery(groupId).data?.items;
  const [defaultValues] = useState(
    () => (mending?.body as NewLeague | undefined) ?? blankLeague(groupId),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newLeagueSchema),
    defaultValues,
  });
  const { field: format } = useController({ control, name: "format" });
  const { field: teams, fieldState: teamsState } = useController({ control, name: "teams" });
  const allowLeave = useLeaveGuard(formState.isDirty);
  const nameOf = (id: string): string =>
    members?.find(({ userId }) => userId === id)?.displayName ?? "Former member";

  async function save(body: NewLeague): Promise<void> {
    const outcome = await submitWrite<League>(
      {
        label: `New league: ${body.name}`,
        method: "POST",
        url: "/leagues",
        body,
        tags: ["League"],
        mendRoute: `/leagues/new?groupId=${groupId}`,
      },
      { quiet: ["pro_required"], replaces: mending?.id },
    );
    if (outcome.status === "refused") {
      if (outcome.failure.code === "pro_required" && (await offerPro(LEAGUES_NEED_PRO)))
        await save(body);
      return;
    }
    allowLeave();
    if (outcome.status === "saved") router.replace(`/leagues/${outcome.data.id}`);
    else router.dismissTo(leaguesTab);
  }

  return (
    <Screen
      scroll
      header={<StackHeader title="New league" fallback={leaguesTab} />}
      footer={
        <Button label="Save league" busy={formState.isSubmitting} onPress={handleSubmit(save)} />
      }
    >
      <Card>
        <FormField control={control} name="name" label="League name" />
        <ChipGroup
          label="Format"
          options={FORMATS}
          value={format.value}
          onChange={(next) => {
            if (next !== format.value) teams.onChange([]);
            format.onChange(next);
          }}
        />
        <Labelled label="Participants" error={teamsState.error?.message}>
          {teams.value.map((team) => (
            <TeamRow
              key={team.playerIds.join()}
              name={team.playerIds.map(nameOf).join(" & ")}
              onRemove={() => teams.onChange(teams.value.filter((other) => other !== team))}
            />
          ))}
          <TeamPicker
            key={format.value}
            groupId={groupId}
            format={format.value}
            teams={teams.value}
            onPick={(team) => teams.onChange([...teams.value, team])}
          />
        </Labelled>
      </Card>
      <Card>
        {DATES.map(([name, label]) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <DateTimeField
                mode="date"
                label={label}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        ))}
        {POINTS.map(([name, label]) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <Stepper
                label={label}
                min={0}
                max={LEAGUE_LIMITS.points}
                value={field.value ?? 0}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        ))}
      </Card>
    </Screen>
  );
}
