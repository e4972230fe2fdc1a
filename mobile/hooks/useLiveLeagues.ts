import { useServerEvent } from "@/hooks/useServerEvent";
import { invalidateTags } from "@/slices/api";
import { useAppDispatch } from "@/store/hooks";

/** `useLiveGroups` keeps the app in the rooms that this is heard in. */
export function useLiveLeagues(): void {
  const dispatch = useAppDispatch();
  useServerEvent("league.updated", () => dispatch(invalidateTags(["League"])));
}
