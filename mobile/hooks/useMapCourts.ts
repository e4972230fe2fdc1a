import type { CourtCluster } from "@paddlerack/core/courts/court";
import { isInside, type Bounds } from "@paddlerack/core/places/distance";
import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";
import {
  fromCourt,
  fromSubmission,
  passes,
  type CourtFilter,
  type MapCourt,
} from "@/lib/mapCourts";
import { snapOutward } from "@/lib/mapGeometry";
import { useCourtAreaQuery, useFavoriteCourtsQuery } from "@/slices/courtEndpoints";
import { useAppSelector } from "@/store/hooks";
import { useQueuedWrites } from "./useQueuedWrites";

export interface MapCourts {
  courts: MapCourt[];
  /** From the server, when the area holds too many courts to list. */
  counts: CourtCluster[];
  status: "loading" | "failed" | "ready";
  retry: () => void;
}

const NO_COUNTS: CourtCluster[] = [];

export function useMapCourts(bounds: Bounds, filter: CourtFilter): MapCourts {
  const { indoor, favoritesOnly } = filter;
  const area = useCourtAreaQuery(
    favoritesOnly ? skipToken : { bounds: snapOutward(bounds), indoor },
  );
  const favorites = useFavoriteCourtsQuery(undefined);
  const known = useAppSelector((state) => state.knownCourts.courts);
  const submissions = useQueuedWrites(({ url, failure }) => url === "/courts" && !failure);

  const courts = useMemo(
    () =>
      [
        ...submissions.map(fromSubmission),
        ...known.filter((court) => isInside(bounds, court)).map(fromCourt),
      ].filter((court) => isInside(bounds, court) && passes(court, filter)),
    [submissions, known, bounds, filter],
  );

  const query = favoritesOnly ? favorites : area;
  return {
    courts,
    counts: favoritesOnly || area.isError ? NO_COUNTS : (area.data?.clusters ?? NO_COUNTS),
    status: query.isFetching ? "loading" : query.isError ? "failed" : "ready",
    retry: () => void query.refetch(),
  };
}
