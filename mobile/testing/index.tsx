import type { User } from "@paddlerack/core/accounts/user";
import { act, render } from "@testing-library/react-native";
import { ExpoRoot, usePathname } from "expo-router";
import { inMemoryContext } from "expo-router/build/testing-library/context-stubs";
import type { ComponentType, ReactNode } from "react";
import { Text } from "react-native";
import { Provider } from "react-redux";
import { AppFrame } from "@/components/shell/AppFrame";
import { AppNavigator } from "@/components/shell/AppNavigator";
import { startSession } from "@/services/session";
import { store } from "@/store";
import { server } from "./fakeServer";

export { refuse, server, type Call } from "./fakeServer";

export const testUser: User = {
  id: "me",
  email: "robin@example.com",
  displayName: "Robin Example",
  photoUrl: null,
  dupr: 3.5,
  skillLevel: "intermediate",
  showDupr: true,
  profileVisibility: "groups",
  notif: { reminders: true, chat: true, rsvp: true },
  reminderLeadMin: 60,
  isPro: false,
  profileComplete: true,
  createdAt: "2027-01-01T00:00:00.000Z",
};

interface Options {
  /** Changes to `testUser`; null starts signed out. */
  me?: Partial<User> | null;
  /** Where the app opens. */
  url?: string;
  /** The feature watchers to run, as the app's `Watchers` would. */
  watchers?: ReactNode;
}

/** Any route that a test leaves out shows as the text "Route: /its/path". */
function OtherRoute() {
  return <Text>Route: {usePathname()}</Text>;
}

/** Runs screens, named as their files in app/ are, under the real router, store and gate. */
export async function renderRoutes(
  routes: Record<string, ComponentType>,
  { me = {}, url = "/", watchers }: Options = {},
) {
  server.on("GET /me", { ...testUser, ...me });
  if (me) await startSession("test-token");
  const Layout = () => (
    <Provider store={store}>
      <AppFrame>
        <AppNavigator watchers={watchers} />
      </AppFrame>
    </Provider>
  );
  const context = inMemoryContext({
    _layout: Layout,
    index: OtherRoute,
    "sign-in": OtherRoute,
    setup: OtherRoute,
    "[...other]": OtherRoute,
    ...routes,
  });
  render(<ExpoRoot context={context} location={url} />);
  await act(() => jest.advanceTimersByTimeAsync(50));
}

export function renderScreen(element: ReactNode, options?: Options) {
  return renderRoutes({ index: () => element }, options);
}
