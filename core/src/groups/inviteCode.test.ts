import fc from "fast-check";
import { expect, test } from "vitest";
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  formatInviteCode,
  invitationText,
  inviteLink,
  readInviteCode,
} from "./inviteCode";

test.each([
  "AB0D1345",
  " ab0d-1345\n",
  "AB 0D 13 45",
  "ab0d–1345",
  "AB0D — 1345",
  "AB0D−1345",
  "\u200EAB0D\u20111345\u200B",
  "ABOD-I345",
  "abod-l345",
  "ＡＢ０Ｄ－１３４５",
  "https://club.example/join/AB0D1345",
  "(https://club.example/join/ab0d-1345?from=sms).",
  "paddlerack://join/AB0D1345",
  "Hi all, the code is ab0d 1345, see you at 6",
  "Use AB0D-1345 to get in",
])("reads %j", (typed) => {
  expect(readInviteCode(typed)).toBe("AB0D1345");
});

test.each([
  "",
  "AB0D134",
  "AB0D13456",
  "AB0D134U",
  "https://club.example/join/AB0D13456",
  "see you there",
])("finds no code in %j", (typed) => {
  expect(readInviteCode(typed)).toBeNull();
});

test("a whole invitation gives its code back, whatever the group is called", () => {
  const code = fc.string({
    unit: fc.constantFrom(...CODE_ALPHABET),
    minLength: CODE_LENGTH,
    maxLength: CODE_LENGTH,
  });
  const name = fc.oneof(
    fc.string({ unit: "grapheme", maxLength: 50 }),
    fc.constantFrom("Dink-Fest 2026-2027", "Code: AAAA-BBBB", "x/join/AAAABBBB"),
  );
  const readsBack = fc.property(code, name, (code, name) => {
    const invitation = invitationText(name, inviteLink("https://club.example", code), code);
    expect(readInviteCode(invitation)).toBe(code);
    expect(readInviteCode(formatInviteCode(code))).toBe(code);
  });
  fc.assert(readsBack, { seed: 5, numRuns: 300 });
});
