import type { EventDetail } from "@paddlerack/core/events/event";
import type { EventEdit, NewEvent, Scope } from "@paddlerack/core/events/forms";
import { useState, type ReactNode } from "react";
import { GameFields } from "@/components/events/form/GameFields";
import { BlankState, Button, Notice, QueryState, Screen, StackHeader } from "@/components/ui";
import { PRO_REASON, reportProblems, showRefusal, useGameForm } from "@/hooks/useGameForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { usePaywall } from "@/hooks/usePaywall";
import { useQueuedWrites, useWriteToMend } from "@/hooks/useQueuedWrites";
import { describeEdit } from "@/lib/events/editConflict";
import { changesBetween, editOf, valuesOf } from "@/lib/events/formValues";
import { goBack } from "@/lib/goBack";
import { choose, confirm } from "@/lib/prompts";
import { toast } from "@/lib/toast";
import { fetchLatestGame, saveGameEdit } from "@/services/events/gameWrites";
import { useGameQuery } from "@/slices/eventEndpoints";

export function EditEventScreen({ id }: { id: string }): ReactNode {
  const query = useGameQuery(id);
  // The copy that the form opened with. Later ones must not replace what is being typed.
  const [opened, setOpened] = useState<EventDetail>();
  if (!opened && query.currentData?.may.host) setOpened(query.currentData);
  if (opened) return <EditGameForm opened={opened} />;
  return (
    <Screen header={<StackHeader title="Edit game" fallback={`/events/${id}`} />}>
      <QueryState query={query}>
        {() => (
          <BlankState
            icon="lock-closed-outline"
            title="This game can't be edited"
            message="Only its hosts can change a game, and only until it starts."
          />
        )}
      </QueryState>
    </Screen>
  );
}

const ALL_FUTURE = {
  value: "future",
  label: "All future",
  detail: "This game and later ones, except any edited on their own",
  icon: "repeat",
} as const;
const THIS_ONE = {
  value: "one",
  label: "This one",
  detail: "The rest of the series stays as it is",
  icon: "today-outline",
} as const;

async function askScope(game: EventDetail, changes: Partial<NewEvent>): Promise<Scope | null> {
  if (!game.seriesId) return "one";
  const choices = "recurrence" in changes ? [ALL_FUTURE] : [THIS_ONE, ALL_FUTURE];
  return choose({ title: "Change which games?", message: "Players keep their spots.", choices });
}

function EditGameForm({ opened }: { opened: EventDetail }): ReactNode {
  const path = `/events/${opened.id}` as const;
  const mending = useWriteToMend();
  // An edit that still waits to sync is taken up again, since a second would conflict with it.
  const [waiting] = useQueuedWrites(
    ({ url, method, failure }) => url === path && method === "PATCH" && !failure,
  );
  const unsynced = mending ?? waiting;
  const [saved, setSaved] = useState(opened);
  const [defaults] = useState(() =>
    valuesOf({ ...opened, ...(unsynced?.body as EventEdit | undefined) }),
  );
  const form = useGameForm(defaults);
  const { isDirty, isSubmitting } = form.formState;
  const allowLeave = useLeaveGuard(isDirty);
  const offerPro = usePaywall();

  function leave(): void {
    allowLeave();
    goBack(path);
  }

  async function save(base: EventDetail, edited: NewEvent): Promise<void> {
    const changes = editOf(base, edited);
    if (Object.keys(changes).length === 0 && !unsynced) return leave();
    const scope = await askScope(base, changes);
    if (!scope) return;
    const outcome = await saveGameEdit(
      base,
      { ...changes, scope },
      { quiet: ["edit_conflict", "pro_required"], replaces: unsynced?.id },
    );
    if (outcome.status === "saved") toast.success("Changes saved");
    if (outcome.status !== "refused") return leave();

    const { failure } = outcome;
    if (failure.code === "edit_conflict") return resolveConflict(base, failure.message);
    if (failure.code === "pro_required" && (await offerPro(PRO_REASON))) return save(base, edited);
    showRefusal(form, failure);
  }

  /** Shows the other host's edit, and keeps what was typed here on top of it. */
  async function resolveConflict(base: EventDetail, message: string): Promise<void> {
    const latest = await fetchLatestGame(base.id);
    if (!latest) return toast.error(message);
    const typed = changesBetween(valuesOf(base), form.getValues());
    setSaved(latest);
    form.reset(valuesOf(latest));
    form.reset({ ...valuesOf(latest), ...typed }, { keepDefaultValues: true });
    const goOn = await confirm({
      title: "Another host changed this game",
      message: [
        ...describeEdit(base, latest),
        "",
        "Your changes are still in the form. Where you both changed the same thing, saving keeps yours.",
      ].join("\n"),
      confirmLabel: "Save my changes",
      cancelLabel: "Review the form",
    });
    if (goOn) await submit(latest);
  }

  function submit(base: EventDetail): Promise<unknown> {
    return form.handleSubmit((edited) => save(base, edited), reportProblems)();
  }

  return (
    <Screen
      scroll
      header={<StackHeader title="Edit game" fallback={path} />}
      footer={
        <Button label="Save changes" busy={isSubmitting} onPress={() => void submit(saved)} />
      }
    >
      {mending?.failure && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message={`${mending.failure.message} This is the game as it stands, with your changes on top.`}
        />
      )}
      {saved.going + saved.waitlist > 0 && (
        <Notice message="If you change the time or place, everyone going or waiting is told." />
      )}
      <GameFields form={form} saved={saved} />
    </Screen>
  );
}
