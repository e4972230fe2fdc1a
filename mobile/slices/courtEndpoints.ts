import type { CourtArea, CourtList } from "@paddlerack/core/courts/court";
import type { CourtDetail, Review } from "@paddlerack/core/courts/review";
import type { Page } from "@paddlerack/core/fields";
import type { Bounds, Point } from "@paddlerack/core/places/distance";
import { bboxParameter } from "@/lib/mapGeometry";
import { skipOfflineCopy } from "@/store/offlineCopies";
import { api } from "./api";

export interface AreaRequest {
  bounds: Bounds;
  indoor?: boolean;
}

export const courtEndpoints = api
  .enhanceEndpoints({ addTagTypes: ["Court", "Review"] })
  .injectEndpoints({
    endpoints: (build) => ({
      courtArea: build.query<CourtArea, AreaRequest>({
        query: ({ bounds, indoor }) => ({
          url: "/courts",
          params: { bbox: bboxParameter(bounds), indoor, limit: 200 },
        }),
        providesTags: ["Court"],
      }),
      courtSearch: build.query<CourtList, Partial<Point> & { q: string }>({
        query: (params) => ({ url: "/courts/search", params }),
        providesTags: ["Court"],
      }),
      favoriteCourts: build.query<CourtList, undefined>({
        query: () => "/favorites",
        providesTags: ["Court"],
      }),
      court: build.query<CourtDetail, string>({
        query: (id) => `/courts/${id}`,
        providesTags: ["Court"],
      }),
      courtReviews: build.infiniteQuery<Page<Review>, string, string | null>({
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.cursor },
        query: ({ queryArg, pageParam }) => ({
          url: `/courts/${queryArg}/reviews`,
          params: { cursor: pageParam ?? undefined },
        }),
        providesTags: ["Review"],
      }),
    }),
  });

// `knownCourts` keeps these courts instead, once each.
skipOfflineCopy("courtArea", "courtSearch", "favoriteCourts");

export const {
  useCourtAreaQuery,
  useCourtSearchQuery,
  useFavoriteCourtsQuery,
  useCourtQuery,
  useCourtReviewsInfiniteQuery,
} = courtEndpoints;
