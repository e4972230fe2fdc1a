import type { Plan, Receipt } from "@paddlerack/core/billing/subscription";
import { useEffect, useState } from "react";
import { toast } from "@/lib/toast";
import { cachedAccount, refreshAccount } from "@/services/account";
import { billing, type Offer } from "@/services/billing";
import { meReceived } from "@/slices/meEndpoints";
import { useRedeemReceiptMutation } from "@/slices/subscriptionEndpoints";
import { useAppDispatch } from "@/store/hooks";

interface Purchases {
  offers: Offer[];
  working: "buying" | "restoring" | null;
  buy: (plan: Plan) => Promise<void>;
  restore: () => Promise<void>;
}

/** Takes the store's receipts to the server. Success shows as the account's `isPro`. */
export function usePurchases(): Purchases {
  const dispatch = useAppDispatch();
  const [redeemReceipt] = useRedeemReceiptMutation();
  const [offers, setOffers] = useState<Offer[]>([]);
  const [working, setWorking] = useState<Purchases["working"]>(null);
  useEffect(() => void billing.getOffers().then(setOffers), []);

  async function redeem(receipt: Receipt): Promise<void> {
    const { data } = await redeemReceipt(receipt);
    const account = cachedAccount();
    if (data && account) dispatch(meReceived({ ...account, isPro: data.isPro }));
  }

  async function buy(plan: Plan): Promise<void> {
    // Already paid for, but the receipt never reached the server.
    if (await billing.status()) return restore();
    const purchase = await billing.purchase(plan);
    if (purchase.outcome === "bought") await redeem(purchase.receipt);
    if (purchase.outcome === "failed") toast.error(purchase.message);
  }

  async function restore(): Promise<void> {
    const receipt = await billing.restore();
    if (receipt) await redeem(receipt);
    else if (!(await refreshAccount())?.isPro) toast.info("No purchase to restore");
  }

  function track(work: Purchases["working"], task: Promise<void>): Promise<void> {
    setWorking(work);
    return task.finally(() => setWorking(null));
  }

  return {
    offers,
    working,
    buy: (plan) => track("buying", buy(plan)),
    restore: () => track("restoring", restore()),
  };
}
