import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EditEventScreen } from "@/screens/EditEventScreen";

export default function EditEventRoute(): ReactNode {
  return <EditEventScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
