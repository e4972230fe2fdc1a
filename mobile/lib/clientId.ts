import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

/** A UUID. Browsers withhold `randomUUID` from plain-http pages, such as a server on the LAN. */
export function newClientId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
