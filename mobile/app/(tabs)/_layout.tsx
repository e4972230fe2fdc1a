import { Tabs } from "expo-router";
import type { ReactNode } from "react";
import { ProBanner } from "@/components/billing/ProBanner";
import { TabBar, TABS } from "@/components/shell/TabBar";
import { useUnreadTotal } from "@/hooks/useUnreadTotal";

export default function TabLayout(): ReactNode {
  const unread = useUnreadTotal();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <ProBanner />
          <TabBar {...props} />
        </>
      )}
    >
      {TABS.map(({ name, title }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title, tabBarBadge: name === "groups" ? unread : undefined }}
        />
      ))}
    </Tabs>
  );
}
