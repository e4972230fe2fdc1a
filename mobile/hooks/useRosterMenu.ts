import type { EventDetail } from "@paddlerack/core/events/event";
import type { RosterEntry, RsvpState } from "@paddlerack/core/events/rsvp";
import { router } from "expo-router";
import { choose, confirm, type Choice } from "@/lib/prompts";
import { toast } from "@/lib/toast";
import { saveGameEdit } from "@/services/events/gameWrites";
import { useMoveToFrontMutation, useRemoveFromRosterMutation } from "@/slices/eventEndpoints";

type Action = Omit<Choice, "value"> & { run: () => unknown };

interface RowMenu {
  hasActions: boolean;
  onPress?: () => void;
}

/** What a tap on a roster entry does for this viewer. */
export function useRosterMenu(
  game: EventDetail,
  open: boolean,
): (entry: RosterEntry, state: RsvpState) => RowMenu {
  const [moveToFront] = useMoveToFrontMutation();
  const [removeFromRoster] = useRemoveFromRosterMutation();
  const { id } = game;
  const cohostIds = game.cohosts.map(({ userId }) => userId);

  async function move({ entryId, displayName }: RosterEntry): Promise<void> {
    if ((await moveToFront({ id, entryId })).data) toast.success(`${displayName} is next in line`);
  }

  async function remove({ entryId, displayName }: RosterEntry, state: RsvpState): Promise<void> {
    const next = game.roster.waitlist.find(({ guestOf }) => guestOf?.userId !== entryId);
    const consequence = state === "going" && next ? `The spot goes to ${next.displayName}. ` : "";
    const sure = await confirm({
      title: `Remove ${displayName}?`,
      message: `${consequence}This shows in the roster history.`,
      confirmLabel: "Remove",
      destructive: true,
    });
    if (sure && (await removeFromRoster({ id, entryId })).data)
      toast.success(`Removed ${displayName}`);
  }

  async function nameCohost(userId: string, name: string): Promise<void> {
    const outcome = await saveGameEdit(game, { cohostIds: [...cohostIds, userId] });
    if (outcome.status === "saved") toast.success(`${name} is now a co-host`);
  }

  function actionsOn(entry: RosterEntry, state: RsvpState): Action[] {
    const { userId, position, displayName } = entry;
    const actions: Action[] = [];
    if (game.may.host && position !== null && position > 1) {
      actions.push({
        label: "Move to the front of the waitlist",
        icon: "arrow-up",
        run: () => move(entry),
      });
    }
    if (
      game.may.host &&
      userId &&
      userId !== game.organizer.userId &&
      !cohostIds.includes(userId)
    ) {
      actions.push({
        label: "Make co-host",
        icon: "ribbon-outline",
        run: () => nameCohost(userId, displayName),
      });
    }
    if (entry.removable && state !== "notGoing") {
      actions.push({
        label: "Remove from this game",
        icon: "person-remove-outline",
        destructive: true,
        run: () => remove(entry, state),
      });
    }
    return actions;
  }

  return (entry, state) => {
    const actions = open ? actionsOn(entry, state) : [];
    const openProfile = entry.userId
      ? (): void => router.push(`/players/${entry.userId}`)
      : undefined;
    if (actions.length === 0) return { hasActions: false, onPress: openProfile };
    if (openProfile)
      actions.unshift({ label: "View profile", icon: "person-outline", run: openProfile });

    const ask = async (): Promise<void> => {
      const choices = actions.map((action) => ({ ...action, value: action.label }));
      const label = await choose({ title: entry.displayName, choices });
      await actions.find((action) => action.label === label)?.run();
    };
    return { hasActions: true, onPress: () => void ask() };
  };
}
