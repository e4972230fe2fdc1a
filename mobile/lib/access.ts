/** How far in the person holding the device has got. */
export type Access = "signedOut" | "loading" | "needsProfile" | "ready";

const firstSegment = (path: string): string => path.split("/").find(Boolean) ?? "";
const ENTRY_SEGMENTS = ["sign-in", "setup"];

/** Takes a path or a route's name. */
export function mayOpen(access: Access, path: string): boolean {
  const segment = firstSegment(path);
  switch (access) {
    case "signedOut":
      return segment === "sign-in" || segment === "join";
    case "loading":
      return false;
    case "needsProfile":
      return segment === "setup";
    case "ready":
      return !ENTRY_SEGMENTS.includes(segment);
  }
}

/** Links to one thing are worth coming back to. The screen that someone signed out from isn't. */
export function isWorthRemembering(path: string): boolean {
  return /^\/(join|events|groups|courts|leagues|players)\/[^/]+$/.test(path);
}
