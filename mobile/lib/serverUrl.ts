import { SERVER_URL } from "@/constants/config";

/** The full address of a server path (a photo, a link to share). Anything else is left as it is. */
export function serverUrl(path: string): string {
  return path.startsWith("/") ? SERVER_URL + path : path;
}
