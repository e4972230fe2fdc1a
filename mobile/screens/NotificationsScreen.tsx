import type { ReactNode } from "react";
import { FlatList } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { NotificationRow } from "@/components/notifications/NotificationRow";
import { BlankState, IconButton, QueryState, Screen, Skeleton, StackHeader } from "@/components/ui";
import { space } from "@/constants/theme";
import { useOpenNotification } from "@/hooks/useOpenNotification";
import { toast } from "@/lib/toast";
import { failureOf } from "@/lib/failure";
import {
  useNotificationsInfiniteQuery,
  useReadNotificationsMutation,
} from "@/slices/notificationEndpoints";

export function NotificationsScreen(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const query = useNotificationsInfiniteQuery(undefined);
  const open = useOpenNotification();
  const [readNotifications, { isLoading }] = useReadNotificationsMutation();
  const unread = query.data?.pages[0]?.unreadCount ?? 0;

  const readAll = async (): Promise<void> => {
    const { error } = await readNotifications({});
    if (error) toast.error(failureOf(error).message);
  };

  const header = (
    <StackHeader
      title="Notifications"
      actions={
        unread > 0 && (
          <IconButton
            icon="checkmark-done"
            label="Mark all as read"
            variant="glass"
            busy={isLoading}
            onPress={readAll}
          />
        )
      }
    />
  );
  return (
    <Screen header={header}>
      <QueryState query={query}>
        {({ pages }) => (
          <FlatList
            data={pages.flatMap((page) => page.items)}
            renderItem={({ item }) => (
              <NotificationRow notification={item} onPress={() => open(item)} />
            )}
            onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom + space.gutter }}
            ListFooterComponent={
              query.isFetchingNextPage ? (
                <Skeleton count={1} height={64} style={{ padding: space.gutter }} />
              ) : null
            }
            ListEmptyComponent={
              <BlankState
                icon="notifications-outline"
                title="Nothing yet"
                message="When you get a spot, a game changes or someone mentions you, it shows here."
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
