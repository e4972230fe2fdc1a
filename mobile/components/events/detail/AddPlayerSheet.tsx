import type { Player } from "@paddlerack/core/accounts/user";
import type { EventDetail } from "@paddlerack/core/events/event";
import { guestNameSchema } from "@paddlerack/core/events/rsvp";
import { useState, type ReactNode } from "react";
import { Button, Field, Notice, Segmented, Sheet } from "@/components/ui";
import { newClientId } from "@/lib/clientId";
import { counted } from "@/lib/events/wording";
import { haptics } from "@/lib/haptics";
import { useAddToRosterMutation, useBringGuestMutation } from "@/slices/eventEndpoints";
import { MemberChooser } from "../MemberChooser";

interface Props {
  game: EventDetail;
  open: boolean;
  onClose: () => void;
}

const KINDS = [
  { value: "member", label: "Member" },
  { value: "guest", label: "Guest" },
] as const;

/** A host adds a member or a guest; a player brings a guest of their own. */
export function AddPlayerSheet({ game, open, onClose }: Props): ReactNode {
  const [kind, setKind] = useState<"member" | "guest">("member");
  const { host } = game.may;
  const spots = game.playerLimit - game.going;
  const takenIds = [...game.roster.going, ...game.roster.waitlist].map(({ userId }) => userId);
  return (
    <Sheet
      tall={host}
      open={open}
      onClose={onClose}
      title={host ? "Add to the roster" : "Bring a guest"}
    >
      {host && <Segmented options={KINDS} value={kind} onChange={setKind} />}
      <Notice
        tone={spots > 0 ? "accent" : "warning"}
        message={
          spots > 0
            ? `${counted(spots, "spot")} left.`
            : `The game is full: the next person is #${game.waitlist + 1} on the waitlist.`
        }
      />
      {host && kind === "member" ? (
        <MemberChooser
          groupIds={game.groupIds}
          takenIds={takenIds}
          renderAction={(player) => <AddMemberButton id={game.id} player={player} />}
        />
      ) : (
        <GuestForm game={game} onAdded={onClose} />
      )}
    </Sheet>
  );
}

function AddMemberButton({ id, player }: { id: string; player: Player }): ReactNode {
  const [add, { isLoading }] = useAddToRosterMutation();
  const press = async (): Promise<void> => {
    if ((await add({ id, userId: player.userId })).data) haptics.success();
  };
  return (
    <Button
      small
      variant="tonal"
      label="Add"
      aria-label={`Add ${player.displayName}`}
      busy={isLoading}
      onPress={press}
    />
  );
}

function GuestForm({ game, onAdded }: { game: EventDetail; onAdded: () => void }): ReactNode {
  const [bring, bringing] = useBringGuestMutation();
  const [add, adding] = useAddToRosterMutation();
  const [clientId] = useState(newClientId);
  const [typed, setTyped] = useState("");
  const [error, setError] = useState<string>();
  const { host } = game.may;

  const submit = async (): Promise<void> => {
    const name = guestNameSchema.safeParse(typed);
    setError(name.error?.issues[0]?.message);
    if (!name.success) return;
    const { data } = await (host ? add : bring)({ id: game.id, name: name.data, clientId });
    if (!data) return;
    haptics.success();
    onAdded();
  };

  return (
    <>
      <Field
        label="Guest's name"
        hint={
          host
            ? "A guest needs no account, and takes a spot like anyone else."
            : `You can bring ${counted(game.guestsPerPlayer, "guest")}. If you drop out, they do too.`
        }
        autoCapitalize="words"
        returnKeyType="done"
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Button label="Add guest" busy={bringing.isLoading || adding.isLoading} onPress={submit} />
    </>
  );
}
