import type { Receipt, Subscription } from "@paddlerack/core/billing/subscription";
import { meEndpoints } from "./meEndpoints";

export const subscriptionEndpoints = meEndpoints.injectEndpoints({
  endpoints: (build) => ({
    subscription: build.query<Subscription, undefined>({
      query: () => "/me/subscription",
      providesTags: ["Me"],
    }),
    redeemReceipt: build.mutation<Subscription, Receipt>({
      query: (body) => ({ method: "POST", url: "/me/receipts", body }),
    }),
  }),
});

export const { useRedeemReceiptMutation, useSubscriptionQuery } = subscriptionEndpoints;
