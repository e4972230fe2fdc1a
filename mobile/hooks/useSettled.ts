import { useEffect, useState } from "react";

/** The value once it has stopped changing, so that typing doesn't send a request for each key. */
export function useSettled<Value>(value: Value, delayMs = 180): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
