import * as z from "zod";

const commaSeparated = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .default([]);

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be an address such as https://club.example" })
    .transform((address) => new URL(address).origin)
    .optional(),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
  TRUST_PROXY: z.string().default("loopback"),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  WEB_DIR: z.string().optional(),
  MAP_STYLE_URL: z.url({ protocol: /^https$/, error: "must be an https address" }).optional(),
  TEST_PURCHASES: z.stringbool().optional(),
  IOS_APP_IDS: commaSeparated,
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: commaSeparated,
  SIGN_IN_REDIRECTS: commaSeparated,
  APPLE_CLIENT_IDS: commaSeparated,
  APPLE_KEYS_URL: z.url().default("https://appleid.apple.com/auth/keys"),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: "must start with smtp:// or smtps://" })
    .optional(),
  MAIL_FROM: z.string().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
  throw new Error(`Check these settings.\n${problems.join("\n")}`);
}
