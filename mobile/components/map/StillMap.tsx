import type { Point } from "@paddlerack/core/places/distance";
import { Camera, MapView } from "@rnmapbox/maps";
import { useState, type ReactNode } from "react";
import { useTheme } from "@/hooks/useTheme";
import { hasMapbox, mapboxStyle } from "./mapbox";
import { MapSketch } from "./MapSketch";

export function StillMap({ lat, lng }: Point): ReactNode {
  const { dark } = useTheme();
  const [failed, setFailed] = useState(!hasMapbox);
  if (failed) return <MapSketch lat={lat} lng={lng} />;
  return (
    <MapView
      style={{ flex: 1 }}
      styleURL={mapboxStyle(dark)}
      // Android can round the corners of a texture view, but not of a surface view.
      surfaceView={false}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      onMapLoadingError={() => setFailed(true)}
    >
      <Camera centerCoordinate={[lng, lat]} zoomLevel={14} animationMode="none" />
    </MapView>
  );
}
