import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { BlankState, Screen } from "@/components/ui";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen>
      <BlankState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="This screen couldn't be shown. Your games and messages are safe."
        action={{ label: "Try again", onPress: () => void retry() }}
      />
    </Screen>
  );
}
