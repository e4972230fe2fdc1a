import Toast from "react-native-toast-message";
import { haptics } from "./haptics";

export type ToastKind = "success" | "error" | "info";

export interface ToastOptions {
  detail?: string;
  /** A button on the toast, such as Undo or Open. */
  action?: { label: string; onPress: () => void };
}

function show(type: ToastKind, message: string, { detail, action }: ToastOptions = {}): void {
  const visibilityTime = action || type === "error" ? 6_000 : 3_000;
  Toast.show({ type, text1: message, text2: detail, visibilityTime, props: { action } });
}

export const toast = {
  info: (message: string, options?: ToastOptions): void => show("info", message, options),
  success(message: string, options?: ToastOptions): void {
    haptics.success();
    show("success", message, options);
  },
  error(message: string, options?: ToastOptions): void {
    haptics.error();
    show("error", message, options);
  },
};
