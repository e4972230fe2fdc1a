import { LEAGUES_NEED_PRO } from "@paddlerack/core/leagues/forms";
import { router } from "expo-router";
import { useMe } from "@/hooks/useMe";
import { usePaywall } from "@/hooks/usePaywall";

export function useStartLeague(groupId: string): () => Promise<void> {
  const me = useMe();
  const offerPro = usePaywall();
  return async () => {
    if (me?.isPro || (await offerPro(LEAGUES_NEED_PRO)))
      router.push(`/leagues/new?groupId=${groupId}`);
  };
}
