import { router } from "expo-router";
import type { ReactNode } from "react";
import { BlankState, Screen, StackHeader } from "@/components/ui";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Not found" />}>
      <BlankState
        icon="compass-outline"
        title="Out of bounds"
        message="There's nothing at this link. Check that you have all of it."
        action={{ label: "Go to the map", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
