import { MINUTE } from "@paddlerack/core/durations";
import type { Context } from "../context";
import type { Limit } from "../limits";
import { Refusal } from "../refusal";
import type { Authenticate } from "../session";
import type { Api } from "./api";

const READS: Limit = { name: "reads", count: 3000, perMs: MINUTE };
const WRITES: Limit = { name: "writes", count: 600, perMs: MINUTE };
// By address, which a whole clubhouse may share.
const SIGNED_OUT_CALLS: Limit = { name: "signed-out calls", count: 6000, perMs: MINUTE };

/** Checks the bearer token and the flood limits before a body is read. */
export function guardRoutes(api: Api, context: Context, authenticate: Authenticate): void {
  api.decorateRequest("session");
  api.decorateRequest("optionalSession");
  api.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const session = token ? await authenticate(context, token) : undefined;
    request.optionalSession = session;
    if (session) {
      request.session = session;
      await context.limits.spend(request.method === "GET" ? READS : WRITES, session.userId);
      return;
    }
    await context.limits.spend(SIGNED_OUT_CALLS, request.ip);
    if (!request.routeOptions.config.public) throw new Refusal("signed_out");
  });
}
