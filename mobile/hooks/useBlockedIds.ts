import { useMemo } from "react";
import { useBlockedPlayersQuery } from "@/slices/chatEndpoints";

export function useBlockedIds(): ReadonlySet<string> {
  const { data } = useBlockedPlayersQuery(undefined);
  return useMemo(() => new Set(data?.items.map(({ userId }) => userId)), [data]);
}
