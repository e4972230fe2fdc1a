import type { Point } from "@paddlerack/core/places/distance";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { createPortal } from "react-dom";
import { mapColors } from "@/constants/mapColors";
import { useTheme } from "@/hooks/useTheme";
import { bboxParameter, snapOutward, viewportOf, type Viewport } from "@/lib/mapGeometry";
import { useServerConfigQuery } from "@/slices/configEndpoints";
import { useTownLabelsQuery } from "@/slices/placeEndpoints";
import type { BrowserMap } from "./browser/BrowserMap";
import { mapCss } from "./browser/mapCss";
import { HereDot } from "./HereDot";
import type { MapCanvasProps } from "./mapCanvasProps";

export function MapCanvas({
  camera,
  markers = [],
  here,
  onMoved,
  onGesture,
  onFailed,
}: MapCanvasProps): ReactNode {
  const { dark } = useTheme();
  const colors = mapColors(dark);
  const styleUrl = useServerConfigQuery(undefined).data?.mapStyleUrl ?? null;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<BrowserMap>();
  const [viewport, setViewport] = useState<Viewport>();
  const { bounds } = viewport ?? viewportOf(camera);
  const towns = useTownLabelsQuery(bboxParameter(snapOutward(bounds))).data?.items;

  const start = useEffectEvent(() => viewport ?? camera);
  const moved = useEffectEvent((shown: Viewport) => {
    setViewport(shown);
    onMoved(shown);
  });
  const gestured = useEffectEvent(() => onGesture?.());
  const failed = useEffectEvent(onFailed);
  const follow = useEffectEvent(() => map?.moveTo(camera));

  useEffect(() => {
    let isWanted = true;
    let made: BrowserMap | undefined;
    const open = async (): Promise<void> => {
      const { BrowserMap } = await import("./browser/BrowserMap");
      if (!isWanted || !container.current) return;
      made = new BrowserMap({
        container: container.current,
        camera: start(),
        dark,
        styleUrl,
        onMoved: (shown) => moved(shown),
        onGesture: () => gestured(),
      });
      setMap(made);
    };
    open().catch(() => failed());
    return () => {
      isWanted = false;
      setMap(undefined);
      made?.destroy();
    };
  }, [dark, styleUrl]);

  useEffect(() => follow(), [camera]);
  useEffect(() => map?.annotate(towns ?? [], here ?? camera), [map, towns, here, camera]);

  return (
    <div style={{ position: "absolute", inset: 0, zIndex: 0, background: colors.land }}>
      <style>{mapCss(colors)}</style>
      <div ref={container} style={{ height: "100%" }} />
      {map && here && (
        <Pinned map={map} lat={here.lat} lng={here.lng} zIndex={0}>
          <HereDot />
        </Pinned>
      )}
      {map &&
        markers.map(({ key, lat, lng, view, isOnTop }) => (
          <Pinned key={key} map={map} lat={lat} lng={lng} zIndex={isOnTop ? 2 : 1}>
            {view}
          </Pinned>
        ))}
    </div>
  );
}

interface PinnedProps extends Point {
  map: BrowserMap;
  zIndex: number;
  children: ReactNode;
}

function Pinned({ map, lat, lng, zIndex, children }: PinnedProps): ReactNode {
  const [element] = useState(() => document.createElement("div"));
  useEffect(() => map.pin(element, { lat, lng }, zIndex), [map, element, lat, lng, zIndex]);
  return createPortal(children, element);
}
