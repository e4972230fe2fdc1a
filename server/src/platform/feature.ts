import type { Context } from "./context";
import type { Api } from "./http/api";
import type { Job } from "./jobs";
import type { RoomGuards, SocketHandler } from "./realtime/handlers";
import type { Binding } from "./signals";

/** All that a feature adds to the server. */
export interface Feature {
  /** Under `/api`. A route needs a session unless it has `config: { public: true }`. */
  routes?: (api: Api, context: Context) => void;
  /** At the root, and public. */
  pages?: (site: Api, context: Context) => void;
  rooms?: Partial<RoomGuards>;
  socketHandlers?: SocketHandler[];
  /** Made with `signal.listen` and `provider.supply`. */
  bindings?: Binding[];
  jobs?: Job[];
}
