import type { Group } from "@paddlerack/core/groups/group";
import { useState, type ReactNode } from "react";
import { IconButton } from "@/components/ui";
import { useMe } from "@/hooks/useMe";
import { choose } from "@/lib/prompts";
import { toast } from "@/lib/toast";
import { conversationFor } from "@/services/chat/conversations";
import { reviseSummary } from "@/services/chat/summaries";
import { afterRead } from "@/lib/chat/summary";
import { useSetMutedMutation } from "@/slices/chatEndpoints";
import { BlockedPlayersSheet } from "./BlockedPlayersSheet";
import { ChatSearchSheet } from "./ChatSearchSheet";
import { showMessage } from "./commands";

/** The chat's own button in the group's header. */
export function ChatActions({
  group: { chatChannelId: channelId, muted },
}: {
  group: Group;
}): ReactNode {
  const me = useMe();
  const [setMuted] = useSetMutedMutation();
  const [sheet, setSheet] = useState<"search" | "blocked" | null>(null);

  async function showOptions(): Promise<void> {
    const option = await choose({
      title: "Chat options",
      choices: [
        { value: "search", label: "Search messages", icon: "search" },
        muted
          ? {
              value: "mute",
              label: "Unmute",
              detail: "This chat is muted",
              icon: "notifications-outline",
            }
          : {
              value: "mute",
              label: "Mute",
              detail: "Mentions still reach you",
              icon: "notifications-off-outline",
            },
        { value: "blocked", label: "Blocked players", icon: "ban-outline" },
      ],
    });
    if (option !== "mute") return setSheet(option);
    const { data } = await setMuted({ channelId, muted: !muted });
    if (!data) return;
    reviseSummary(channelId, (summary) => afterRead(summary, data));
    toast.success(data.muted ? "Chat muted" : "Chat unmuted");
  }

  return (
    <>
      <IconButton
        icon={muted ? "notifications-off" : "options-outline"}
        label="Chat options"
        variant="glass"
        onPress={() => void showOptions()}
      />
      <ChatSearchSheet
        open={sheet === "search"}
        channelId={channelId}
        onClose={() => setSheet(null)}
        onPick={(seq) => {
          setSheet(null);
          if (me) void showMessage(conversationFor(me.id, channelId), seq);
        }}
      />
      <BlockedPlayersSheet open={sheet === "blocked"} onClose={() => setSheet(null)} />
    </>
  );
}
