import NetInfo from "@react-native-community/netinfo";
import { observable } from "@/lib/observable";
import { serverUrl } from "@/lib/serverUrl";

const CHECK_TIMEOUT_MS = 10_000;
const RECHECK_MS = 3_000;

/** Whether our own server answers. Assumed until a check says otherwise. */
export const online = observable(true);

let lastStarted = 0;
let lastFinished = 0;
let recheckTimer: ReturnType<typeof setTimeout> | undefined;

async function checkServer(): Promise<void> {
  const number = ++lastStarted;
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), CHECK_TIMEOUT_MS);
  const reached = await fetch(serverUrl("/api/health"), {
    signal: controller.signal,
    cache: "no-store",
  }).then(
    (response) => response.ok,
    () => false,
  );
  clearTimeout(timeout);
  if (number < lastFinished) return;
  lastFinished = number;
  clearTimeout(recheckTimer);
  if (!reached) recheckTimer = setTimeout(() => void checkServer(), RECHECK_MS);
  online.set(reached);
}

/**
 * NetInfo says when to look. Its own verdict is no use: on Android it reports the system's view of
 * the internet whatever address it is given, and a club's server may be down, or on the LAN.
 */
export function watchConnectivity(): () => void {
  // Left on, it would poll one of Google's hosts.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(() => void checkServer());
}

/** Calls report how they fared, so that a surprise is checked at once. */
export function reportContact(reached: boolean): void {
  if (reached !== online.get()) void checkServer();
}
