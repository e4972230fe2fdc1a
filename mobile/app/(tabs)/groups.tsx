import type { ReactNode } from "react";
import { Screen, TabHeader } from "@/components/ui";

export default function GroupsTab(): ReactNode {
  return <Screen header={<TabHeader title="Groups" />} />;
}
