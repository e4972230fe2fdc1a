import type { ReactNode } from "react";
import { createPortal } from "react-dom";
import { View } from "react-native";
import { cardShadow, COLUMN_WIDTH } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { PromptHost } from "./PromptHost";
import { ToastHost } from "./ToastHost";

/** react-native-web puts its dialogs at 9999. */
const ABOVE_DIALOGS = { position: "fixed", top: 0, left: 0, right: 0, zIndex: 10_000 } as const;

// It lets the app start with no server. Browsers offer workers only on HTTPS and localhost.
if (!__DEV__ && "serviceWorker" in navigator) {
  navigator.serviceWorker.register("/sw.js").catch(console.warn);
}

export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View role="main" style={styles.column}>
        {children}
      </View>
      <PromptHost />
      {createPortal(
        <div style={ABOVE_DIALOGS}>
          <ToastHost />
        </div>,
        document.body,
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  window: { flex: 1, alignItems: "center", backgroundColor: colors.surround },
  column: {
    flex: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    overflow: "hidden",
    backgroundColor: colors.page,
    ...cardShadow,
  },
}));
