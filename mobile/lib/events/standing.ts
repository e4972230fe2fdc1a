import type { EventSummary } from "@paddlerack/core/events/event";
import type { IconName } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import { startLine, endOf } from "./when";
import { counted } from "./wording";

export type StandingKind =
  "cancelled" | "started" | "promoted" | "going" | "waitlist" | "notOpen" | "open" | "full";

/** Where the viewer stands with a game: the first thing that every card and screen says. */
export interface Standing {
  kind: StandingKind;
  headline: string;
  /** For a pill, where the headline is too long. */
  brief: string;
  tone: Tone;
  icon: IconName;
}

export function holdsPlace({ myRsvp }: Pick<EventSummary, "myRsvp">): boolean {
  return myRsvp?.state === "going" || myRsvp?.state === "waitlist";
}

export function standingIn(game: EventSummary, now: number): Standing {
  const { myRsvp, opensAt, timeZone } = game;
  const is = (
    kind: StandingKind,
    tone: Tone,
    icon: IconName,
    headline: string,
    brief = headline,
  ): Standing => ({ kind, tone, icon, headline, brief });

  if (game.status === "cancelled") return is("cancelled", "danger", "close-circle", "Cancelled");
  if (game.joinBlock === "event_past" || Date.parse(game.startAt) <= now) {
    return is("started", "neutral", "flag", endOf(game) > now ? "Under way" : "Finished");
  }
  if (myRsvp?.state === "going") {
    return is(
      myRsvp.unacknowledged ? "promoted" : "going",
      "success",
      "checkmark-circle",
      "You're in",
    );
  }
  if (myRsvp?.state === "waitlist") {
    const place = `#${myRsvp.position}`;
    return is(
      "waitlist",
      "warning",
      "hourglass",
      `You're ${place} on the waitlist`,
      `Waitlist ${place}`,
    );
  }
  if (game.joinBlock === "signups_not_open" && opensAt && Date.parse(opensAt) > now) {
    return is("notOpen", "accent", "alarm", `Opens ${startLine({ startAt: opensAt, timeZone })}`);
  }
  const spots = game.playerLimit - game.going;
  const kind = spots > 0 ? "open" : "full";
  if (myRsvp) return is(kind, "neutral", "remove-circle", "You're not going");
  return spots > 0
    ? is(kind, "accent", "tennisball", `${counted(spots, "spot")} left`)
    : is(kind, "warning", "people", "This game is full", "Full");
}
