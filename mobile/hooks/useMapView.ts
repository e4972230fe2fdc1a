import { useCallback, useMemo, useState } from "react";
import { viewportOf, type Camera, type Viewport } from "@/lib/mapGeometry";

interface MapView {
  viewport: Viewport;
  hasMap: boolean;
  /** Spread these onto the MapCanvas. */
  canvas: { camera: Camera; onMoved: (viewport: Viewport) => void; onFailed: () => void };
}

/** What a map shows. It follows the camera by itself while the map loads, or if it never does. */
export function useMapView(camera: Camera): MapView {
  const [hasMap, setHasMap] = useState(true);
  const [reported, setReported] = useState<{ camera: Camera; viewport: Viewport }>();
  const expected = useMemo(() => viewportOf(camera), [camera]);
  const onFailed = useCallback(() => setHasMap(false), []);
  return {
    viewport: reported?.camera === camera ? reported.viewport : expected,
    hasMap,
    canvas: { camera, onFailed, onMoved: (viewport) => setReported({ camera, viewport }) },
  };
}
