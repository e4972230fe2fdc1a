import helmet from "@fastify/helmet";
import swagger from "@fastify/swagger";
import { APP_NAME } from "@paddlerack/core/brand";
import Fastify, { type FastifyError } from "fastify";
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";
import { sql } from "kysely";
import * as z from "zod";
import type { Context } from "../context";
import type { Feature } from "../feature";
import type { Authenticate } from "../session";
import { guardRoutes } from "./access";
import type { Api } from "./api";
import { sendRefusal } from "./errors";
import { serveWebApp } from "./webApp";

const MAX_BODY_BYTES = 64 * 1024;

const PAGE_POLICY = {
  defaultSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  // The map draws in a worker, from a style that the operator may host anywhere.
  imgSrc: ["'self'", "data:", "blob:", "https:"],
  connectSrc: ["'self'", "data:", "blob:", "https:", "ws:", "wss:"],
  workerSrc: ["'self'", "blob:"],
  frameAncestors: ["'none'"],
  baseUri: ["'none'"],
};

export function createHttpServer(
  context: Context,
  features: Feature[],
  authenticate: Authenticate,
): Api {
  const { settings, log } = context;
  // Fastify's request log stays off: paths hold invite codes and reset links.
  const site: Api = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.TRUST_PROXY,
    requestTimeout: 60_000,
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) => sendRefusal(error, reply, log),
  });
  site.setValidatorCompiler(validatorCompiler);
  site.setSerializerCompiler(serializerCompiler);
  site.setErrorHandler((error: FastifyError, _request, reply) => sendRefusal(error, reply, log));
  acceptEmptyJson(site);

  site.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: PAGE_POLICY },
    strictTransportSecurity: false,
  });
  site.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: APP_NAME, version: "1" },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
      security: [{ session: [] }],
    },
    transform: (route) => {
      const { schema, url } = jsonSchemaTransform(route);
      const security = route.route.config?.public ? [] : undefined;
      return { url, schema: { ...schema, security, hide: !url.startsWith("/api/") } };
    },
  });

  site.register(
    async (api: Api) => {
      guardRoutes(api, context, authenticate);
      addServiceRoutes(api, context);
      for (const { routes } of features) api.register(async (own: Api) => routes?.(own, context));
    },
    { prefix: "/api" },
  );
  for (const { pages } of features) site.register(async (own: Api) => pages?.(own, context));
  serveWebApp(site, settings);
  return site;
}

function addServiceRoutes(api: Api, { db }: Context): void {
  const config = { public: true };
  const response = { 200: z.object({ status: z.literal("ok") }) };
  api.get("/health", { config, schema: { summary: "Readiness", response } }, async () => {
    await sql`select 1`.execute(db);
    return { status: "ok" as const };
  });
  api.get("/openapi.json", { config, schema: { summary: "This file" } }, () => api.swagger());
}

/** Many clients name JSON on every call, also on a DELETE or POST that has no body. */
function acceptEmptyJson(site: Api): void {
  const parseJson = site.getDefaultJsonParser("error", "error");
  site.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => (body ? parseJson(request, body, done) : done(null, undefined)),
  );
}
