import type { IconName } from "@/components/ui/Icon";
import { observable } from "./observable";

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  destructive?: boolean;
}

interface Question {
  title: string;
  message?: string;
  cancelLabel?: string;
}

export interface Prompt extends Question {
  layout: "buttons" | "list";
  choices: readonly Choice[];
  answer: (value: string | null) => void;
}

/** What PromptHost is showing. A new question cancels the one before it. */
export const openPrompt = observable<Prompt | null>(null);

function ask(prompt: Omit<Prompt, "answer">): Promise<string | null> {
  openPrompt.get()?.answer(null);
  return new Promise((resolve) => {
    openPrompt.set({
      ...prompt,
      answer(value) {
        openPrompt.set(null);
        resolve(value);
      },
    });
  });
}

/** Asks in a sheet. Dismissing it is a no. */
export async function confirm({
  confirmLabel,
  destructive,
  ...question
}: Question & { confirmLabel: string; destructive?: boolean }): Promise<boolean> {
  const choices = [{ value: "yes", label: confirmLabel, destructive }];
  return (await ask({ ...question, layout: "buttons", choices })) !== null;
}

/** Offers a list of actions in a sheet. Null when dismissed. */
export async function choose<const Value extends string>(
  question: Question & { choices: readonly Choice<Value>[] },
): Promise<Value | null> {
  return (await ask({ ...question, layout: "list" })) as Value | null;
}
