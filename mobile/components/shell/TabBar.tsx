import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CountBadge, Icon, Tappable, Text } from "@/components/ui";
import { radius, space, tabAccents } from "@/constants/theme";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { haptics } from "@/lib/haptics";

export const TABS = [
  { name: "index", title: "Map", icon: "map", idleIcon: "map-outline", accent: tabAccents.map },
  {
    name: "calendar",
    title: "Calendar",
    icon: "calendar",
    idleIcon: "calendar-outline",
    accent: tabAccents.calendar,
  },
  {
    name: "groups",
    title: "Groups",
    icon: "people",
    idleIcon: "people-outline",
    accent: tabAccents.groups,
  },
  {
    name: "profile",
    title: "Profile",
    icon: "person",
    idleIcon: "person-outline",
    accent: tabAccents.profile,
  },
] as const;

const TOP_LINE = [
  tabAccents.map,
  tabAccents.calendar,
  tabAccents.groups,
  tabAccents.profile,
] as const;
/** 13% opacity, as the last two digits of a hex colour. */
const TINT = "21";

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <LinearGradient
        colors={TOP_LINE}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.line}
      />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const tab = TABS.find(({ name }) => name === route.name);
          if (!tab) return null;
          const selected = index === state.index;
          const unread = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);
          const open = (): void => {
            haptics.selection();
            navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
            if (!selected) navigation.navigate(route.name);
          };
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-selected={selected}
              aria-label={unread > 0 ? `${tab.title}, ${unread} unread` : tab.title}
              onPress={open}
              style={styles.tab}
            >
              <View style={[styles.pill, selected && { backgroundColor: tab.accent + TINT }]}>
                <Icon
                  name={selected ? tab.icon : tab.idleIcon}
                  size={24}
                  color={selected ? tab.accent : colors.secondary}
                />
                <CountBadge count={unread} style={styles.badge} />
              </View>
              <Text
                variant="caption"
                tone={selected ? "text" : "secondary"}
                maxFontSizeMultiplier={1.2}
              >
                {tab.title}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card },
  line: { height: 2 },
  tabs: { flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 6 },
  pill: {
    width: 48,
    height: 32,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  badge: { position: "absolute", top: -space.xs, left: 30 },
}));
