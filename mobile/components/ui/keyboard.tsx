import type { ReactNode } from "react";
import type { ScrollViewProps, ViewProps } from "react-native";
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaFrame } from "react-native-safe-area-context";

/** Shrinks to stay above the keyboard. Its parent must start at the top of the screen. */
export function KeyboardAvoider(props: ViewProps): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useSafeAreaFrame().y}
      {...props}
    />
  );
}

/** Scrolls the focused field, and the error below it, clear of the keyboard. */
export function KeyboardScrollView(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={48} {...props} />;
}
