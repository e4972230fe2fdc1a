import { router, usePathname } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, Tappable, Text, type IconName } from "@/components/ui";
import { space, TOUCH_TARGET } from "@/constants/theme";
import { useOnline } from "@/hooks/useOnline";
import { useQueuedWrites } from "@/hooks/useQueuedWrites";
import { themedStyles } from "@/hooks/useTheme";
import { announce } from "@/lib/announce";

const changes = (count: number): string => (count === 1 ? "1 change" : `${count} changes`);

function describe(online: boolean, pending: number, refused: number): [IconName, string] | [] {
  if (!online) {
    const rest = pending > 0 ? `${changes(pending)} pending sync` : "Showing what's saved";
    return ["cloud-offline-outline", `You're offline · ${rest}`];
  }
  if (refused > 0) return ["alert-circle", `${changes(refused)} couldn't be saved`];
  return pending > 0 ? ["sync", `${changes(pending)} pending sync`] : [];
}

/** Sits above every screen while the device and the server are out of step. */
export function SyncBanner(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const online = useOnline();
  const writes = useQueuedWrites();
  const isOnSyncScreen = usePathname() === "/sync";
  const refused = writes.filter((write) => write.failure).length;
  const [icon, message] = describe(online, writes.length - refused, refused);

  useEffect(() => {
    if (message) announce(message);
  }, [message]);
  if (!icon) return null;

  const line = (
    <>
      <Icon name={icon} size={16} tone="onGradient" />
      <Text variant="label" tone="onGradient" maxFontSizeMultiplier={1.3} style={styles.message}>
        {message}
      </Text>
    </>
  );
  return (
    <View style={[styles.banner, online && refused > 0 && styles.refused, { paddingTop: top }]}>
      <StatusBar style="light" />
      {writes.length > 0 && !isOnSyncScreen ? (
        <Tappable style={[styles.line, styles.button]} onPress={() => router.push("/sync")}>
          {line}
          <Icon name="chevron-forward" size={16} tone="onGradient" />
        </Tappable>
      ) : (
        <View style={styles.line}>{line}</View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: { backgroundColor: colors.banner },
  refused: { backgroundColor: colors.badge },
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: 6,
  },
  button: { minHeight: TOUCH_TARGET },
  message: { flexShrink: 1 },
}));
