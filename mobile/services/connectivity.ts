import NetInfo from "@react-native-community/netinfo";
import { observable } from "@/lib/observable";
import { serverUrl } from "@/lib/serverUrl";

/** Whether our own server answers. Assumed until a check says otherwise. */
export const online = observable(true);

export function watchConnectivity(): () => void {
  NetInfo.configure({
    reachabilityUrl: serverUrl("/api/health"),
    reachabilityMethod: "GET",
    reachabilityShortTimeout: 2_000,
    reachabilityRequestTimeout: 10_000,
    // The system only knows whether the internet is there, and a club's server may be on the LAN.
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null means that a check is under way.
    if (isConnected !== null && isInternetReachable !== null) online.set(isInternetReachable);
  });
}

/** Calls report how they fared, so that a surprise is checked now and not at the next poll. */
export function reportContact(reached: boolean): void {
  if (reached !== online.get()) void NetInfo.refresh();
}
