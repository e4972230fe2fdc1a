import Constants from "expo-constants";

const extra: { serverUrl?: string; mapboxToken?: string } = Constants.expoConfig?.extra ?? {};

// A development build with no address set looks for the server on the machine that runs Metro.
const developmentHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";

export const SERVER_URL = (extra.serverUrl ?? `http://${developmentHost}:3000`).replace(/\/+$/, "");
export const MAPBOX_TOKEN: string | undefined = extra.mapboxToken;
