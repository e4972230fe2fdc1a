import { signedIn, signedOut } from "@/slices/session";
import { store } from "@/store";
import { tokenStorage } from "./tokenStorage";

export { onSignOut } from "@/store/signOut";

/** The route gate then moves on to profile setup, the remembered link or the map. */
export async function startSession(token: string): Promise<void> {
  await tokenStorage.write(token);
  store.dispatch(signedIn(token));
}

/** Forgets the account on this device. Revoking the token on the server is up to the caller. */
export function endSession(): void {
  store.dispatch(signedOut());
}
