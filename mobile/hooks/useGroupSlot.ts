import { FREE_GROUP_LIMIT, isAtGroupLimit } from "@paddlerack/core/groups/limits";
import { useLeaveGroup } from "@/hooks/useLeaveGroup";
import { useMe } from "@/hooks/useMe";
import { usePaywall } from "@/hooks/usePaywall";
import { failureOf } from "@/lib/failure";
import { choose, type Choice } from "@/lib/prompts";
import { groupEndpoints, useEndRequestMutation, useMyGroupsQuery } from "@/slices/groupEndpoints";

const LIMIT = `A free account can be in ${FREE_GROUP_LIMIT} groups`;
const GO_PRO: Choice = { value: "pro", label: "Go Pro", detail: "Unlimited groups", icon: "star" };

interface Attempt<Data> {
  data?: Data;
  error?: unknown;
}

/** Runs a join, a request or a creation. At the free limit it helps make room, then tries again. */
export function useWithGroupSlot(): <Data>(
  attempt: () => Promise<Attempt<Data>>,
) => Promise<Data | undefined> {
  const userId = useMe()?.id ?? "";
  const offerPro = usePaywall();
  const leaveGroup = useLeaveGroup();
  const [endRequest] = useEndRequestMutation();
  const [fetchMine] = groupEndpoints.useLazyMyGroupsQuery();

  async function makeRoom(): Promise<boolean> {
    const { items = [], requests = [] } = (await fetchMine(undefined)).data ?? {};
    const excess = items.length + requests.length - FREE_GROUP_LIMIT + 1;
    const choice = await choose({
      title: "Make room for this group",
      message: `${LIMIT}. Go Pro, or give up ${excess > 1 ? excess : "one"} of yours.`,
      choices: [
        GO_PRO,
        ...items.map(({ id, name }): Choice => ({
          value: id,
          label: `Leave ${name}`,
          icon: "exit-outline",
        })),
        ...requests.map(({ id, name }): Choice => ({
          value: id,
          label: `Withdraw from ${name}`,
          icon: "arrow-undo-outline",
        })),
      ],
      cancelLabel: "Not now",
    });
    if (choice === null) return false;
    if (choice === GO_PRO.value) return offerPro(`${LIMIT}. Pro has no limit.`);
    const group = items.find(({ id }) => id === choice);
    return group ? leaveGroup(group) : !(await endRequest({ groupId: choice, userId })).error;
  }

  return async (attempt) => {
    for (;;) {
      const { data, error } = await attempt();
      if (!error) return data;
      if (failureOf(error).code !== "group_limit" || !(await makeRoom())) return undefined;
    }
  };
}

/** Resolves to whether the user may start a new group, showing the paywall if they can't yet. */
export function useMayCreateGroup(): () => Promise<boolean> {
  const isPro = useMe()?.isPro ?? false;
  const offerPro = usePaywall();
  const { data } = useMyGroupsQuery(undefined);
  const held = data ? data.items.length + data.requests.length : 0;
  return async () =>
    !isAtGroupLimit(isPro, held) ||
    offerPro(`${LIMIT}. Go Pro to start another, or leave one first.`);
}
