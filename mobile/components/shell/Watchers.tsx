import type { ReactNode } from "react";
import { ChatWatchers } from "@/components/chat/ChatWatchers";
import { useLiveGames } from "@/hooks/useLiveGames";
import { usePush } from "@/hooks/usePush";

/** Work that runs on every screen once someone is signed in with a finished profile. */
export function Watchers(): ReactNode {
  // One hook call for each feature.
  usePush();
  useLiveGames();
  return <ChatWatchers />;
}
