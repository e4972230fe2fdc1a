import { DAY } from "@paddlerack/core/durations";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { clockOffset, serverNow } from "@/services/events/serverClock";

/** The server's time, brought up to date as each of `moments` passes and whenever the app wakes. */
export function useServerNow(moments: number[]): number {
  const [now, setNow] = useState(serverNow);
  const next = Math.min(now + DAY, ...moments.filter((moment) => moment > now));

  useEffect(() => {
    const tick = (): void => setNow(serverNow());
    const timer = setTimeout(tick, Math.max(0, next - serverNow()) + 1);
    const waking = AppState.addEventListener("change", tick);
    const unsubscribe = clockOffset.subscribe(tick);
    return () => {
      clearTimeout(timer);
      waking.remove();
      unsubscribe();
    };
  }, [next, now]);

  return now;
}
