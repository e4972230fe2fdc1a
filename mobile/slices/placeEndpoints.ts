import type { Point } from "@paddlerack/core/places/distance";
import type { Place, ReverseLookup, TownLabel } from "@paddlerack/core/places/place";
import { skipOfflineCopy } from "@/store/offlineCopies";
import { api } from "./api";

interface PlaceSearch extends Partial<Point> {
  q: string;
  kind?: Place["kind"];
}

export const placeEndpoints = api.injectEndpoints({
  endpoints: (build) => ({
    placeSearch: build.query<{ items: Place[] }, PlaceSearch>({
      query: (params) => ({ url: "/geo/search", params }),
    }),
    reverseLookup: build.query<ReverseLookup, Point>({
      query: ({ lat, lng }) => ({ url: "/geo/reverse", params: { lat, lng } }),
    }),
    townLabels: build.query<{ items: TownLabel[] }, string>({
      query: (bbox) => ({ url: "/geo/towns", params: { bbox } }),
    }),
  }),
});

skipOfflineCopy("placeSearch", "reverseLookup", "townLabels");

export const {
  usePlaceSearchQuery,
  useReverseLookupQuery,
  useLazyReverseLookupQuery,
  useTownLabelsQuery,
} = placeEndpoints;
