import { createContext, type ComponentType, type Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

export type TextInputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** A sheet swaps in its own input, which lifts the sheet above the keyboard. */
export const TextInputContext = createContext<TextInputComponent>(TextInput);
