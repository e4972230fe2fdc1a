import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { confirm } from "@/lib/prompts";
import { useUnloadWarning } from "./useUnloadWarning";

/** Asks before unsaved input is lost. Call the returned function before leaving after a save. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const allowed = useRef(false);

  useUnloadWarning(hasChanges);
  usePreventRemove(hasChanges, async ({ data }) => {
    const leave =
      allowed.current ||
      (await confirm({
        title: "Discard your changes?",
        message: "What you entered hasn't been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    allowed.current = true;
  }, []);
}
