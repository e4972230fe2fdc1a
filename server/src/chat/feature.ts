import { sendSchema } from "@paddlerack/core/chat/inputs";
import { SECOND } from "@paddlerack/core/durations";
import { idSchema } from "@paddlerack/core/fields";
import { roomName } from "@paddlerack/core/socket";
import * as z from "zod";
import { chatSummaries } from "../groups";
import type { Feature } from "../platform/feature";
import type { Limit } from "../platform/limits";
import { onSocket } from "../platform/realtime/handlers";
import { notFound } from "../platform/refusal";
import { requireSeat } from "./access";
import { listeners } from "./listeners";
import { messageRoutes } from "./messageRoutes";
import { sendDueNotices } from "./notices";
import { carryOutRemovals } from "./reports";
import { blockRoutes, channelRoutes } from "./routes";
import { sendMessage } from "./send";
import { summarizeChats } from "./summaries";

const TYPING: Limit = { name: "typing", count: 30, perMs: 10 * SECOND };

export const chat: Feature = {
  routes(api, context) {
    channelRoutes(api, context);
    messageRoutes(api, context);
    blockRoutes(api, context);
  },
  rooms: { channelId: ({ db }, userId, channelId) => requireSeat(db, userId, channelId) },
  socketHandlers: [
    onSocket("chat.send", sendSchema, async (context, { session }, { channelId, ...draft }) => ({
      message: await sendMessage(context, session.userId, channelId, draft),
    })),
    onSocket("chat.typing", z.object({ channelId: idSchema }), async (context, caller, room) => {
      const { userId } = caller.session;
      await context.limits.spend(TYPING, userId);
      if (!caller.isIn(roomName(room))) throw notFound();
      context.realtime.emit(room, "chat.typing", { ...room, userId });
      return {};
    }),
  ],
  bindings: [...listeners, chatSummaries.supply(summarizeChats)],
  jobs: [
    { name: "chat notices", everyMs: SECOND, run: sendDueNotices },
    { name: "moderators' removals", everyMs: 5 * SECOND, run: carryOutRemovals },
  ],
};
