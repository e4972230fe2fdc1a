import type { EventDetail } from "@paddlerack/core/events/event";
import type { Cancellation, EventEditInput, NewEventInput } from "@paddlerack/core/events/forms";
import { newClientId } from "@/lib/clientId";
import { submitWrite, type WriteOutcome } from "@/services/writeQueue";
import { ALL_GAME_TAGS, gameReceived } from "@/slices/eventEndpoints";
import type { Write } from "@/slices/queuedWrites";
import { store } from "@/store";
import { sendRequest } from "@/store/baseQuery";

// A host's own changes can wait for a connection. Answers and roster changes never do.

export type GameOutcome = WriteOutcome<EventDetail>;
type Options = Parameters<typeof submitWrite>[1];

async function submit(write: Write, options?: Options): Promise<GameOutcome> {
  const outcome = await submitWrite<EventDetail>({ ...write, tags: ALL_GAME_TAGS }, options);
  if (outcome.status === "saved") store.dispatch(gameReceived(outcome.data));
  return outcome;
}

export function createGame(body: NewEventInput, options?: Options): Promise<GameOutcome> {
  return submit(
    {
      label: `New game: ${body.title}`,
      method: "POST",
      url: "/events",
      body,
      mendRoute: "/events/new",
    },
    options,
  );
}

/** `game` is the copy that the changes were made to: the server refuses them if it has moved on. */
export function saveGameEdit(
  game: EventDetail,
  changes: EventEditInput,
  options?: Options,
): Promise<GameOutcome> {
  const url = `/events/${game.id}`;
  const body = { ...changes, ifEditCount: game.editCount, clientId: newClientId() };
  return submit(
    { label: `Changes to ${game.title}`, method: "PATCH", url, body, mendRoute: `${url}/edit` },
    options,
  );
}

export function deleteGame(game: EventDetail, body: Cancellation): Promise<GameOutcome> {
  return submit({
    label: `Delete ${game.title}`,
    method: "DELETE",
    url: `/events/${game.id}`,
    body,
  });
}

/** The game as the server has it now, or undefined if it can't be reached. */
export async function fetchLatestGame(id: string): Promise<EventDetail | undefined> {
  const game = (await sendRequest(`/events/${id}`, store)).data as EventDetail | undefined;
  if (game) store.dispatch(gameReceived(game));
  return game;
}
