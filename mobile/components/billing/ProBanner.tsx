import type { ReactNode } from "react";
import { Icon, Tappable, Text } from "@/components/ui";
import { space, TOUCH_TARGET } from "@/constants/theme";
import { useMe } from "@/hooks/useMe";
import { usePaywall } from "@/hooks/usePaywall";
import { themedStyles } from "@/hooks/useTheme";

/** The ad slot on a free user's tabs. It advertises only Pro. */
export function ProBanner(): ReactNode {
  const styles = useStyles();
  const me = useMe();
  const offerPro = usePaywall();
  if (!me || me.isPro) return null;
  return (
    <Tappable style={styles.banner} onPress={() => void offerPro()}>
      <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.2} style={styles.mark}>
        Ad
      </Text>
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.pitch}>
        Pro: unlimited groups, leagues, no ads
      </Text>
      <Icon name="chevron-forward" size={16} tone="accent" />
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.tonal,
  },
  mark: { paddingHorizontal: 5, borderRadius: 5, borderWidth: 1, borderColor: colors.outline },
  pitch: { flex: 1, color: colors.onTonal },
}));
