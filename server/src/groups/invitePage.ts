import { APP_NAME } from "@paddlerack/core/brand";
import type { GroupCover } from "@paddlerack/core/groups/group";
import { memberCountLabel } from "@paddlerack/core/groups/wording";
import escapeHtml from "escape-html";
import type { Context } from "../platform/context";
import { siteOrigin, type Api } from "../platform/http/api";
import { sendAppPage } from "../platform/http/webApp";
import { asRefusal } from "../platform/refusal";
import { previewInvite } from "./joining";

/** What messengers read to draw a pasted link as a card. */
function unfurlTags(group: GroupCover, origin: string): string {
  const title = `Join ${group.name}`;
  const properties = {
    "og:type": "website",
    "og:site_name": APP_NAME,
    "og:title": title,
    "og:description": [memberCountLabel(group.memberCount), group.description]
      .filter(Boolean)
      .join(" · "),
    ...(group.photoUrl && { "og:image": origin + group.photoUrl }),
  };
  const tags = Object.entries(properties).map(
    ([property, content]) => `<meta property="${property}" content="${escapeHtml(content)}">`,
  );
  return `<title>${escapeHtml(title)}</title>${tags.join("")}`;
}

export function invitePage(site: Api, context: Context): void {
  const { settings, log } = context;
  site.get<{ Params: { code: string } }>("/join/:code", async (request, reply) => {
    // The app opens either way, and says what is wrong with the code.
    const group = await previewInvite(context, { address: request.ip }, request.params.code).catch(
      (error: unknown) => void asRefusal(error, log),
    );
    reply.header("x-robots-tag", "noindex");
    if (!group) return sendAppPage(reply, settings);
    const tags = unfurlTags(group, siteOrigin(settings, request));
    // A function, because `replace` would read a `$&` in the group's name as a pattern.
    return sendAppPage(reply, settings, (html) => html.replace(/<title>.*?<\/title>/s, () => tags));
  });
}
