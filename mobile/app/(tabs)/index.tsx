import type { ReactNode } from "react";
import { Screen, TabHeader } from "@/components/ui";

export default function MapTab(): ReactNode {
  return <Screen header={<TabHeader title="Map" />} />;
}
