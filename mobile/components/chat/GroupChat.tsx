import type { ReactNode } from "react";
import { Skeleton } from "@/components/ui";

export function GroupChat({ group }: { group: { id: string } }): ReactNode {
  return <Skeleton key={group.id} count={4} height={44} />;
}
