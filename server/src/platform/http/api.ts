import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { Session } from "../session";
import type { Settings } from "../settings";

declare module "fastify" {
  interface FastifyRequest {
    /** Set on every route that isn't public. */
    session: Session;
    /** On a public route: the session, if a good token came with the request. */
    optionalSession: Session | undefined;
  }
  interface FastifyContextConfig {
    public?: boolean;
  }
}

/** Routes declare zod schemas, which validate input, trim output and make the OpenAPI file. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** For links shown to the one who asked. A link sent to somebody else needs PUBLIC_URL. */
export function siteOrigin(settings: Settings, request: FastifyRequest): string {
  return settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
}
