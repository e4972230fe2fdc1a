import { APP_NAME } from "../brand";

/** Crockford's base 32: no I, L, O or U. Eight characters hold 40 bits. */
export const CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const CODE_LENGTH = 8;

// Spaces, dashes of every width, minus signs, and the invisible marks that messengers add.
const SEPARATOR = String.raw`[\s\p{Pd}\p{Cf}\u2212_]`;
const DASH = String.raw`[\p{Pd}\u2212]`;
const CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);
const CODE_IN_LINK = new RegExp(`/JOIN/([A-Z0-9]{4}${DASH}?[A-Z0-9]{4})(?![A-Z0-9])`, "gu");
const CODE_AFTER_LABEL = new RegExp(
  `CODE(?: IS)?[:\\s]+([A-Z0-9]{4}${SEPARATOR}?[A-Z0-9]{4})(?![A-Z0-9])`,
  "gu",
);
const CODE_AS_SHOWN = new RegExp(`(?<![A-Z0-9])([A-Z0-9]{4}${DASH}[A-Z0-9]{4})(?![A-Z0-9])`, "gu");

function cleanCode(candidate: string): string {
  return candidate
    .replace(new RegExp(SEPARATOR, "gu"), "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
}

/** Finds the code in what someone typed or pasted: the code, its link or a whole invitation. */
export function readInviteCode(input: string): string | null {
  const text = input.normalize("NFKC").toUpperCase();
  // The last match wins, because a group's name comes first and can look like anything.
  const embedded = [CODE_IN_LINK, CODE_AFTER_LABEL, CODE_AS_SHOWN].flatMap((pattern) =>
    [...text.matchAll(pattern)].map((match) => match[1] ?? "").reverse(),
  );
  return [text, ...embedded].map(cleanCode).find((code) => CODE.test(code)) ?? null;
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function inviteLink(origin: string, code: string): string {
  return `${origin}/join/${code}`;
}

export function invitationText(groupName: string, link: string, code: string): string {
  return [
    `Join ${groupName} on ${APP_NAME} to see who's playing and grab a spot. Nothing to install:`,
    link,
    `Invite code: ${formatInviteCode(code)}`,
  ].join("\n");
}
