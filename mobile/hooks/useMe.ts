import type { User } from "@paddlerack/core/accounts/user";
import { meEndpoints } from "@/slices/meEndpoints";
import { useAppSelector } from "@/store/hooks";

const selectMe = meEndpoints.endpoints.me.select(undefined);

/** The signed-in account, which the route gate keeps loaded. Undefined while signed out. */
export function useMe(): User | undefined {
  return useAppSelector((state) => selectMe(state).data);
}
