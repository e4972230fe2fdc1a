import {
  channelSchema,
  messagePageSchema,
  playerListSchema,
  readStateSchema,
  searchPageSchema,
} from "@paddlerack/core/chat/channel";
import {
  muteSchema,
  pageQuerySchema,
  peopleQuerySchema,
  readSchema,
  searchQuerySchema,
} from "@paddlerack/core/chat/inputs";
import { idParamsSchema as params } from "@paddlerack/core/fields";
import { loadPlayers } from "../accounts";
import type { Context } from "../platform/context";
import type { Api } from "../platform/http/api";
import { transact } from "../platform/transaction";
import { requireSeat } from "./access";
import { block, listBlocked, unblock } from "./blocks";
import { openChannel, readPage } from "./history";
import { readUpTo, setMuted } from "./reading";
import { searchMessages } from "./search";

export function channelRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.get(
    "/channels/:id",
    { schema: { summary: "A chat's state and pins", params, response: { 200: channelSchema } } },
    async ({ session, params }) =>
      openChannel(db, await requireSeat(db, session.userId, params.id)),
  );

  api.get(
    "/channels/:id/messages",
    {
      schema: {
        summary: "A page of history, or what changed since a revision",
        params,
        querystring: pageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    async ({ session, params, query }) =>
      readPage(db, await requireSeat(db, session.userId, params.id), query),
  );

  api.get(
    "/channels/:id/search",
    {
      schema: {
        summary: "Search a chat, ignoring case and accents",
        params,
        querystring: searchQuerySchema,
        response: { 200: searchPageSchema },
      },
    },
    async ({ session, params, query }) =>
      searchMessages(db, await requireSeat(db, session.userId, params.id), query),
  );

  api.get(
    "/channels/:id/people",
    {
      schema: {
        summary: "Names for the people in live messages",
        params,
        querystring: peopleQuerySchema,
        response: { 200: playerListSchema },
      },
    },
    async ({ session, params, query }) => {
      await requireSeat(db, session.userId, params.id);
      return { items: [...(await loadPlayers(db, session.userId, query.ids)).values()] };
    },
  );

  const response = { 200: readStateSchema };
  api.post(
    "/channels/:id/read",
    { schema: { summary: "Move my read marker forward", params, body: readSchema, response } },
    ({ session, params, body }) =>
      transact(context, async (unit) =>
        readUpTo(unit, await requireSeat(unit.db, session.userId, params.id), body.seq),
      ),
  );

  api.put(
    "/channels/:id/mute",
    { schema: { summary: "Mute or unmute a chat", params, body: muteSchema, response } },
    ({ session, params, body }) =>
      transact(context, async (unit) =>
        setMuted(unit, await requireSeat(unit.db, session.userId, params.id), body.muted),
      ),
  );
}

export function blockRoutes(api: Api, context: Context): void {
  const response = { 200: playerListSchema };

  api.get("/me/blocks", { schema: { summary: "The players I block", response } }, ({ session }) =>
    listBlocked(context.db, session.userId),
  );

  api.put(
    "/me/blocks/:id",
    { schema: { summary: "Block a player", params, response } },
    ({ session, params }) => transact(context, (unit) => block(unit, session.userId, params.id)),
  );

  api.delete(
    "/me/blocks/:id",
    { schema: { summary: "Unblock a player", params, response } },
    ({ session, params }) => transact(context, (unit) => unblock(unit, session.userId, params.id)),
  );
}
