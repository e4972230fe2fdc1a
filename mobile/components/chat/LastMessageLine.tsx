import type { ChatSummary } from "@paddlerack/core/chat/summary";
import type { ReactNode } from "react";
import { Text } from "@/components/ui";

export function LastMessageLine({ group }: { group: ChatSummary }): ReactNode {
  return (
    <Text variant="meta" tone="secondary" numberOfLines={1}>
      {group.lastMessage?.text ?? "No messages yet"}
    </Text>
  );
}
