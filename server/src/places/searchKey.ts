import { foldText } from "@paddlerack/core/fields";

// Letters that have no accent to take off.
const PLAIN_LETTERS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
};
const LONG_FORMS = new Map([
  ["st", "saint"],
  ["ste", "sainte"],
  ["mt", "mount"],
  ["ft", "fort"],
]);

function wordsOf(text: string): string[] {
  const plain = foldText(text)
    .replace(/[øłđðıßæœþ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/['’‘ʻ`]/g, "");
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

const spellOut = (word: string): string => LONG_FORMS.get(word) ?? word;

/** A name as it is indexed: "St. John’s" becomes "saint johns". */
export function searchKey(name: string): string {
  return wordsOf(name).map(spellOut).join(" ");
}

/** The words of a query. It has two readings when it ends in, say, "st": Saint, or Stockton. */
export function readingsOf(query: string): string[][] {
  const typed = wordsOf(query);
  const last = typed.at(-1);
  if (last === undefined) return [];
  const start = typed.slice(0, -1).map(spellOut);
  return [...new Set([spellOut(last), last])].map((ending) => [...start, ending]);
}
