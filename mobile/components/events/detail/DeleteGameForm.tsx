import type { EventDetail } from "@paddlerack/core/events/event";
import { cancellationSchema, type Scope } from "@paddlerack/core/events/forms";
import { useState, type ReactNode } from "react";
import { Button, Field, Text } from "@/components/ui";
import { toast } from "@/lib/toast";
import { deleteGame } from "@/services/events/gameWrites";

export function DeleteGameForm({
  game,
  onClose,
}: {
  game: EventDetail;
  onClose: () => void;
}): ReactNode {
  const [reason, setReason] = useState("");
  const [error, setError] = useState<string>();
  const [sending, setSending] = useState<Scope | null>(null);

  const submit = async (scope: Scope): Promise<void> => {
    const parsed = cancellationSchema.safeParse({ scope, reason });
    setError(parsed.error?.issues[0]?.message);
    if (!parsed.success) return;
    setSending(scope);
    const { status } = await deleteGame(game, parsed.data);
    setSending(null);
    if (status === "saved") toast.success(scope === "future" ? "Games deleted" : "Game deleted");
    if (status !== "refused") onClose();
  };

  const choice = (scope: Scope, label: string): ReactNode => (
    <Button
      variant="danger"
      label={label}
      busy={sending === scope}
      disabled={sending !== null}
      onPress={() => void submit(scope)}
    />
  );

  return (
    <>
      <Text tone="secondary">{`Everyone going or waiting is told. This can't be undone.${game.seriesId ? " This game is part of a series." : ""}`}</Text>
      <Field
        label="Reason (optional)"
        placeholder="Rained out"
        value={reason}
        error={error}
        onChangeText={setReason}
      />
      {choice("one", game.seriesId ? "Delete this one" : "Delete and tell players")}
      {game.seriesId && choice("future", "Delete all future")}
      <Button variant="tonal" label="Keep the game" onPress={onClose} />
    </>
  );
}
