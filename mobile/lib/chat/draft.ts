import { EVERYONE, mentionOf, replaceMentions } from "@paddlerack/core/chat/mentions";
import type { Quote } from "@paddlerack/core/chat/message";
import { foldText } from "@paddlerack/core/fields";

/** What is in the composer. It shows "@Name" where the server keeps an id. */
export interface Draft {
  text: string;
  /** The user id behind each name that was picked from the list. */
  mentions: Record<string, string>;
  quote?: Quote;
}

export const EMPTY_DRAFT: Draft = { text: "", mentions: {} };

export interface Mentionable {
  userId: string;
  displayName: string;
  photoUrl: string | null;
}

export const THE_WHOLE_GROUP: Mentionable = {
  userId: EVERYONE,
  displayName: EVERYONE,
  photoUrl: null,
};

const MOST_SUGGESTIONS = 20;
// An "@" after a letter or a slash belongs to an email address or a link.
const MENTION_START = "(^|[\\s(])@";
const OPEN_MENTION = new RegExp(`${MENTION_START}([^@\\n]{0,40})$`, "u");

/** What follows the "@" that the caret is in, or null. */
function openMention(text: string, caret: number): string | null {
  return OPEN_MENTION.exec(text.slice(0, caret))?.[2] ?? null;
}

export function suggestMentions(
  text: string,
  caret: number,
  people: readonly Mentionable[],
): Mentionable[] {
  const typed = openMention(text, caret);
  if (typed === null) return [];
  const start = ` ${foldText(typed)}`;
  return people
    .filter(({ displayName }) => ` ${foldText(displayName)}`.includes(start))
    .slice(0, MOST_SUGGESTIONS);
}

/** Two players can share a name, so the second one mentioned is numbered. */
function labelFor(
  { userId, displayName }: Omit<Mentionable, "photoUrl">,
  mentions: Draft["mentions"],
): string {
  let label = displayName;
  for (let nth = 2; Object.hasOwn(mentions, label) && mentions[label] !== userId; nth++)
    label = `${displayName} (${nth})`;
  return label;
}

export function completeMention(draft: Draft, caret: number, person: Mentionable): Draft {
  const label = labelFor(person, draft.mentions);
  const head = `${draft.text.slice(0, caret - (openMention(draft.text, caret)?.length ?? 0))}${label} `;
  const text = head + draft.text.slice(caret).replace(/^ /, "");
  return { ...draft, text, mentions: { ...draft.mentions, [label]: person.userId } };
}

/** The text to send. A name typed out in full counts too, when only one member has it. */
export function encodeDraft({ text, mentions }: Draft, people: readonly Mentionable[]): string {
  if (!text.includes("@")) return text.trim();
  const ids = new Map<string, string | null>();
  for (const { displayName, userId } of people)
    ids.set(displayName, ids.has(displayName) ? null : userId);
  for (const [label, userId] of Object.entries(mentions)) ids.set(label, userId);
  const labels = [...ids.keys()].sort((a, b) => b.length - a.length);

  let encoded = "";
  let done = 0;
  for (const match of text.matchAll(new RegExp(MENTION_START, "gu"))) {
    const start = match.index + match[0].length;
    const label = labels.find(
      (each) =>
        text.startsWith(each, start) && !/^[\p{L}\p{N}]/u.test(text.slice(start + each.length)),
    );
    const userId = label && ids.get(label);
    if (!userId || start <= done) continue;
    encoded += text.slice(done, start - 1) + mentionOf(userId);
    done = start + label.length;
  }
  return (encoded + text.slice(done)).trim();
}

/** A stored text as a draft, for editing. */
export function decodeDraft(stored: string, nameOf: (userId: string) => string): Draft {
  const mentions: Draft["mentions"] = {};
  const text = replaceMentions(stored, (userId) => {
    const label = labelFor(
      { userId, displayName: userId === EVERYONE ? EVERYONE : nameOf(userId) },
      mentions,
    );
    mentions[label] = userId;
    return `@${label}`;
  });
  return { text, mentions };
}
