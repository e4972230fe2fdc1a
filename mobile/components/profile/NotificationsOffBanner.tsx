import { useFocusEffect } from "expo-router";
import { openSettings } from "expo-linking";
import { getPermissionsAsync, PermissionStatus } from "expo-notifications";
import { useCallback, useState, type ReactNode } from "react";
import { AppState, Platform } from "react-native";
import { Notice } from "@/components/ui";

export function NotificationsOffBanner(): ReactNode {
  const [denied, setDenied] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const check = async (): Promise<void> => {
        const { status, canAskAgain } = await getPermissionsAsync();
        // Android 13 also says "denied" before it has ever asked; earlier versions never ask.
        const mayYetAsk = canAskAgain && Platform.OS === "android" && Platform.Version >= 33;
        setDenied(status === PermissionStatus.DENIED && !mayYetAsk);
      };
      void check();
      // The user may be coming back from Settings.
      const foreground = AppState.addEventListener("change", check);
      return () => foreground.remove();
    }, []),
  );

  if (!denied) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      message="Notifications are off for this app, so reminders can't reach you."
      action={{ label: "Settings", onPress: () => void openSettings() }}
    />
  );
}
