import { completeMention, decodeDraft, EMPTY_DRAFT, encodeDraft, suggestMentions } from "./draft";
import { excerptAround, isOnlyEmoji, splitRichText } from "./wording";

const person = (userId: string, displayName: string) => ({ userId, displayName, photoUrl: null });
const people = [
  person("a", "Ana"),
  person("b", "Ana María"),
  person("s1", "Sam"),
  person("s2", "Sam"),
];
const nameOf = (id: string) => people.find(({ userId }) => userId === id)!.displayName;

describe("mentions", () => {
  it("suggests by the start of any word, ignoring case and accents, but not inside an address", () => {
    expect(suggestMentions("hi @MARI", 8, people)).toEqual([people[1]]);
    expect(suggestMentions("me@ana", 6, people)).toEqual([]);
    expect(suggestMentions("@Sam ", 5, people)).toEqual([]);
  });

  it("completes at the caret and tells namesakes apart", () => {
    const first = completeMention({ ...EMPTY_DRAFT, text: "@s and @s" }, 2, people[2]!);
    const both = completeMention(first, first.text.length, people[3]!);
    expect(both.text).toBe("@Sam and @Sam (2) ");
    expect(encodeDraft(both, people)).toBe("<@s1> and <@s2>");
  });

  it.each([
    ["@Ana María, @Ana!", "<@b>, <@a>!"],
    ["@Anabel x@Ana", "@Anabel x@Ana"],
    ["@Sam is two people", "@Sam is two people"],
    ["@everyone", "@everyone"],
  ])("sends %j, typed out by hand, as %j", (text, sent) => {
    expect(encodeDraft({ ...EMPTY_DRAFT, text }, people)).toBe(sent);
  });

  it("survives being opened for editing", () => {
    const stored = "<@s2> or <@s1>?\n<@everyone>";
    expect(encodeDraft(decodeDraft(stored, nameOf), people)).toBe(stored);
  });
});

it.each([
  ["See https://example.com/a?b=1.", ["https://example.com/a?b=1"]],
  ["(HTTP://example.com/x)", ["HTTP://example.com/x"]],
  ["https://example.com/Dink_(shot)!", ["https://example.com/Dink_(shot)"]],
  ["javascript:alert(1) ftp://example.com", []],
])("finds the links in %j and loses no text", (text, urls) => {
  const parts = splitRichText(text);
  expect(parts.flatMap((part) => ("url" in part ? part.url : []))).toEqual(urls);
  expect(parts.flatMap(Object.values).join("")).toBe(text);
});

it("marks a search's match whatever its case and accents", () => {
  expect(excerptAround("🏓 at the Café Rouge", "CAFE")).toEqual({
    before: "🏓 at the ",
    match: "Café",
    after: " Rouge",
  });
});

it("enlarges emoji, but not digits", () => {
  expect(["👍🏽", "❤️🔥", "11", "ok 👍"].map(isOnlyEmoji)).toEqual([true, true, false, false]);
});
