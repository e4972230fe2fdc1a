import type { EventDetail } from "@paddlerack/core/events/event";
import type { Group } from "@paddlerack/core/groups/group";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Avatar, Button, ListRow, Sheet, Text } from "@/components/ui";
import { useOnline } from "@/hooks/useOnline";
import { newClientId } from "@/lib/clientId";
import { copyText } from "@/lib/copyText";
import { invitationText, rosterText } from "@/lib/events/wording";
import { haptics } from "@/lib/haptics";
import { serverUrl } from "@/lib/serverUrl";
import { shareText } from "@/lib/shareText";
import { toast } from "@/lib/toast";
import { request } from "@/services/socket";
import { useServerConfigQuery } from "@/slices/configEndpoints";
import { useMyGroupsQuery } from "@/slices/groupEndpoints";

interface Props {
  game: EventDetail;
  open: boolean;
  onClose: () => void;
}

export function ShareSheet({ game, open, onClose }: Props): ReactNode {
  const publicUrl = useServerConfigQuery(undefined).data?.publicUrl;
  const link = serverUrl(`${publicUrl ?? ""}/events/${game.id}`);
  const byLink = game.visibility === "link";
  const groups = (useMyGroupsQuery(undefined).data?.items ?? []).filter(
    ({ id }) => byLink || game.groupIds.includes(id),
  );
  const closing = (action: () => Promise<void>) => (): void => {
    onClose();
    void action();
  };

  return (
    <Sheet open={open} onClose={onClose} title="Share this game">
      <View>
        <ListRow
          icon="share-outline"
          title="Share the link"
          subtitle={
            byLink ? "Anyone who has it can answer" : "It opens for members of the game's groups"
          }
          trailing={null}
          onPress={closing(() => shareText(invitationText(game, link)))}
        />
        <ListRow
          icon="link-outline"
          title="Copy the link"
          trailing={null}
          onPress={closing(() => copyText(link, "Link copied"))}
        />
        <ListRow
          icon="list-outline"
          title="Copy the roster"
          subtitle="As text, to paste anywhere"
          trailing={null}
          onPress={closing(() => copyText(rosterText(game, link), "Roster copied"))}
        />
      </View>
      {groups.length > 0 && game.status === "scheduled" && (
        <View>
          <Text variant="label" tone="secondary" role="heading">
            Post the card to a group
          </Text>
          {groups.map((group) => (
            <ListRow
              key={group.id}
              title={group.name}
              leading={<Avatar name={group.name} photoUrl={group.photoUrl} size={36} />}
              trailing={<PostButton eventId={game.id} group={group} />}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

function PostButton({ eventId, group }: { eventId: string; group: Group }): ReactNode {
  const online = useOnline();
  // One id for every try, so that a lost acknowledgement can't post the card twice.
  const [clientId] = useState(newClientId);
  const [state, setState] = useState<"ready" | "sending" | "posted">("ready");

  const post = async (): Promise<void> => {
    setState("sending");
    const reply = await request("chat.send", {
      channelId: group.chatChannelId,
      clientId,
      text: "",
      eventId,
    });
    setState(reply.ok ? "posted" : "ready");
    if (reply.ok) haptics.success();
    else toast.error(reply.message);
  };

  return state === "posted" ? (
    <Button
      small
      variant="success"
      icon="checkmark"
      label="Posted"
      aria-label={`Posted to ${group.name}`}
    />
  ) : (
    <Button
      small
      variant="tonal"
      label="Post"
      aria-label={`Post to ${group.name}`}
      busy={state === "sending"}
      disabled={!online}
      onPress={post}
    />
  );
}
