export type { Billing, Offer } from "./billing";
export { localBilling as billing } from "./localBilling";
