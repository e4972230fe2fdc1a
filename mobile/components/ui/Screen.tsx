import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, useState, type ReactNode } from "react";
import { RefreshControl, View, type StyleProp, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { KeyboardScrollView } from "./keyboard";

interface Props {
  header?: ReactNode;
  /** Pads and scrolls the content, clear of the keyboard. Leave it off around a list or a map. */
  scroll?: boolean;
  /** Pull to refresh, when it scrolls. */
  onRefresh?: () => unknown;
  /** Pinned to the bottom: the screen's main action. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  header,
  scroll,
  onRefresh,
  footer,
  contentStyle,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottom = aboveTabBar ? 0 : insets.bottom;
  const [refreshing, setRefreshing] = useState(false);

  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    await onRefresh?.();
    setRefreshing(false);
  };

  return (
    <View style={styles.page}>
      {header}
      {scroll ? (
        <KeyboardScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />
          }
          contentContainerStyle={[
            styles.scrolled,
            { paddingBottom: space.lg + (footer ? 0 : bottom) },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardScrollView>
      ) : (
        <View style={[styles.fixed, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: space.md + bottom }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fixed: { flex: 1 },
  scrolled: { flexGrow: 1, gap: space.gutter, padding: space.gutter },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
