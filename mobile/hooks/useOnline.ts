import { useObservable } from "@/lib/observable";
import { online } from "@/services/connectivity";

export function useOnline(): boolean {
  return useObservable(online);
}
