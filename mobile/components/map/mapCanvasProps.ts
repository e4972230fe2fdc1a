import type { Point } from "@paddlerack/core/places/distance";
import type { ReactElement } from "react";
import type { Camera, Viewport } from "@/lib/mapGeometry";

export interface MapMarker extends Point {
  key: string;
  /** Drawn with its middle on the point. */
  view: ReactElement;
  isOnTop?: boolean;
}

export interface MapCanvasProps {
  /** The map moves whenever it is given a new object. */
  camera: Camera;
  markers?: MapMarker[];
  /** The device's position. */
  here?: Point | null;
  onMoved: (viewport: Viewport) => void;
  /** The player has started to drag or pinch. */
  onGesture?: () => void;
  /** There will be no map: no token, no WebGL, or its style wouldn't load. */
  onFailed: () => void;
}
