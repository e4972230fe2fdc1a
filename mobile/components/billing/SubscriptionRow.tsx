import type { Subscription } from "@paddlerack/core/billing/subscription";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui";
import { usePaywall } from "@/hooks/usePaywall";
import { formatDate } from "@/lib/dates";
import { useSubscriptionQuery } from "@/slices/subscriptionEndpoints";
import { PLAN_WORDS } from "./PlanOption";

function describe({ plan, expiresAt }: Subscription): string {
  const origin = plan ? `${PLAN_WORDS[plan].name} test purchase` : "Given to you on this server";
  return expiresAt ? `${origin}, until ${formatDate(expiresAt)}` : origin;
}

function ProRow(): ReactNode {
  const { data } = useSubscriptionQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <ListRow icon="star" title="Pro plan" subtitle={data?.isPro ? describe(data) : undefined} />
  );
}

export function SubscriptionRow({ isPro }: { isPro: boolean }): ReactNode {
  const offerPro = usePaywall();
  if (isPro) return <ProRow />;
  return (
    <ListRow
      icon="star-outline"
      title="Free plan"
      subtitle="See what Pro adds"
      onPress={() => void offerPro()}
    />
  );
}
