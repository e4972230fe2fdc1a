import { readFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyReply } from "fastify";
import { notFound, Refusal } from "../refusal";
import type { Settings } from "../settings";
import type { Api } from "./api";

// The build puts a hash of its content in the name of each such file.
const IMMUTABLE_FILE = /[.-][0-9a-f]{32}[.@]/;

function webFolder(settings: Settings): string {
  // The server's bundle lies in dist/server, beside dist/web.
  return resolve(settings.WEB_DIR ?? join(import.meta.dirname, "../web"));
}

/** Sends the app's page. `edit` lets a link add its own title and preview tags. */
export async function sendAppPage(
  reply: FastifyReply,
  settings: Settings,
  edit: (html: string) => string = String,
): Promise<FastifyReply> {
  const html = await readFile(join(webFolder(settings), "index.html"), "utf8").catch(() => {
    throw new Refusal("not_found", "The web app isn't built. Run `npm start` to build it.");
  });
  return reply
    .type("text/html; charset=utf-8")
    .header("cache-control", "no-cache")
    .send(edit(html));
}

/** Serves the web build, and its page for every path that the app routes itself. */
export function serveWebApp(site: Api, settings: Settings): void {
  site.register(fastifyStatic, {
    root: webFolder(settings),
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, file) =>
      response.setHeader(
        "cache-control",
        IMMUTABLE_FILE.test(file) ? "public, max-age=31536000, immutable" : "no-cache",
      ),
  });
  site.setNotFoundHandler((request, reply) => {
    const isAppPath = !/^\/(api|_expo|assets|\.well-known)(\/|$)/.test(request.url);
    if (!isAppPath || !["GET", "HEAD"].includes(request.method)) throw notFound();
    return sendAppPage(reply, settings);
  });
}
