import type { League } from "@paddlerack/core/leagues/league";
import { router } from "expo-router";
import { choose, confirm, type Choice } from "@/lib/prompts";
import type { Write } from "@/slices/queuedWrites";
import { submitWrite } from "./writeQueue";

/** `path` is below the league's own. True once the change is saved or queued. */
export async function changeLeague(
  league: League,
  { path = "", label, ...write }: Omit<Write, "url" | "tags"> & { path?: string },
  replaces?: string,
): Promise<boolean> {
  const { status } = await submitWrite(
    {
      ...write,
      label: `${label}: ${league.name}`,
      url: `/leagues/${league.id}${path}`,
      tags: ["League"],
    },
    { replaces },
  );
  return status !== "refused";
}

const PARTICIPANTS: Choice = {
  value: "participants",
  label: "Manage participants",
  icon: "people-outline",
};
const FINISH: Choice = { value: "finished", label: "Finish league", icon: "flag-outline" };
const REOPEN: Choice = { value: "active", label: "Reopen league", icon: "refresh-outline" };
const DELETE: Choice = {
  value: "delete",
  label: "Delete league",
  icon: "trash-outline",
  destructive: true,
};

export async function openLeagueMenu(league: League): Promise<void> {
  const isActive = league.status === "active";
  const statusChange = isActive ? FINISH : REOPEN;
  const choices = [...(isActive ? [PARTICIPANTS] : []), statusChange, DELETE];
  const choice = await choose({ title: league.name, choices });
  if (choice === PARTICIPANTS.value) router.push(`/leagues/${league.id}/participants`);
  if (choice === statusChange.value) {
    await changeLeague(league, {
      label: statusChange.label,
      method: "PATCH",
      body: { status: choice },
    });
  }
  if (choice !== DELETE.value) return;
  const agreed = await confirm({
    title: `Delete ${league.name}?`,
    message: "Its standings and matches are erased for everyone. This can't be undone.",
    confirmLabel: DELETE.label,
    destructive: true,
  });
  if (agreed && (await changeLeague(league, { label: DELETE.label, method: "DELETE" }))) {
    router.dismissTo(`/groups/${league.groupId}?tab=leagues`);
  }
}
