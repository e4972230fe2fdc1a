/** The server that served the page. */
export const SERVER_URL = window.location.origin;
export const MAPBOX_TOKEN: string | undefined = undefined;
