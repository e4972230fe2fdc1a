import type { MapColors } from "@/constants/mapColors";
import { fonts } from "@/constants/theme";

/** The few rules that MapLibre needs here. Its own style sheet would hold up every page's load. */
export function mapCss({ label, land }: MapColors): string {
  return `
    .maplibregl-map { position: relative; overflow: hidden; }
    .maplibregl-canvas, .maplibregl-marker { position: absolute; top: 0; left: 0; }
    .maplibregl-canvas-container, .maplibregl-canvas { cursor: grab; touch-action: none; }
    .maplibregl-ctrl-bottom-right { position: absolute; right: 0; bottom: 0; z-index: 3; }
    .maplibregl-ctrl-attrib {
      padding: 0 8px; font: 10px/20px ${fonts.regular}; color: ${label}; background: ${land};
      border-top-left-radius: 8px;
    }
    .maplibregl-ctrl-attrib a { color: inherit; }
    .maplibregl-ctrl-attrib-button { display: none; }`;
}
