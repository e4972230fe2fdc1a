import type { NewEvent } from "@paddlerack/core/events/forms";
import { skipToken } from "@reduxjs/toolkit/query";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { GameFields } from "@/components/events/form/GameFields";
import { PastGamesSheet } from "@/components/events/PastGamesSheet";
import { Button, Notice, QueryState, Screen, StackHeader } from "@/components/ui";
import { PRO_REASON, reportProblems, showRefusal, useGameForm } from "@/hooks/useGameForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useMe } from "@/hooks/useMe";
import { usePaywall } from "@/hooks/usePaywall";
import { useWriteToMend } from "@/hooks/useQueuedWrites";
import { newClientId } from "@/lib/clientId";
import { blankValues, repeatValues, valuesOf, type GameValues } from "@/lib/events/formValues";
import { goBack } from "@/lib/goBack";
import { toast } from "@/lib/toast";
import { createGame } from "@/services/events/gameWrites";
import { askToRemind } from "@/services/events/reminderPermission";
import { serverNow } from "@/services/events/serverClock";
import { PERSONAL, useGameQuery } from "@/slices/eventEndpoints";
import { useMyGroupsQuery } from "@/slices/groupEndpoints";
import type { QueuedWrite } from "@/slices/queuedWrites";

type Params = Partial<Record<"groupId" | "courtId" | "repeatOf" | "day", string>>;

export function NewEventScreen(): ReactNode {
  const { groupId, courtId, repeatOf, day } = useLocalSearchParams<Params>();
  const myId = useMe()?.id;
  const mending = useWriteToMend();
  const groups = useMyGroupsQuery(undefined);
  const original = useGameQuery(repeatOf ?? skipToken);

  if (repeatOf ? !original.currentData : !groups.data && groups.isLoading) {
    return (
      <Screen header={<StackHeader title="New game" fallback="/calendar" />}>
        <QueryState query={original}>{() => null}</QueryState>
      </Screen>
    );
  }

  const initialValues = (): GameValues => {
    if (mending) return valuesOf(mending.body as NewEvent);
    if (original.currentData) return repeatValues(original.currentData, myId, serverNow());
    const myGroupIds = groups.data?.items.map(({ id }) => id) ?? [];
    const blank = blankValues(
      serverNow(),
      groupId ? [groupId] : myGroupIds.length === 1 ? myGroupIds : [],
    );
    return { ...blank, courtId: courtId ?? null, day: day && day > blank.day ? day : blank.day };
  };
  return <NewGameForm key={repeatOf} initialValues={initialValues} mending={mending} />;
}

function NewGameForm({
  initialValues,
  mending,
}: {
  initialValues: () => GameValues;
  mending?: QueuedWrite;
}): ReactNode {
  const [defaults] = useState(initialValues);
  const [clientId] = useState(
    () => (mending?.body as NewEvent | undefined)?.clientId ?? newClientId(),
  );
  const [choosingPast, setChoosingPast] = useState(false);
  const form = useGameForm(defaults);
  const { isDirty, isSubmitting } = form.formState;
  const allowLeave = useLeaveGuard(isDirty);
  const offerPro = usePaywall();

  async function save(game: NewEvent): Promise<void> {
    const outcome = await createGame(
      { ...game, clientId },
      { quiet: ["pro_required"], replaces: mending?.id },
    );
    if (outcome.status === "refused") {
      if (outcome.failure.code === "pro_required" && (await offerPro(PRO_REASON)))
        return save(game);
      return showRefusal(form, outcome.failure);
    }
    allowLeave();
    if (outcome.status === "queued") return goBack("/calendar");

    const { id, myRsvp } = outcome.data;
    const leftOut = game.playing && !myRsvp;
    toast.success("Game created", {
      detail: leftOut ? "You're hosting, not playing: your DUPR isn't in its range." : undefined,
    });
    router.replace(`/events/${id}`);
    if (myRsvp) void askToRemind();
  }

  const repeatButton = !isDirty && !mending && (
    <Button
      small
      variant="glass"
      icon="copy-outline"
      label="Copy past"
      aria-label="Repeat a past game"
      onPress={() => setChoosingPast(true)}
    />
  );
  return (
    <Screen
      scroll
      header={<StackHeader title="New game" fallback="/calendar" actions={repeatButton} />}
      footer={
        <Button
          label="Create game"
          busy={isSubmitting}
          onPress={form.handleSubmit(save, reportProblems)}
        />
      }
    >
      {mending?.failure && (
        <Notice tone="danger" icon="alert-circle" message={mending.failure.message} />
      )}
      <GameFields form={form} />
      <PastGamesSheet
        view={PERSONAL}
        open={choosingPast}
        onClose={() => setChoosingPast(false)}
        onPick={({ id }) => router.setParams({ repeatOf: id })}
      />
    </Screen>
  );
}
