import type { EventSummary, RsvpResult } from "@paddlerack/core/events/event";
import { router } from "expo-router";
import { useState } from "react";
import { announce } from "@/lib/announce";
import { holdsPlace } from "@/lib/events/standing";
import { counted, duprVerdict } from "@/lib/events/wording";
import { failureOf, type Failure } from "@/lib/failure";
import { haptics } from "@/lib/haptics";
import { confirm } from "@/lib/prompts";
import { toast } from "@/lib/toast";
import { askToRemind } from "@/services/events/reminderPermission";
import { useAcknowledgeSpotMutation, useAnswerGameMutation } from "@/slices/eventEndpoints";

export type RsvpMove = "join" | "decline" | "acknowledge";

interface Rsvp {
  /** The move that the server has yet to answer. Nothing else changes until it has. */
  sending: RsvpMove | null;
  send: (move: RsvpMove) => Promise<void>;
}

export function useRsvp(game: EventSummary): Rsvp {
  const [answer] = useAnswerGameMutation();
  const [acknowledge] = useAcknowledgeSpotMutation();
  // Lists reuse a row for another game, so the move remembers whose it is.
  const [pending, setPending] = useState<{ id: string; move: RsvpMove } | null>(null);
  const { id } = game;

  async function send(move: RsvpMove): Promise<void> {
    haptics.selection();
    if (move === "decline" && !(await agreesToLeave(game))) return;
    setPending({ id, move });
    if (move === "acknowledge") {
      await acknowledge(id);
      return setPending(null);
    }
    const { data, error } = await answer({ id, state: move === "join" ? "going" : "notGoing" });
    setPending(null);
    if (data) await reportAnswer(game, data);
    else await explainDupr(game, failureOf(error));
  }

  return { sending: pending?.id === id ? pending.move : null, send };
}

async function agreesToLeave(game: EventSummary): Promise<boolean> {
  if (!holdsPlace(game) || game.waitlist === 0) return true;
  const question =
    game.myRsvp?.state === "going"
      ? {
          title: "Give up your spot?",
          message: `${counted(game.waitlist, "player")} ${game.waitlist === 1 ? "is" : "are"} waiting, so it goes to the next in line at once. If you change your mind, you join the back of the waitlist.`,
          confirmLabel: "Give up my spot",
          cancelLabel: "Keep my spot",
        }
      : {
          title: "Leave the waitlist?",
          message: `You're #${game.myRsvp?.position} now. If you come back, you start at the end.`,
          confirmLabel: "Give up my place",
          cancelLabel: "Keep my place",
        };
  return confirm({ ...question, destructive: true });
}

async function reportAnswer(
  game: EventSummary,
  { state, position, overlaps }: RsvpResult,
): Promise<void> {
  if (state === "notGoing") return announce(`You're not going to ${game.title}`);
  haptics.success();
  announce(
    state === "going" ? `You're in for ${game.title}` : `You're number ${position} on the waitlist`,
  );
  const [clash] = overlaps;
  if (clash) {
    toast.info("You have another game then", {
      detail: `This overlaps ${clash.title}.`,
      action: { label: "View", onPress: () => router.push(`/events/${clash.id}`) },
    });
  } else if (state === "waitlist" && game.going < game.playerLimit) {
    toast.info("The last spot just went", { detail: `You're #${position} on the waitlist.` });
  }
  await askToRemind();
}

/** Other refusals have already shown as a toast. */
async function explainDupr(game: EventSummary, { code, details }: Failure): Promise<void> {
  if (code !== "dupr_missing" && code !== "dupr_out_of_range") return;
  haptics.error();
  const dupr = typeof details?.dupr === "number" ? details.dupr : null;
  const message = duprVerdict({ ...game, ...details }, dupr);
  const question =
    code === "dupr_missing"
      ? {
          title: "This game needs a DUPR",
          confirmLabel: "Add your DUPR in Profile",
        }
      : {
          title: "Your DUPR is outside the range",
          confirmLabel: "Update my DUPR",
        };
  if (await confirm({ ...question, message, cancelLabel: "Not now" }))
    router.push("/profile/edit?focus=dupr");
}
