import { normalizeBounds, wrapLongitude } from "@paddlerack/core/places/distance";
import { Camera, MapView, MarkerView, type MapState } from "@rnmapbox/maps";
import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { ZOOM, type Viewport } from "@/lib/mapGeometry";
import { HereDot } from "./HereDot";
import { hasMapbox, mapboxStyle } from "./mapbox";
import type { MapCanvasProps } from "./mapCanvasProps";

function viewportIn({ properties: { center, bounds, zoom } }: MapState): Viewport {
  const [lng = 0, lat = 0] = center;
  const [west = 0, south = 0] = bounds.sw;
  const [east = 0, north = 0] = bounds.ne;
  return {
    lat,
    lng: wrapLongitude(lng),
    zoom,
    bounds: normalizeBounds({ west, south, east, north }),
  };
}

export function MapCanvas({
  camera,
  markers = [],
  here,
  onMoved,
  onGesture,
  onFailed,
}: MapCanvasProps): ReactNode {
  const { dark } = useTheme();
  const controls = useRef<Camera>(null);
  const hasStyle = useRef(false);

  useEffect(() => {
    if (!hasMapbox) onFailed();
  }, [onFailed]);

  useEffect(() => {
    controls.current?.setCamera({
      centerCoordinate: [camera.lng, camera.lat],
      zoomLevel: camera.zoom,
      animationMode: "easeTo",
      animationDuration: 400,
    });
  }, [camera]);

  if (!hasMapbox) return null;
  return (
    <MapView
      testID="map"
      style={StyleSheet.absoluteFill}
      styleURL={mapboxStyle(dark)}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: 4, left: 8 }}
      attributionPosition={{ bottom: 4, right: 8 }}
      onCameraChanged={({ gestures }) => gestures.isGestureActive && onGesture?.()}
      onMapIdle={(state) => onMoved(viewportIn(state))}
      onDidFinishLoadingStyle={() => (hasStyle.current = true)}
      // It also reports each tile that fails, which a map that has its style survives.
      onMapLoadingError={() => !hasStyle.current && onFailed()}
    >
      <Camera
        ref={controls}
        maxZoomLevel={ZOOM.closest}
        defaultSettings={{ centerCoordinate: [camera.lng, camera.lat], zoomLevel: camera.zoom }}
      />
      {here ? (
        <MarkerView allowOverlap coordinate={[here.lng, here.lat]}>
          <HereDot />
        </MarkerView>
      ) : null}
      {markers.map(({ key, lat, lng, view, isOnTop }) => (
        <MarkerView key={key} allowOverlap isSelected={isOnTop} coordinate={[lng, lat]}>
          {view}
        </MarkerView>
      ))}
    </MapView>
  );
}
