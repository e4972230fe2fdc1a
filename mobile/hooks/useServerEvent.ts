import type { ServerEvents } from "@paddlerack/core/socket";
import { useEffect, useEffectEvent } from "react";
import { onServerEvent } from "@/services/socket";

export function useServerEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: (payload: ServerEvents[Event]) => void,
): void {
  const deliver = useEffectEvent(listener);
  useEffect(() => onServerEvent(event, (payload) => deliver(payload)), [event]);
}
