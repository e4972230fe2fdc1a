import { Tabs } from "expo-router";
import type { ReactNode } from "react";
import { TabBar, TABS } from "@/components/shell/TabBar";

export default function TabLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
