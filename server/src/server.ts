import { findSession } from "./accounts";
import { FEATURES } from "./features";
import type { Context } from "./platform/context";
import type { Api } from "./platform/http/api";
import { createHttpServer } from "./platform/http/httpServer";
import type { Job } from "./platform/jobs";
import { startSocketServer } from "./platform/realtime/socketServer";

export const JOBS: Job[] = FEATURES.flatMap((feature) => feature.jobs ?? []);

export interface RunningServer {
  url: string;
  http: Api;
  /** Drops the sockets, lets requests under way finish, then closes the database. */
  close(): Promise<void>;
}

export async function startServer(context: Context): Promise<RunningServer> {
  const http = createHttpServer(context, FEATURES, findSession);
  const stopSockets = await startSocketServer(http.server, context, FEATURES, findSession);
  http.addHook("preClose", stopSockets);
  http.addHook("onClose", () => context.db.destroy());
  const { HOST, PORT } = context.settings;
  const url = await http.listen({ host: HOST, port: PORT, backlog: 4096 });
  return { url, http, close: async () => http.close() };
}
