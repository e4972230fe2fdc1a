import { SECOND } from "@paddlerack/core/durations";
import { useEffect, useEffectEvent } from "react";

interface Query {
  isFetching: boolean;
  isError: boolean;
  startedTimeStamp?: number;
  refetch: () => unknown;
}

const RETRY_MS = 5 * SECOND;

/** Fetches again while `behind`, at most once a second: a rush of answers must not become a rush of calls. */
export function useCatchUp(
  behind: boolean,
  { isFetching, isError, startedTimeStamp = 0, refetch }: Query,
): void {
  const fetchAgain = useEffectEvent(() => void refetch());
  useEffect(() => {
    if (!behind || isFetching) return;
    const pause = isError ? RETRY_MS : SECOND;
    const timer = setTimeout(
      () => fetchAgain(),
      Math.max(0, startedTimeStamp + pause - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [behind, isFetching, isError, startedTimeStamp]);
}
