import { useLayoutEffect, type KeyboardEvent, type ReactNode } from "react";
import { TextInput } from "react-native";
import type { ComposerInputProps } from "./ComposerInput";

export function ComposerInput({ ref, onEnter, ...props }: ComposerInputProps): ReactNode {
  // A textarea doesn't grow with its text.
  useLayoutEffect(() => {
    const area = ref.current as unknown as HTMLTextAreaElement;
    area.style.height = "0";
    area.style.height = `${area.scrollHeight}px`;
  }, [ref, props.value]);

  return (
    <TextInput
      ref={ref}
      multiline
      onKeyPress={(event) => {
        const { key, shiftKey, nativeEvent } = event as unknown as KeyboardEvent;
        // While composing, as in Japanese, Enter picks a word.
        if (key !== "Enter" || shiftKey || nativeEvent.isComposing) return;
        event.preventDefault();
        onEnter();
      }}
      {...props}
    />
  );
}
