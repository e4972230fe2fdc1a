import { closure, joinBlock, type Candidate } from "@paddlerack/core/events/eligibility";
import type { RsvpResult } from "@paddlerack/core/events/event";
import { asPlayer, isPlaying, type Lineup } from "@paddlerack/core/events/lineup";
import type { Answer } from "@paddlerack/core/events/rsvp";
import { createBatcher } from "../platform/batcher";
import { perContext, type Context } from "../platform/context";
import { notFound, type Refusal } from "../platform/refusal";
import { transact, type Unit } from "../platform/transaction";
import { admit } from "./admission";
import type { Game } from "./game";
import { findOverlaps } from "./overlaps";
import { explainBlock } from "./refusals";
import { changeRoster } from "./rosters";

type PlayerAnswer = Answer & { userId: string };

const batcherOf = perContext((context) =>
  createBatcher<PlayerAnswer, RsvpResult>((eventId, answers) =>
    transact(context, (unit) => recordAnswers(unit, eventId, answers)),
  ),
);

/** Answers that reach one game together share a transaction and a broadcast, in arrival order. */
export function answerGame(
  context: Context,
  eventId: string,
  answer: PlayerAnswer,
): Promise<RsvpResult> {
  return batcherOf(context)(eventId, answer);
}

async function recordAnswers(
  unit: Unit,
  eventId: string,
  answers: PlayerAnswer[],
): Promise<(RsvpResult | Refusal)[]> {
  const userIds = answers.map((answer) => answer.userId);
  const { game, admitted } = await admit(unit, eventId, userIds);

  let refusals: (Refusal | undefined)[] = [];
  const lineup = await changeRoster(unit, game, (draft) => {
    refusals = answers.map(({ userId, state }) => {
      const candidate = admitted.get(userId);
      return candidate ? applyAnswer(draft, game, candidate, state, unit.now) : notFound();
    });
  });

  const standings = lineup.standings();
  const overlaps = await findOverlaps(unit.db, game, userIds);
  const shared = { eventId, version: game.version, ...lineup.counts };
  return answers.map(({ userId }, index) => {
    const refusal = refusals[index];
    const standing = standings.get(userId);
    if (refusal || !standing) return refusal ?? notFound();
    const clashes = isPlaying(standing) ? overlaps.get(userId) : undefined;
    return { ...standing, ...shared, overlaps: clashes ?? [] };
  });
}

function applyAnswer(
  lineup: Lineup,
  game: Game,
  candidate: Candidate,
  state: Answer["state"],
  now: number,
): Refusal | undefined {
  const { userId } = candidate;
  // Someone who holds a spot or a place keeps it, whatever has changed since they asked.
  const asksForSpot = state === "going" && !isPlaying(lineup.find(userId));
  const block = asksForSpot
    ? (joinBlock(game, candidate, now) ?? lineup.join(asPlayer(userId)))
    : closure(game, now);
  if (block) return explainBlock(block, game, candidate);
  if (state === "notGoing") lineup.decline(userId);
}
