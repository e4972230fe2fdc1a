import { router } from "expo-router";
import { observable } from "@/lib/observable";
import { cachedAccount, refreshAccount } from "@/services/account";

/** Why the paywall is open, and who is waiting for it to close. */
export const proOffer = observable<{ reason?: string; onClosed: () => void } | null>(null);

async function offerPro(reason?: string): Promise<boolean> {
  // Pro may have ended since the account was last fetched.
  if (cachedAccount()?.isPro && (await refreshAccount())?.isPro) return true;
  // A double tap must not do the blocked action twice.
  if (proOffer.get()) return false;
  await new Promise<void>((onClosed) => {
    proOffer.set({ reason, onClosed });
    router.push("/paywall");
  });
  return cachedAccount()?.isPro ?? false;
}

/**
 * `await offerPro("Recurring games need Pro.")` opens the paywall over the current screen, which
 * stays mounted. It resolves once the paywall has closed: true if the user is now Pro.
 */
export function usePaywall(): (reason?: string) => Promise<boolean> {
  return offerPro;
}
