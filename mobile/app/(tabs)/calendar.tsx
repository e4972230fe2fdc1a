import type { ReactNode } from "react";
import { Screen, TabHeader } from "@/components/ui";

export default function CalendarTab(): ReactNode {
  return <Screen header={<TabHeader title="Calendar" />} />;
}
