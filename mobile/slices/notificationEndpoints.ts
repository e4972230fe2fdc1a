import type { NotificationPage } from "@paddlerack/core/notifications/notification";
import { api } from "./api";

export const notificationEndpoints = api
  .enhanceEndpoints({ addTagTypes: ["Notifications"] })
  .injectEndpoints({
    endpoints: (build) => ({
      notifications: build.infiniteQuery<NotificationPage, undefined, string | null>({
        query: ({ pageParam: cursor }) => ({
          url: "/notifications",
          params: cursor ? { cursor } : {},
        }),
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.cursor },
        providesTags: ["Notifications"],
      }),
      /** With no ids, all of them. */
      readNotifications: build.mutation<unknown, { ids?: string[] }>({
        query: (body) => ({ url: "/notifications/read", method: "POST", body }),
        invalidatesTags: (_result, error) => (error ? [] : ["Notifications"]),
        extraOptions: { quiet: true },
      }),
      savePushToken: build.mutation<unknown, string>({
        query: (token) => ({ url: "/me/push-token", method: "PUT", body: { token } }),
        extraOptions: { quiet: true },
      }),
    }),
  });

export const {
  useNotificationsInfiniteQuery,
  useReadNotificationsMutation,
  useSavePushTokenMutation,
} = notificationEndpoints;
