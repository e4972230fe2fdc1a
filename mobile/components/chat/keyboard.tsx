import type { ReactNode } from "react";
import { useKeyboardState, useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** As tall as the keyboard, frame by frame, or else as the home bar. Goes at the screen's foot. */
export function KeyboardSpacer(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // The library reports the height as a negative offset.
  const { height } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(-height.value, bottom) }), [bottom]);
  return <Animated.View style={style} />;
}

/** For strips above the chat. With them and a keyboard, a small phone has no room for messages. */
export function HiddenByKeyboard({ children }: { children: ReactNode }): ReactNode {
  return useKeyboardState(({ isVisible }) => isVisible) ? null : children;
}
