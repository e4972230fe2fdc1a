import type { ReactNode } from "react";
import { Screen, TabHeader } from "@/components/ui";

export default function ProfileTab(): ReactNode {
  return <Screen header={<TabHeader title="Profile" />} />;
}
