import {
  excerpt,
  splitMentions,
  spellMentions,
  type TextPart,
} from "@paddlerack/core/chat/mentions";
import type { ChatMessage, Quote } from "@paddlerack/core/chat/message";
import { foldText } from "@paddlerack/core/fields";
import type { Directory } from "./ports";

export type NameOf = (userId: string) => string;
export type RichPart = TextPart | { url: string };

const QUOTE_LENGTH = 200;
const EXCERPT_LEAD = 30;
const LINK = /(https?:\/\/[^\s<>"]+)/iu;
const CLOSING_PUNCTUATION = ".,;:!?'’”…。，]";
const ONLY_EMOJI = /^(?:\p{Extended_Pictographic}|\p{Emoji_Modifier}|\u200D|\uFE0F| ){1,8}$/u;

export function namesFrom(directory: Directory): NameOf {
  return (userId) => directory[userId]?.displayName ?? "Player";
}

/** One line for a quote, a pin, a search result or the groups list. */
export function previewOf(message: Omit<Quote, "seq">, nameOf: NameOf): string {
  if (message.deleted) return "Message deleted";
  const name = nameOf(message.userId);
  if (message.kind === "joined") return `${name} joined the group`;
  if (message.kind === "gameChanged") return `${name} changed a game`;
  if (message.kind === "gameCancelled") return `${name} cancelled a game`;
  return spellMentions(message.text, nameOf).replace(/\s+/g, " ") || "Shared a game";
}

/** Stands in for the server's quote while a reply is being written and sent. */
export function quoteOf({ seq, userId, text, kind }: ChatMessage): Quote {
  return { seq, userId, kind, text: excerpt(text, QUOTE_LENGTH) };
}

/** A link without the punctuation of the sentence around it. */
function trimLink(found: string): string {
  let url = found;
  let unopened = found.split(")").length - found.split("(").length;
  for (;;) {
    const last = url.slice(-1);
    if (!(last === ")" ? unopened-- > 0 : CLOSING_PUNCTUATION.includes(last))) return url;
    url = url.slice(0, -1);
  }
}

export function splitRichText(stored: string): RichPart[] {
  return splitMentions(stored).flatMap((part): RichPart[] => {
    if ("userId" in part) return [part];
    return part.text.split(LINK).flatMap((piece, index): RichPart[] => {
      if (index % 2 === 0) return piece ? [{ text: piece }] : [];
      const url = trimLink(piece);
      return url === piece ? [{ url }] : [{ url }, { text: piece.slice(url.length) }];
    });
  });
}

export function isOnlyEmoji(text: string): boolean {
  return ONLY_EMOJI.test(text);
}

export function describeTyping(names: readonly string[]): string {
  if (names.length > 2) return "Several people are typing…";
  return `${names.join(" and ")} ${names.length === 1 ? "is" : "are"} typing…`;
}

/** Splits a search result at its match, which is found as the server finds it, and kept in view. */
export function excerptAround(
  text: string,
  search: string,
): Record<"before" | "match" | "after", string> {
  const letters = [...text];
  const folded = letters.map(foldText);
  const letterAt = folded.flatMap((piece, index) => Array<number>(piece.length).fill(index));
  const wanted = foldText(search);
  const found = wanted ? folded.join("").indexOf(wanted) : -1;
  if (found < 0) return { before: text, match: "", after: "" };

  const start = letterAt[found] ?? 0;
  const end = letterAt[found + wanted.length] ?? letters.length;
  const lead = letters.slice(Math.max(0, start - EXCERPT_LEAD), start).join("");
  return {
    before: start > EXCERPT_LEAD ? `…${lead}` : lead,
    match: letters.slice(start, end).join(""),
    after: letters.slice(end).join(""),
  };
}
