/** Stands where a user id would, in a mention of the whole group. Only admins may use it. */
export const EVERYONE = "everyone";

// A mention is kept as an id, so it follows a change of name and outlives no deleted account.
const MENTION = /<@([\w-]{1,64})>/g;

export function mentionOf(userId: string): string {
  return `<@${userId}>`;
}

/** In order, repeats included. */
export function mentionedIds(text: string): string[] {
  return splitMentions(text).flatMap((part) => ("userId" in part ? part.userId : []));
}

export type TextPart = { text: string } | { userId: string };

export function splitMentions(text: string): TextPart[] {
  return text.split(MENTION).flatMap((piece, index): TextPart[] => {
    if (index % 2 === 1) return [{ userId: piece }];
    return piece ? [{ text: piece }] : [];
  });
}

export function replaceMentions(text: string, wording: (userId: string) => string): string {
  return text.replace(MENTION, (_, userId: string) => wording(userId));
}

/** The text as people read it, for previews and the clipboard. */
export function spellMentions(text: string, nameOf: (userId: string) => string): string {
  return replaceMentions(text, (userId) => `@${userId === EVERYONE ? EVERYONE : nameOf(userId)}`);
}

/** The start of a text, cut between mentions and never inside one. */
export function excerpt(text: string, maxLength: number): string {
  const units = splitMentions(text).flatMap((part) =>
    "userId" in part ? mentionOf(part.userId) : [...part.text],
  );
  return units.length <= maxLength ? text : `${units.slice(0, maxLength).join("")}…`;
}
