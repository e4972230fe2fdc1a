import * as z from "zod";

/** What the app needs to know of its server, before anyone signs in. */
export const serverConfigSchema = z.object({
  appleSignIn: z.boolean(),
  /** `test`: the app's test purchases make an account Pro, and nobody is charged. */
  purchases: z.enum(["test", "off"]),
  publicUrl: z.string().nullable(),
  mapStyleUrl: z.string().nullable(),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;
