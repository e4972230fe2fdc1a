import type { EventSummary, Overlap } from "@paddlerack/core/events/event";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Notice } from "@/components/ui";
import { useMe } from "@/hooks/useMe";
import { useQueuedWrites } from "@/hooks/useQueuedWrites";
import { formatTime } from "@/lib/dates";
import { holdsPlace } from "@/lib/events/standing";
import { duprVerdict } from "@/lib/events/wording";

/** What the viewer should know before answering, and a host's changes that are yet to sync. */
export function GameNotices({
  game,
  overlaps,
}: {
  game: EventSummary;
  overlaps: Overlap[];
}): ReactNode {
  const me = useMe();
  const unsynced = useQueuedWrites(({ url }) => url === `/events/${game.id}`);
  const duprBlocks = !holdsPlace(game) && game.joinBlock?.startsWith("dupr");
  return (
    <>
      {unsynced.map(({ id, method, failure }) => (
        <Notice
          key={id}
          tone={failure ? "danger" : "warning"}
          icon="cloud-upload-outline"
          message={
            failure
              ? `Not saved: ${failure.message}`
              : `Pending sync: players don't see your ${method === "DELETE" ? "deletion" : "changes"} yet.`
          }
          action={{ label: "Review", onPress: () => router.push("/sync") }}
        />
      ))}
      {duprBlocks && (
        <Notice
          tone="warning"
          icon="speedometer-outline"
          message={duprVerdict(game, me?.dupr ?? null)}
        />
      )}
      {game.myRsvp?.state !== "notGoing" &&
        overlaps.map(({ id, title, startAt }) => (
          <Notice
            key={id}
            tone="warning"
            icon="git-compare-outline"
            message={`Overlaps your game ${title} at ${formatTime(startAt, game.timeZone)}.`}
            action={{ label: "View", onPress: () => router.push(`/events/${id}`) }}
          />
        ))}
    </>
  );
}
