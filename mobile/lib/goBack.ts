import { router, type Href } from "expo-router";

/** A screen opened from a link has nothing beneath it, so it gives way to `fallback`. */
export function goBack(fallback: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
