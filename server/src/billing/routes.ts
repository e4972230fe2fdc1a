import { receiptSchema, subscriptionSchema } from "@paddlerack/core/billing/subscription";
import { serverConfigSchema, type ServerConfig } from "@paddlerack/core/config";
import type { Context } from "../platform/context";
import type { Api } from "../platform/http/api";
import { Refusal } from "../platform/refusal";
import { transact } from "../platform/transaction";
import { redeemReceipt, takesTestPurchases } from "./purchases";
import { readSubscription } from "./subscriptions";

export function billingRoutes(api: Api, context: Context): void {
  const { settings } = context;
  const response = { 200: subscriptionSchema };

  api.get("/me/subscription", { schema: { summary: "My Pro status", response } }, ({ session }) =>
    readSubscription(context.db, session.userId),
  );

  api.post(
    "/me/receipts",
    { schema: { summary: "Confirm a purchase of Pro", body: receiptSchema, response } },
    async (request) => {
      if (!takesTestPurchases(settings, request)) throw new Refusal("purchases_off");
      return transact(context, (unit) => redeemReceipt(unit, request.session.userId, request.body));
    },
  );

  api.get(
    "/config",
    {
      config: { public: true },
      schema: { summary: "What this server offers", response: { 200: serverConfigSchema } },
    },
    (request): ServerConfig => ({
      appleSignIn: settings.APPLE_CLIENT_IDS.length > 0,
      purchases: takesTestPurchases(settings, request) ? "test" : "off",
      publicUrl: settings.PUBLIC_URL ?? null,
      mapStyleUrl: settings.MAP_STYLE_URL ?? null,
    }),
  );
}
