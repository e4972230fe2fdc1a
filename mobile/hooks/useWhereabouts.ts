import type { Point } from "@paddlerack/core/places/distance";
import { useAppSelector } from "@/store/hooks";
import { useDeviceLocation } from "./useDeviceLocation";

/** The best guess at where the player is, without asking for a permission. */
export function useWhereabouts(): Point | null {
  const searched = useAppSelector((state) => state.searchedPlace.place);
  return useDeviceLocation().point ?? searched;
}
