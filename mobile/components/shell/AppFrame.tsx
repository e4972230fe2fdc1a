import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PromptHost } from "./PromptHost";
import { ToastHost } from "./ToastHost";

/** What every screen needs around it: gestures, the keyboard, sheets and toasts. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <BottomSheetModalProvider>
          {children}
          <PromptHost />
        </BottomSheetModalProvider>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
