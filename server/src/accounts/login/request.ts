import {
  loginModeSchema,
  PHONE_RETURN_URL,
  WEB_RETURN_PATH,
} from "@paddlerack/core/accounts/session";
import type { FastifyRequest } from "fastify";
import * as z from "zod";
import { siteOrigin } from "../../platform/http/api";
import { Refusal } from "../../platform/refusal";
import type { Settings } from "../../platform/settings";

/** OAuth's authorization request. It stays in the address, so the page needs no cookie. */
const loginRequestSchema = z.object({
  redirect_uri: z.string(),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal("S256").default("S256"),
  state: z.string().max(512).default(""),
  mode: z.enum([...loginModeSchema.options, "forgot"]).default("sign-in"),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export function readLoginRequest(settings: Settings, request: FastifyRequest): LoginRequest {
  const login = loginRequestSchema.safeParse(request.query).data;
  const allowed = [
    PHONE_RETURN_URL,
    WEB_RETURN_PATH,
    siteOrigin(settings, request) + WEB_RETURN_PATH,
    ...settings.SIGN_IN_REDIRECTS,
  ];
  if (login && allowed.includes(login.redirect_uri)) return login;
  throw new Refusal("invalid_input", "This sign-in link isn't valid. Start again from the app.");
}

export function returnAddress({ redirect_uri, state }: LoginRequest, code: string): string {
  const query = new URLSearchParams({ code, ...(state && { state }) });
  return `${redirect_uri}${redirect_uri.includes("?") ? "&" : "?"}${query}`;
}
