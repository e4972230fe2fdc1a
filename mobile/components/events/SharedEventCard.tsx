import type { ReactNode } from "react";
import { Notice, Skeleton } from "@/components/ui";
import { useGameRoom } from "@/hooks/useGameRoom";
import { failureOf, isGone } from "@/lib/failure";
import { useGameSummaryQuery } from "@/slices/eventEndpoints";
import { EventCard } from "./EventCard";

/** A game posted in a chat: live, and answerable where it sits. It fills its parent's width. */
export function SharedEventCard({ eventId }: { eventId: string }): ReactNode {
  const { currentData: game, error, refetch } = useGameSummaryQuery(eventId);
  useGameRoom(eventId);

  if (error && isGone(failureOf(error))) {
    return (
      <Notice tone="neutral" icon="lock-closed" message="This game is no longer shared here." />
    );
  }
  if (game) return <EventCard shared game={game} />;
  if (!error) return <Skeleton count={1} height={186} />;
  return (
    <Notice
      tone="warning"
      icon="calendar"
      message="Couldn't load this game."
      action={{ label: "Retry", onPress: () => void refetch() }}
    />
  );
}
