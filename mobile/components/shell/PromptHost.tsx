import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button, ListRow, Sheet, Text } from "@/components/ui";
import { useObservable } from "@/lib/observable";
import { openPrompt } from "@/lib/prompts";

/** Shows the questions asked through `confirm` and `choose`. */
export function PromptHost(): ReactNode {
  const current = useObservable(openPrompt);
  // The last question stays drawn while its sheet slides away.
  const [prompt, setPrompt] = useState(current);
  if (current && current !== prompt) setPrompt(current);
  if (!prompt) return null;

  const cancel = (): void => prompt.answer(null);
  return (
    <Sheet open={current !== null} onClose={cancel} title={prompt.title}>
      {prompt.message ? <Text tone="secondary">{prompt.message}</Text> : null}
      <View>
        {prompt.choices.map(({ value, label, detail, icon, destructive }) =>
          prompt.layout === "list" ? (
            <ListRow
              key={value}
              title={label}
              subtitle={detail}
              icon={icon}
              destructive={destructive}
              trailing={null}
              onPress={() => prompt.answer(value)}
            />
          ) : (
            <Button
              key={value}
              label={label}
              variant={destructive ? "danger" : "primary"}
              onPress={() => prompt.answer(value)}
            />
          ),
        )}
      </View>
      <Button label={prompt.cancelLabel ?? "Cancel"} variant="tonal" onPress={cancel} />
    </Sheet>
  );
}
