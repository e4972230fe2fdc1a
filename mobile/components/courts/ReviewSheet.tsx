import type { Court } from "@paddlerack/core/courts/court";
import {
  REVIEW_MAX_LENGTH,
  reviewFieldsSchema,
  type ReviewFields,
} from "@paddlerack/core/courts/review";
import { characterCount } from "@paddlerack/core/fields";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { Button, FormField, Sheet } from "@/components/ui";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { toast } from "@/lib/toast";
import { submitWrite } from "@/services/writeQueue";
import { StarPicker } from "./Stars";

interface Props {
  court: Court;
  written: ReviewFields | undefined;
  open: boolean;
  onClose: () => void;
}

/** What was typed is still there when the sheet is closed and opened again. */
export function ReviewSheet({ court, written, open, onClose }: Props): ReactNode {
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(reviewFieldsSchema),
    values: { stars: written?.stars ?? 0, text: written?.text ?? "" },
    resetOptions: { keepDirtyValues: true },
  });
  const length = characterCount(useWatch({ control, name: "text" }) ?? "");
  useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async (review) => {
    const { status } = await submitWrite({
      label: `Review: ${court.name}`,
      method: "POST",
      url: `/courts/${court.id}/reviews`,
      body: review,
      tags: ["Court", "Review"],
    });
    if (status === "refused") return;
    if (status === "saved") toast.success("Review saved");
    reset(review, { keepDirtyValues: false });
    onClose();
  });

  return (
    <Sheet open={open} onClose={onClose} title={written ? "Edit your review" : "Write a review"}>
      <Controller
        control={control}
        name="stars"
        render={({ field, fieldState }) => (
          <StarPicker
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormField
        multiline
        control={control}
        name="text"
        label="Your review"
        placeholder="Nets, lights, surface, how long the wait is…"
        hint={`${length} of ${REVIEW_MAX_LENGTH} characters`}
      />
      <Button label="Save review" busy={formState.isSubmitting} onPress={() => void save()} />
    </Sheet>
  );
}
