import type { Receipt, Subscription } from "@paddlerack/core/billing/subscription";
import type { FastifyRequest } from "fastify";
import { DateTime } from "luxon";
import { lockUser } from "../accounts";
import { Refusal } from "../platform/refusal";
import type { Settings } from "../platform/settings";
import type { Unit } from "../platform/transaction";
import { findSubscription, readSubscription, startPro } from "./subscriptions";

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[?::1\]?)$/;
const TERMS = { monthly: { months: 1 }, yearly: { years: 1 } };

/**
 * Anyone can write a test receipt, so by default only a server that nobody else can reach takes
 * one. The request counts too: a proxy makes a loopback server public without its knowing.
 */
export function takesTestPurchases(settings: Settings, request: FastifyRequest): boolean {
  const { TEST_PURCHASES, HOST, PUBLIC_URL } = settings;
  const publicHost = PUBLIC_URL ? [new URL(PUBLIC_URL).hostname] : [];
  const addresses = [HOST, ...publicHost, request.hostname, request.ip];
  return TEST_PURCHASES ?? addresses.every((address) => LOOPBACK.test(address));
}

/** Sending a receipt again adds no time, and it never shortens the Pro that a user has. */
export async function redeemReceipt(
  unit: Unit,
  userId: string,
  { store, plan, purchasedAt }: Receipt,
): Promise<Subscription> {
  const start = Math.min(Date.parse(purchasedAt), unit.now);
  const expiresAt = DateTime.fromMillis(start, { zone: "utc" }).plus(TERMS[plan]).toMillis();
  if (expiresAt <= unit.now) throw new Refusal("invalid_receipt", "That subscription has ended.");

  const { isPro } = await lockUser(unit, userId);
  const current = await findSubscription(unit.db, userId);
  if (!isPro || expiresAt > (current?.expiresAt ?? Infinity)) {
    await startPro(unit, { userId, source: store, plan, expiresAt });
  }
  return readSubscription(unit.db, userId);
}
