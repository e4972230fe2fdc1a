import formbody from "@fastify/formbody";
import {
  emailSchema,
  LOGIN_PATH,
  newPasswordSchema,
  passwordSchema,
} from "@paddlerack/core/accounts/session";
import type { FastifyError, FastifyReply } from "fastify";
import * as z from "zod";
import type { Context } from "../../platform/context";
import type { Api } from "../../platform/http/api";
import { refusalFor } from "../../platform/http/errors";
import { invalidInput, Refusal } from "../../platform/refusal";
import { findCode } from "../codes";
import { mailResetLink, mailsResetLinks, RESET_PATH, resetPassword } from "../passwordReset";
import { signInWithPassword, signUpWithPassword } from "../passwords";
import { SCRIPT, STYLESHEET } from "./assets";
import type { Markup } from "./markup";
import { readLoginRequest, returnAddress, type LoginRequest } from "./request";
import { loginNotice, loginPage, noticePage, resetPage, type Problems } from "./views";

// No form-action: browsers would apply it to the redirect into the phone app.
const POLICY =
  "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self'; base-uri 'none'; frame-ancestors 'none'";

const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
const typedEmailSchema = z.object({ email: z.string() }).catch({ email: "" });
const resetLinkSchema = z.object({ code: z.string() }).catch({ code: "" });

function show(reply: FastifyReply, markup: Markup): FastifyReply {
  return reply
    .type("text/html; charset=utf-8")
    .headers({ "cache-control": "no-store", "content-security-policy": POLICY })
    .send(markup.source);
}

function readForm<Values>(schema: z.ZodType<Values>, body: unknown): Values {
  const { data, error } = schema.safeParse(body ?? {});
  if (!error) return data;
  throw invalidInput(
    Object.fromEntries(error.issues.map(({ path, message }) => [path.join(), message])),
  );
}

/** Shows a form again, with the refusal beside the field that caused it. */
function showAgain(
  reply: FastifyReply,
  error: unknown,
  view: (problems: Problems) => Markup,
): FastifyReply {
  if (!(error instanceof Refusal)) throw error;
  const { code, message, details, status } = error;
  const place = code === "email_taken" ? "email" : code === "wrong_password" ? "password" : "form";
  return show(reply.status(status), view(details ?? { [place]: message }));
}

function askOperator(login: LoginRequest): Markup {
  const message = "This server sends no email. Ask whoever runs it for a password reset link.";
  return loginNotice(login, "Reset your password", message);
}

function addLoginForm(site: Api, context: Context): void {
  const { settings } = context;

  site.get(LOGIN_PATH, (request, reply) => {
    const login = readLoginRequest(settings, request);
    const needsOperator = login.mode === "forgot" && !mailsResetLinks(settings);
    return show(reply, needsOperator ? askOperator(login) : loginPage(login));
  });

  site.post(LOGIN_PATH, async (request, reply) => {
    const login = readLoginRequest(settings, request);
    const { body, ip: address } = request;
    try {
      if (login.mode === "forgot") {
        if (!mailsResetLinks(settings)) return show(reply, askOperator(login));
        const { email } = readForm(signInSchema.pick({ email: true }), body);
        await mailResetLink(context, email, address);
        const message = `If ${email} has an account, a link is on its way. It works for 24 hours.`;
        return show(reply, loginNotice(login, "Check your email", message));
      }
      const origin = { address, challenge: login.code_challenge };
      const code =
        login.mode === "create"
          ? await signUpWithPassword(context, { ...readForm(signUpSchema, body), ...origin })
          : await signInWithPassword(context, { ...readForm(signInSchema, body), ...origin });
      return reply.redirect(returnAddress(login, code), 303);
    } catch (error) {
      const { email } = typedEmailSchema.parse(body);
      return showAgain(reply, error, (problems) => loginPage(login, email, problems));
    }
  });
}

function addResetForm(site: Api, context: Context): void {
  // Opening the link doesn't use it up, since mail scanners open links too.
  site.get(RESET_PATH, async ({ query }, reply) => {
    const { code } = resetLinkSchema.parse(query);
    if (!(await findCode(context, "reset", code))) throw new Refusal("link_expired");
    return show(reply, resetPage());
  });

  site.post(RESET_PATH, async ({ query, body }, reply) => {
    const { data, error } = signUpSchema.pick({ password: true }).safeParse(body ?? {});
    if (error) return show(reply.status(400), resetPage({ password: error.issues.at(0)?.message }));
    await resetPassword(context, resetLinkSchema.parse(query).code, data.password);
    const message = "You've been signed out everywhere. Sign in with your new password.";
    return show(reply, noticePage("Password saved", message));
  });
}

export function loginPages(site: Api, context: Context): void {
  site.register(formbody);
  site.setErrorHandler((error: FastifyError, _request, reply) => {
    const { status, message } = refusalFor(error, context.log);
    return show(reply.status(status), noticePage("That didn't work", message));
  });
  site.get(`${LOGIN_PATH}/style.css`, (_request, reply) => reply.type("text/css").send(STYLESHEET));
  site.get(`${LOGIN_PATH}/reveal.js`, (_request, reply) =>
    reply.type("text/javascript").send(SCRIPT),
  );
  addLoginForm(site, context);
  addResetForm(site, context);
}
