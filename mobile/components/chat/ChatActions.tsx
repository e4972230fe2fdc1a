import type { ReactNode } from "react";
import { IconButton } from "@/components/ui";

export function ChatActions({ group }: { group: { id: string } }): ReactNode {
  return <IconButton key={group.id} icon="search" label="Search chat" variant="glass" disabled />;
}
