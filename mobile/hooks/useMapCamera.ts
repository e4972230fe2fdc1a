import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect, useMemo } from "react";
import { cameraFitting, cameraOn, OVERVIEW, WORLD, ZOOM, type Camera } from "@/lib/mapGeometry";
import { observable, useObservable } from "@/lib/observable";
import { onSignOut } from "@/services/session";
import { useCourtAreaQuery } from "@/slices/courtEndpoints";
import { useAppSelector } from "@/store/hooks";
import { useDeviceLocation } from "./useDeviceLocation";
import { useWhereabouts } from "./useWhereabouts";

/** Where the Map tab has been told to look. Until it is set, the map finds a start by itself. */
export const mapTarget = observable<Camera | null>(null);
onSignOut(() => mapTarget.set(null));

/** The device, else the last searched place, else wherever there are courts. */
export function useMapCamera(): Camera {
  const { locate } = useDeviceLocation();
  useEffect(() => void locate(), [locate]);

  const target = useObservable(mapTarget);
  const whereabouts = useWhereabouts();
  const world = useCourtAreaQuery(target || whereabouts ? skipToken : { bounds: WORLD });
  const lastSeen = useAppSelector((state) =>
    world.isError ? state.knownCourts.courts[0] : undefined,
  );

  const start = useMemo(() => {
    const point = whereabouts ?? lastSeen;
    if (point) return cameraOn(point, ZOOM.town);
    const courts = [...(world.data?.items ?? []), ...(world.data?.clusters ?? [])];
    return courts.length > 0 ? cameraFitting(courts) : OVERVIEW;
  }, [whereabouts, lastSeen, world.data]);
  return target ?? start;
}
