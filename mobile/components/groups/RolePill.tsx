import type { Member } from "@paddlerack/core/groups/member";
import type { ReactNode } from "react";
import { Pill } from "@/components/ui";

export function RolePill({ role, isOwner }: Pick<Member, "role" | "isOwner">): ReactNode {
  if (isOwner) return <Pill tone="warning" icon="key" label="Owner" />;
  return role === "admin" && <Pill tone="accent" icon="shield-checkmark" label="Admin" />;
}
