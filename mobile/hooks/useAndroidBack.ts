import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `active`, offers Android's back button to `handle`, which returns true if it took it. */
export function useAndroidBack(active: boolean, handle: () => boolean): void {
  const onBack = useEffectEvent(handle);
  useEffect(() => {
    if (!active || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => onBack());
    return () => subscription.remove();
  }, [active]);
}
