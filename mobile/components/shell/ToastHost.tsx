import { useEffect, type ReactNode } from "react";
import { Platform, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { Button, Icon, Text } from "@/components/ui";
import { COLUMN_WIDTH, floatingShadow, radius, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { announce } from "@/lib/announce";
import type { ToastKind, ToastOptions } from "@/lib/toast";

const LOOKS = {
  success: { name: "checkmark-circle", tone: "success" },
  error: { name: "alert-circle", tone: "danger" },
  info: { name: "information-circle", tone: "accent" },
} as const;

/** Clears a stack header, whose Back button stays within reach. */
const TOP_OFFSET = 68;

type Params = ToastConfigParams<Pick<ToastOptions, "action">>;

function ToastCard({ type, text1, text2, props, isVisible, hide }: Params): ReactNode {
  const styles = useStyles();
  const { action } = props;

  useEffect(() => {
    // Browsers read out the alert role; phones have to be told.
    if (isVisible && Platform.OS !== "web") announce([text1, text2].filter(Boolean).join(". "));
  }, [isVisible, text1, text2]);

  if (!isVisible) return null;
  return (
    <View role="alert" style={styles.card}>
      <Icon {...LOOKS[type as ToastKind]} size={24} />
      <Pressable accessible={false} tabIndex={-1} onPress={() => hide()} style={styles.words}>
        <Text variant="strong">{text1}</Text>
        {text2 ? (
          <Text variant="meta" tone="secondary" numberOfLines={3}>
            {text2}
          </Text>
        ) : null}
      </Pressable>
      {action && (
        <Button
          small
          variant="tonal"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const renderToast = (params: Params): ReactNode => <ToastCard {...params} />;
const config = { success: renderToast, error: renderToast, info: renderToast };

export function ToastHost(): ReactNode {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + TOP_OFFSET} />;
}

const useStyles = themedStyles(({ colors, dark }) => ({
  card: {
    width: "92%",
    maxWidth: COLUMN_WIDTH - 2 * space.gutter,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: dark ? colors.field : colors.card,
    ...floatingShadow,
  },
  words: { flex: 1, paddingVertical: 10 },
}));
