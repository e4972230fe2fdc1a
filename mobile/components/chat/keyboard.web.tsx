import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** A browser makes room for its keyboard by itself. */
export function KeyboardSpacer(): ReactNode {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}

export { Fragment as HiddenByKeyboard } from "react";
