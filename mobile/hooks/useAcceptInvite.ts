import { useIsFocused } from "@react-navigation/native";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useAccess } from "@/hooks/useAccess";
import { useWithGroupSlot } from "@/hooks/useGroupSlot";
import { toast } from "@/lib/toast";
import { inviteAccepted, inviteSettled } from "@/slices/acceptedInvite";
import { groupReceived, useJoinByCodeMutation } from "@/slices/groupEndpoints";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

/** One tap on Join is enough: someone who must sign up first is joined when they come back. */
export function useAcceptInvite(code: string): { accept: () => void; joining: boolean } {
  const dispatch = useAppDispatch();
  const signedIn = useAccess() === "ready";
  const accepted = useAppSelector((state) => state.acceptedInvite.code === code);
  // After sign-in, the copy of this screen that lay beneath it mounts again for a moment.
  const focused = useIsFocused();
  const withSlot = useWithGroupSlot();
  const [joinByCode] = useJoinByCodeMutation();
  const [arrived, setArrived] = useState(false);
  const running = useRef(false);

  const join = useEffectEvent(async () => {
    if (running.current) return;
    running.current = true;
    const group = await withSlot(() => joinByCode(code));
    if (group) {
      setArrived(true);
      dispatch(groupReceived(group));
      toast.success(`You're in ${group.name}`);
      router.replace(`/groups/${group.id}?tab=events`);
    }
    dispatch(inviteSettled());
    running.current = false;
  });
  useEffect(() => {
    if (accepted && signedIn && focused) void join();
  }, [accepted, signedIn, focused]);

  return {
    joining: arrived || (accepted && signedIn),
    accept() {
      dispatch(inviteAccepted(code));
      if (!signedIn) router.push("/sign-in");
    },
  };
}

/** Leads back to an accepted invite when the app was restarted at the paywall. */
export function useResumeInvite(): void {
  const path = usePathname();
  const code = useAppSelector((state) => state.acceptedInvite.code);
  const interrupted = useRef(path === "/paywall" && code !== null);

  useEffect(() => {
    if (!interrupted.current || path === "/paywall") return;
    interrupted.current = false;
    router.push(`/join/${code}`);
  }, [path, code]);
}
