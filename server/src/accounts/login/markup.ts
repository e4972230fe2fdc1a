import { LOGIN_PATH } from "@paddlerack/core/accounts/session";
import { APP_NAME } from "@paddlerack/core/brand";
import escapeHtml from "escape-html";

export class Markup {
  constructor(readonly source: string) {}
}

type Part = Markup | string | false | undefined;

/** Escapes every string that is put in it. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  const sources = parts.map((part) =>
    part instanceof Markup ? part.source : escapeHtml(part || ""),
  );
  return new Markup(String.raw({ raw: literals }, ...sources));
}

export function page(title: string, content: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · ${APP_NAME}</title>
        <link rel="stylesheet" href="${LOGIN_PATH}/style.css" />
        <script defer src="${LOGIN_PATH}/reveal.js"></script>
      </head>
      <body>
        <main>
          <header>
            <p>${APP_NAME}</p>
            <h1>${title}</h1>
          </header>
          ${content}
        </main>
      </body>
    </html>`;
}

interface Field {
  name: string;
  label: string;
  attributes: Markup;
  hint?: string;
  error?: string;
  trailing?: Markup;
}

export function field({ name, label, attributes, hint, error, trailing }: Field): Markup {
  const note = error ?? hint;
  return html`<div>
    <label for="${name}">${label}</label>
    <div class="box">
      <input
        id="${name}"
        name="${name}"
        required
        autocapitalize="none"
        autocorrect="off"
        spellcheck="false"
        ${attributes}
        ${note && html`aria-describedby="${name}-note"`}
        ${error && html`aria-invalid="true" autofocus`}
      />
      ${trailing}
    </div>
    ${note && html`<p id="${name}-note" class="${error ? "error" : "hint"}">${note}</p>`}
  </div>`;
}
