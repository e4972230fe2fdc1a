import type { Court, CourtFields, Surface } from "@paddlerack/core/courts/court";

export const SURFACE_NAMES: Record<Surface, string> = {
  concrete: "Concrete",
  asphalt: "Asphalt",
  "sport-court": "Sport court",
  other: "Other surface",
};

export function courtCountText(count: number): string {
  return count === 1 ? "1 court" : `${count} courts`;
}

export function courtSummary({ courtCount, indoor }: CourtFields): string {
  return `${courtCountText(courtCount)} · ${indoor ? "Indoor" : "Outdoor"}`;
}

export function ratingText({
  ratingAvg,
  ratingCount,
}: Pick<Court, "ratingAvg" | "ratingCount">): string {
  if (ratingCount === 0) return "No reviews yet";
  return `${ratingAvg.toFixed(1)} · ${ratingCount} ${ratingCount === 1 ? "review" : "reviews"}`;
}

export function distanceText(meters: number): string {
  if (meters < 950) return `${Math.round(meters / 10) * 10} m`;
  return `${(meters / 1000).toFixed(meters < 9950 ? 1 : 0)} km`;
}
