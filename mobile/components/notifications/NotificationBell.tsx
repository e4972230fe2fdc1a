import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CountBadge } from "@/components/ui/CountBadge";
import { IconButton } from "@/components/ui/IconButton";
import { useNotificationsInfiniteQuery } from "@/slices/notificationEndpoints";

export function NotificationBell({
  variant = "glass",
}: {
  variant?: "glass" | "raised";
}): ReactNode {
  const unread = useNotificationsInfiniteQuery(undefined).data?.pages[0]?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unread > 0 ? `Notifications, ${unread} unread` : "Notifications"}
        variant={variant}
        onPress={() => router.push("/notifications")}
      />
      <CountBadge count={unread} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { position: "absolute", top: -3, right: -3 } });
