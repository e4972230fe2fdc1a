import { DAY } from "@paddlerack/core/durations";
import type { Invite } from "@paddlerack/core/groups/invite";
import { MAX_GROUP_SIZE } from "@paddlerack/core/groups/limits";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ListRow } from "@/components/ui";
import { formatDayAndTime } from "@/lib/dates";
import { choose } from "@/lib/prompts";
import { useLimitInviteMutation } from "@/slices/groupEndpoints";

const NO_LIMIT = "none";
const LIFETIME_DAYS = [1, 7, 30];
const FURTHER_USES = [1, 5, 10, 25, 50, 100];

/** Null for no limit, and undefined when dismissed. */
async function chooseAmount(
  title: string,
  unlimited: string,
  amounts: number[],
  describe: (amount: number) => string,
): Promise<number | null | undefined> {
  const limits = amounts.map((amount) => ({ value: String(amount), label: describe(amount) }));
  const choice = await choose({
    title,
    choices: [{ value: NO_LIMIT, label: unlimited }, ...limits],
  });
  if (choice === null) return undefined;
  return choice === NO_LIMIT ? null : Number(choice);
}

export function InviteLimitFields({
  groupId,
  invite,
}: {
  groupId: string;
  invite: Invite;
}): ReactNode {
  const [limitInvite] = useLimitInviteMutation();
  const { expiresAt, maxUses, uses } = invite;

  async function changeExpiry(): Promise<void> {
    const days = await chooseAmount(
      "When should the code expire?",
      "Never",
      LIFETIME_DAYS,
      (count) => (count === 1 ? "In 24 hours" : `In ${count} days`),
    );
    if (days === undefined) return;
    const end = days === null ? null : new Date(Date.now() + days * DAY).toISOString();
    await limitInvite({ groupId, expiresAt: end });
  }

  async function changeUses(): Promise<void> {
    const more = await chooseAmount("How many more can join?", "No limit", FURTHER_USES, (count) =>
      count === 1 ? "1 player" : `${count} players`,
    );
    if (more === undefined) return;
    await limitInvite({ groupId, maxUses: more && Math.min(uses + more, MAX_GROUP_SIZE) });
  }

  return (
    <View>
      <ListRow
        icon="time-outline"
        title="Expiry"
        subtitle={expiresAt ? formatDayAndTime(expiresAt) : "Never expires"}
        onPress={changeExpiry}
      />
      <ListRow
        icon="people-outline"
        title="Maximum uses"
        subtitle={maxUses === null ? "No limit" : `${uses} of ${maxUses} used`}
        onPress={changeUses}
      />
    </View>
  );
}
