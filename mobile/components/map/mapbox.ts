import Mapbox from "@rnmapbox/maps";
import { MAPBOX_TOKEN } from "@/constants/config";

/** Without a token Mapbox can't draw, and must not be mounted. */
export const hasMapbox = Boolean(MAPBOX_TOKEN);

if (MAPBOX_TOKEN) {
  void Mapbox.setAccessToken(MAPBOX_TOKEN).then(() => Mapbox.setTelemetryEnabled(false));
}

export function mapboxStyle(dark: boolean): string {
  return dark ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Street;
}
