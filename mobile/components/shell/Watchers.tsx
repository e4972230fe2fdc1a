import type { ReactNode } from "react";
import { ChatWatchers } from "@/components/chat/ChatWatchers";
import { useResumeInvite } from "@/hooks/useAcceptInvite";
import { useLiveGroups } from "@/hooks/useLiveGroups";
import { useGameReminders } from "@/hooks/useGameReminders";
import { useLiveGames } from "@/hooks/useLiveGames";
import { useLiveLeagues } from "@/hooks/useLiveLeagues";
import { useSavedRosters } from "@/hooks/useSavedRosters";
import { usePush } from "@/hooks/usePush";

/** Work that runs on every screen once someone is signed in with a finished profile. */
export function Watchers(): ReactNode {
  // One hook call for each feature.
  useLiveGroups();
  useResumeInvite();
  usePush();
  useLiveGames();
  useGameReminders();
  useSavedRosters();
  useLiveLeagues();
  return <ChatWatchers />;
}
