import type { NewEvent } from "@paddlerack/core/events/forms";
import { useForm, type Control, type Resolver, type UseFormReturn } from "react-hook-form";
import { checkValues, formFieldOf, type GameValues } from "@/lib/events/formValues";
import type { Failure } from "@/lib/failure";
import { toast } from "@/lib/toast";
import { serverNow } from "@/services/events/serverClock";

export type GameForm = UseFormReturn<GameValues, unknown, NewEvent>;
export type GameControl = Control<GameValues, unknown, NewEvent>;

const resolver: Resolver<GameValues, unknown, NewEvent> = (values) => {
  const { game, problems } = checkValues(values, serverNow());
  if (game) return { values: game, errors: {} };
  const errors = Object.entries(problems).map(([field, message]) => [
    field,
    { type: "validate", message },
  ]);
  return { values: {}, errors: Object.fromEntries(errors) };
};

export function useGameForm(defaultValues: GameValues): GameForm {
  return useForm({ defaultValues, resolver });
}

/** The field at fault may be scrolled out of sight. */
export function reportProblems(errors: GameForm["formState"]["errors"]): void {
  toast.error("Check the form", { detail: Object.values(errors)[0]?.message });
}

/** Puts the server's refusal beside the field that it is about. */
export function showRefusal(form: GameForm, { code, message, details = {} }: Failure): void {
  if (code === "limit_below_going") form.setError("playerLimit", { message });
  if (code !== "invalid_input") return;
  for (const [path, problem] of Object.entries(details)) {
    form.setError(formFieldOf(path), { message: String(problem) });
  }
}

export const PRO_REASON = "Recurring games need Pro: set a game up once and it repeats by itself.";
