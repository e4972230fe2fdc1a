import * as z from "zod";
import { LINK_SCHEME } from "../brand";
import { typedText } from "../fields";
import { userSchema } from "./user";

/** The server's own login page. */
export const LOGIN_PATH = "/login";
export const WEB_RETURN_PATH = "/sign-in";
export const PHONE_RETURN_URL = `${LINK_SCHEME}://sign-in`;

export const loginModeSchema = z.enum(["create", "sign-in"]);
export type LoginMode = z.infer<typeof loginModeSchema>;

export const PASSWORD_MIN = 8;
export const PASSWORD_MAX = 256;

const EMAIL_MESSAGE = "Enter an email address, such as name@example.com";

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.html5Email, error: EMAIL_MESSAGE }).max(254, EMAIL_MESSAGE));

// Normalized, because keyboards differ in how they compose accents.
export const passwordSchema = z
  .string("Enter a password")
  .normalize("NFKC")
  .min(1, "Enter a password")
  .max(PASSWORD_MAX, `Use at most ${PASSWORD_MAX} characters`);

export const newPasswordSchema = passwordSchema.min(
  PASSWORD_MIN,
  `Use at least ${PASSWORD_MIN} characters`,
);

export const codeProofSchema = z.object({
  code: z.string().max(128),
  codeVerifier: z.string().min(43).max(128),
});
export type CodeProof = z.infer<typeof codeProofSchema>;

export const appleProofSchema = z.object({
  identityToken: z.string().max(8192),
  /** The token's own nonce is the SHA-256 of this, in hex. */
  nonce: z.string().min(16).max(128),
  /** Apple gives the name to the phone once, and never puts it in the token. */
  fullName: typedText(0, 200).optional(),
});
export type AppleProof = z.infer<typeof appleProofSchema>;

export const signInProofSchema = z.union(
  [codeProofSchema, appleProofSchema],
  "Send code and codeVerifier, or identityToken and nonce",
);
export type SignInProof = z.infer<typeof signInProofSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
