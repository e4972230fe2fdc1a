import type { Plan } from "@paddlerack/core/billing/subscription";
import { APP_NAME } from "@paddlerack/core/brand";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PlanOption } from "@/components/billing/PlanOption";
import {
  Button,
  Card,
  ListRow,
  Notice,
  QueryState,
  Screen,
  Skeleton,
  StackHeader,
  Text,
} from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { useMe } from "@/hooks/useMe";
import { proOffer } from "@/hooks/usePaywall";
import { usePurchases } from "@/hooks/usePurchases";
import { goBack } from "@/lib/goBack";
import { toast } from "@/lib/toast";
import { refreshAccount } from "@/services/account";
import { useServerConfigQuery } from "@/slices/configEndpoints";

const BENEFITS = [
  { icon: "people", title: "Unlimited groups", subtitle: "Free accounts can be in two" },
  { icon: "repeat", title: "Recurring games", subtitle: "Weekly, every two weeks or monthly" },
  { icon: "trophy", title: "Leagues", subtitle: "Singles or doubles, with automatic standings" },
  { icon: "eye-off", title: "No ads", subtitle: "The banner goes from every tab" },
] as const;

export function PaywallScreen(): ReactNode {
  const [offer] = useState(proOffer.get);
  const isPro = useMe()?.isPro;
  const config = useServerConfigQuery(undefined);
  const { offers, working, buy, restore } = usePurchases();
  const [plan, setPlan] = useState<Plan>("yearly");

  useEffect(() => {
    // An operator's grant sends no event.
    void refreshAccount();
    return () => {
      proOffer.set(null);
      offer?.onClosed();
    };
  }, [offer]);

  useEffect(() => {
    if (!isPro) return;
    toast.success("You have Pro");
    goBack("/profile");
  }, [isPro]);

  return (
    <Screen
      scroll
      header={
        <StackHeader rounded title={`${APP_NAME} Pro`} fallback="/profile">
          <Text variant="strong" tone="onGradient">
            {offer?.reason ?? "For players who organize."}
          </Text>
        </StackHeader>
      }
      footer={
        <>
          {config.data?.purchases === "test" && (
            <Button
              label="Subscribe"
              busy={working === "buying"}
              disabled={working === "restoring"}
              onPress={() => void buy(plan)}
            />
          )}
          <Button
            label="Restore purchases"
            variant="plain"
            busy={working === "restoring"}
            disabled={working === "buying"}
            onPress={() => void restore()}
          />
        </>
      }
    >
      <Card style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </Card>
      <QueryState query={config} skeleton={<Skeleton count={1} />}>
        {({ purchases }) =>
          purchases === "off" ? (
            <Notice
              tone="warning"
              message="Purchases are turned off on this server. Whoever runs it can give you Pro."
            />
          ) : (
            <>
              <View role="radiogroup" aria-label="Plan" style={styles.plans}>
                {offers.map((each) => (
                  <PlanOption
                    key={each.plan}
                    offer={each}
                    selected={each.plan === plan}
                    onPress={() => setPlan(each.plan)}
                  />
                ))}
              </View>
              <Notice icon="flask" message="These are test purchases. You won't be charged." />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: 0, paddingVertical: space.sm, borderRadius: radius.hero },
  plans: { flexDirection: "row", gap: space.md },
});
