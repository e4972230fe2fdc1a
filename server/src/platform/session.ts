import type { Context } from "./context";

export interface Session {
  id: string;
  userId: string;
}

export type Authenticate = (context: Context, token: string) => Promise<Session | undefined>;
