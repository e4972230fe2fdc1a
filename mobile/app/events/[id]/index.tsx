import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EventScreen } from "@/screens/EventScreen";

export default function EventRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EventScreen key={id} id={id} />;
}
