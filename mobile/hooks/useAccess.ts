import type { Access } from "@/lib/access";
import { useAppSelector } from "@/store/hooks";
import { useMe } from "./useMe";

export function useAccess(): Access {
  const hasToken = useAppSelector((state) => state.session.token !== null);
  const me = useMe();
  if (!hasToken) return "signedOut";
  if (!me) return "loading";
  return me.profileComplete ? "ready" : "needsProfile";
}
