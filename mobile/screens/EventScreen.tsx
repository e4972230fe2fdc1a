import type { EventDetail, EventSummary } from "@paddlerack/core/events/event";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { AboutCard } from "@/components/events/detail/AboutCard";
import { EventHeader } from "@/components/events/detail/EventHeader";
import { GameNotices } from "@/components/events/detail/GameNotices";
import { GameTools } from "@/components/events/detail/GameTools";
import { NotesCard } from "@/components/events/detail/NotesCard";
import { RosterLists } from "@/components/events/detail/RosterLists";
import { ShareSheet } from "@/components/events/detail/ShareSheet";
import { StandingCard } from "@/components/events/detail/StandingCard";
import { RsvpButtons } from "@/components/events/RsvpButtons";
import {
  BlankState,
  IconButton,
  Notice,
  QueryState,
  Screen,
  Skeleton,
  StackHeader,
} from "@/components/ui";
import { useGameDetail } from "@/hooks/useGameDetail";
import { useLiveGame } from "@/hooks/useLiveGame";
import { failureOf, isGone } from "@/lib/failure";

export function EventScreen({ id }: { id: string }): ReactNode {
  const { query, copy } = useGameDetail(id);
  if (copy && !(query.error && isGone(failureOf(query.error)))) {
    return (
      <Game copy={copy} detail={query.currentData} failed={query.isError} refetch={query.refetch} />
    );
  }
  return (
    <Screen header={<StackHeader title="Game" fallback="/calendar" />}>
      <QueryState
        query={query}
        gone={
          <BlankState
            icon="lock-closed-outline"
            title="This game isn't available"
            message="It may be for a group that you're not in. Ask the organizer for an invite."
            action={{ label: "Go to Calendar", onPress: () => router.dismissTo("/calendar") }}
          />
        }
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}

interface GameProps {
  copy: EventSummary;
  detail?: EventDetail;
  failed: boolean;
  refetch: () => unknown;
}

function Game({ copy, detail, failed, refetch }: GameProps): ReactNode {
  const live = useLiveGame(copy);
  const [sharing, setSharing] = useState(false);
  const open = live.standing.kind !== "started" && live.standing.kind !== "cancelled";
  const hosting = open && Boolean(detail?.may.host);

  const actions = detail && (
    <>
      {hosting && (
        <IconButton
          icon="pencil"
          label="Edit game"
          variant="glass"
          onPress={() => router.push(`/events/${copy.id}/edit`)}
        />
      )}
      <IconButton
        icon="share-outline"
        label="Share game"
        variant="glass"
        onPress={() => setSharing(true)}
      />
    </>
  );

  return (
    <Screen
      scroll
      header={<EventHeader game={live.game} actions={actions} />}
      footer={open && <RsvpButtons {...live} />}
      onRefresh={refetch}
    >
      <StandingCard {...live} />
      {detail ? (
        <>
          <GameNotices game={live.game} overlaps={open ? detail.overlaps : []} />
          {detail.notes !== "" && <NotesCard notes={detail.notes} />}
          <RosterLists game={detail} open={open} />
          <AboutCard game={detail} />
          <GameTools game={detail} hosting={hosting} />
          <ShareSheet game={detail} open={sharing} onClose={() => setSharing(false)} />
        </>
      ) : failed ? (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message="The roster isn't saved on this device."
          action={{ label: "Retry", onPress: () => void refetch() }}
        />
      ) : (
        <Skeleton count={2} height={160} />
      )}
    </Screen>
  );
}
