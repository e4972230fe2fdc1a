import type { ServerConfig } from "@paddlerack/core/config";
import { api } from "./api";

export const configEndpoints = api.injectEndpoints({
  endpoints: (build) => ({
    serverConfig: build.query<ServerConfig, undefined>({ query: () => "/config" }),
  }),
});

export const { useServerConfigQuery } = configEndpoints;
