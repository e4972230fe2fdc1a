import { normalizeBounds, wrapLongitude, type Point } from "@paddlerack/core/places/distance";
import type { TownLabel } from "@paddlerack/core/places/place";
import { Map as MapLibre, Marker, type GeoJSONSource } from "maplibre-gl";
import { mapColors } from "@/constants/mapColors";
import { ZOOM, type Camera, type Viewport } from "@/lib/mapGeometry";
import { outlineStyle, ringFeatures, townFeatures } from "./outlineStyle";

interface Options {
  container: HTMLElement;
  camera: Camera;
  dark: boolean;
  /** The operator's own map style, in place of the outline. */
  styleUrl: string | null;
  onMoved: (viewport: Viewport) => void;
  onGesture: () => void;
}

/** All use of MapLibre, which is large, so this module is loaded only when a map is shown. */
export class BrowserMap {
  private readonly map: MapLibre;
  private towns: TownLabel[] = [];
  private here: Point | null | undefined;

  /** Throws where there is no WebGL. */
  constructor({ container, camera, dark, styleUrl, onMoved, onGesture }: Options) {
    const outline = outlineStyle(mapColors(dark));
    this.map = new MapLibre({
      container,
      style: styleUrl ?? outline,
      center: camera,
      zoom: camera.zoom,
      maxZoom: ZOOM.closest,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: {
        compact: false,
        customAttribution: "© OpenStreetMap contributors",
      },
    });
    this.map.touchZoomRotate.disableRotation();
    this.map.keyboard.disableRotation();

    if (styleUrl) {
      const fallBack = (): void => void this.map.setStyle(outline);
      this.map.once("error", fallBack);
      this.map.once("style.load", () => this.map.off("error", fallBack));
    }
    this.map.on("style.load", () => this.annotate(this.towns, this.here));
    this.map.on("movestart", ({ originalEvent }) => originalEvent && onGesture());
    // A hidden screen's map has no size, and so shows nothing worth reporting.
    this.map.on("moveend", () => container.clientHeight > 0 && onMoved(this.viewport));
    onMoved(this.viewport);
  }

  private get viewport(): Viewport {
    const { lat, lng } = this.map.getCenter();
    const [[west, south], [east, north]] = this.map.getBounds().toArray();
    const bounds = normalizeBounds({ west, south, east, north });
    return { lat, lng: wrapLongitude(lng), zoom: this.map.getZoom(), bounds };
  }

  moveTo(camera: Camera): void {
    const animate =
      this.map.getBounds().contains(camera) && Math.abs(camera.zoom - this.map.getZoom()) < 5;
    this.map.easeTo({ center: camera, zoom: camera.zoom, duration: 400, animate });
  }

  /** Only the outline style has these sources; a full map has names and a scale of its own. */
  annotate(towns: TownLabel[], here: Point | null | undefined): void {
    [this.towns, this.here] = [towns, here];
    this.map.getSource<GeoJSONSource>("outline-towns")?.setData(townFeatures(towns));
    this.map.getSource<GeoJSONSource>("outline-rings")?.setData(ringFeatures(here));
  }

  /** Gives back a function that takes the element off again. */
  pin(element: HTMLElement, point: Point, zIndex: number): () => void {
    const marker = new Marker({ element }).setLngLat(point).addTo(this.map);
    // MapLibre calls the wrapper a button, but the real one is inside it.
    element.removeAttribute("role");
    element.removeAttribute("aria-label");
    element.style.zIndex = String(zIndex);
    return () => void marker.remove();
  }

  destroy(): void {
    this.map.remove();
  }
}
