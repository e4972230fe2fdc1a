import { useIsFocused } from "@react-navigation/native";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useAccess } from "@/hooks/useAccess";
import { isWorthRemembering, mayOpen } from "@/lib/access";
import { AccountLoadingScreen } from "@/screens/AccountLoadingScreen";
import { linkWanted } from "@/slices/wantedLink";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

/** Wraps each screen, so that none mounts for someone who may not see it. */
export function RouteGate({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const access = useAccess();
  const focused = useIsFocused();
  if (access === "loading") return focused && <AccountLoadingScreen />;
  return mayOpen(access, name) && children;
}

/** Steers to sign-in and profile setup, and afterwards to the link that was first asked for. */
export function useGateRedirects(): void {
  const access = useAccess();
  const path = usePathname();
  const wantedPath = useAppSelector((state) => state.wantedLink.path);
  const dispatch = useAppDispatch();

  const steer = useEffectEvent(() => {
    if (access === "loading") return;
    if (access === "ready") {
      if (wantedPath) dispatch(linkWanted(null));
    } else if (isWorthRemembering(path)) {
      dispatch(linkWanted(path));
    }
    if (mayOpen(access, path)) return;
    if (router.canDismiss()) router.dismissAll();
    router.replace(
      { signedOut: "/sign-in", needsProfile: "/setup", ready: wantedPath ?? "/" }[access],
    );
  });
  useEffect(() => steer(), [access, path]);
}
