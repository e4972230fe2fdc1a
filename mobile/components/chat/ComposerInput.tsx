import type { ReactNode, RefObject } from "react";
import { TextInput, type TextInputProps } from "react-native";

export interface ComposerInputProps extends TextInputProps {
  ref: RefObject<TextInput | null>;
  /** For a hardware Enter key, in a browser. On a phone it starts a new line. */
  onEnter: () => void;
}

export function ComposerInput({ onEnter: _, ...props }: ComposerInputProps): ReactNode {
  return <TextInput multiline {...props} />;
}
