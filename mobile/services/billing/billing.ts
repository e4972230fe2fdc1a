import type { Plan, Receipt } from "@paddlerack/core/billing/subscription";

export interface Offer {
  plan: Plan;
  /** As the store words it, in the buyer's currency. */
  price: string;
}

export type Purchase =
  | { outcome: "bought"; receipt: Receipt }
  | { outcome: "cancelled" }
  | { outcome: "failed"; message: string };

/** A store's billing. It only yields receipts: the server decides who is Pro. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(plan: Plan): Promise<Purchase>;
  restore(): Promise<Receipt | null>;
  /** The plan that the store has on record for this buyer. */
  status(): Promise<Plan | null>;
}
