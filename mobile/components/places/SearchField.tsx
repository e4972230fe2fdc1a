import type { ComponentProps, ReactNode } from "react";
import { Field, IconButton } from "@/components/ui";
import { space } from "@/constants/theme";
import { SEARCH_MAX_LENGTH } from "@paddlerack/core/places/place";

interface Props extends ComponentProps<typeof Field> {
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props): ReactNode {
  return (
    <Field
      icon="search"
      returnKeyType="search"
      autoCorrect={false}
      autoComplete="off"
      maxLength={SEARCH_MAX_LENGTH}
      trailing={
        props.value ? (
          <IconButton
            icon="close-circle"
            label="Clear search"
            style={{ marginRight: -space.sm }}
            onPress={() => props.onChangeText("")}
          />
        ) : null
      }
      {...props}
    />
  );
}
