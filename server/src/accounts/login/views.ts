import { LOGIN_PATH, PASSWORD_MIN, WEB_RETURN_PATH } from "@paddlerack/core/accounts/session";
import { APP_NAME } from "@paddlerack/core/brand";
import { field, html, page, type Markup } from "./markup";
import type { LoginRequest } from "./request";

/** What was wrong with the last try: with a field, or with the whole `form`. */
export interface Problems {
  email?: string;
  password?: string;
  form?: string;
}

function link(login: LoginRequest, mode: LoginRequest["mode"], label: string, style = ""): Markup {
  const href = `${LOGIN_PATH}?${new URLSearchParams({ ...login, mode })}`;
  return html`<a class="${style}" href="${href}">${label}</a>`;
}

/** It posts to the page's own address. */
function form(fields: Markup, action: string, problems: Problems): Markup {
  return html`<form method="post" novalidate>
    ${problems.form && html`<p class="alert" role="alert">${problems.form}</p>`} ${fields}
    <button class="primary">${action}</button>
  </form>`;
}

function emailField(email: string, { email: error }: Problems): Markup {
  const attributes = html`type="email" autocomplete="username" value="${email}"`;
  return field({ name: "email", label: "Email", attributes, error });
}

function passwordField(label: string, isNew: boolean, { password: error }: Problems): Markup {
  return field({
    name: "password",
    label,
    attributes: html`type="password" autocomplete="${isNew ? "new-password" : "current-password"}"`,
    hint: isNew ? `At least ${PASSWORD_MIN} characters` : undefined,
    error,
    trailing: html`<button id="reveal" type="button" aria-controls="password" hidden>Show</button>`,
  });
}

export function loginPage(login: LoginRequest, email = "", problems: Problems = {}): Markup {
  if (login.mode === "forgot") {
    return page(
      "Reset your password",
      html`<p class="lead">We'll email you a link to choose a new one.</p>
        ${form(emailField(email, problems), "Email me a link", problems)}
        ${link(login, "sign-in", "Back to sign in")}`,
    );
  }
  const isNew = login.mode === "create";
  const fields = html`${emailField(email, problems)} ${passwordField("Password", isNew, problems)}`;
  if (isNew) {
    return page(
      "Create your account",
      html`${form(fields, "Create account", problems)}
      ${link(login, "sign-in", "I already have an account", "tonal")}`,
    );
  }
  return page(
    "Welcome back",
    html`${form(fields, "Sign in", problems)}
      <nav>
        ${link(login, "create", "Create an account", "tonal")}
        ${link(login, "forgot", "Forgot your password?")}
      </nav>`,
  );
}

/** A dead end of the login page, with the way back to its form. */
export function loginNotice(login: LoginRequest, title: string, message: string): Markup {
  return page(
    title,
    html`<p class="lead">${message}</p>
      ${link(login, "sign-in", "Back to sign in", "tonal")}`,
  );
}

export function resetPage(problems: Problems = {}): Markup {
  const fields = passwordField("New password", true, problems);
  return page("Choose a new password", form(fields, "Save password", problems));
}

export function noticePage(title: string, message: string): Markup {
  return page(
    title,
    html`<p class="lead">${message}</p>
      <a class="primary" href="${WEB_RETURN_PATH}">Open ${APP_NAME}</a>`,
  );
}
