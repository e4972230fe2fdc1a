import { skipToken } from "@reduxjs/toolkit/query";
import { Stack } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { useAccess } from "@/hooks/useAccess";
import { watchConnectivity } from "@/services/connectivity";
import { runLiveSession } from "@/services/liveSession";
import { meEndpoints } from "@/slices/meEndpoints";
import { useAppSelector } from "@/store/hooks";
import { RouteGate, useGateRedirects } from "./RouteGate";

/** `watchers` is mounted only while someone is signed in with a finished profile. */
export function AppNavigator({ watchers }: { watchers: ReactNode }): ReactNode {
  const token = useAppSelector((state) => state.session.token);
  const access = useAccess();

  useEffect(watchConnectivity, []);
  useEffect(() => (token ? runLiveSession(token) : undefined), [token]);
  meEndpoints.endpoints.me.useQuerySubscription(token ? undefined : skipToken);
  useGateRedirects();

  return (
    <>
      {access === "ready" && watchers}
      <SyncBanner />
      {/* Measures the insets afresh, since the banner may have taken the top one. */}
      <SafeAreaProvider>
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) => (
            <RouteGate name={route.name}>{children}</RouteGate>
          )}
        />
      </SafeAreaProvider>
    </>
  );
}
