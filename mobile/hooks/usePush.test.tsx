import type { Notification } from "@paddlerack/core/notifications/notification";
import { fireEvent, screen } from "@testing-library/react-native";
import { NotificationBell } from "@/components/notifications/NotificationBell";
import { NotificationsScreen } from "@/screens/NotificationsScreen";
import { renderRoutes, server } from "@/testing";
import { usePush } from "./usePush";

const promoted: Notification = {
  id: "n1",
  kind: "promoted",
  title: "You're in",
  body: "A spot opened.",
  eventId: "e1",
  groupId: "g1",
  read: false,
  at: "2027-03-09T18:00:00.000Z",
};

function Watcher() {
  usePush();
  return null;
}

beforeEach(async () => {
  server.on("POST /notifications/read", {});
  await renderRoutes(
    { index: () => <NotificationBell />, notifications: NotificationsScreen },
    { watchers: <Watcher /> },
  );
  server.on("GET /notifications", { items: [promoted], cursor: null, unreadCount: 1 });
  await server.emit("notification", promoted);
});

test("a push shows as a toast that opens its game and marks it read", async () => {
  fireEvent.press(screen.getByRole("button", { name: "Open" }));
  await screen.findByText("Route: /events/e1");
  expect(server.received("POST /notifications/read")).toEqual([{ ids: ["n1"] }]);
  expect(server.received("PUT /me/push-token")).toEqual([
    { token: expect.stringMatching(/^local:/) },
  ]);
});

test("the bell counts it, and the list clears the count", async () => {
  fireEvent.press(await screen.findByRole("button", { name: "Notifications, 1 unread" }));
  await screen.findByRole("button", { name: /^Unread\. You're in/ });
  server.on("GET /notifications", {
    items: [{ ...promoted, read: true }],
    cursor: null,
    unreadCount: 0,
  });
  fireEvent.press(screen.getByRole("button", { name: "Mark all as read" }));
  await screen.findByRole("button", { name: /^You're in/ });
  expect(server.received("POST /notifications/read")).toEqual([{}]);
});
