import { withChanges, type ProfileChanges } from "@paddlerack/core/accounts/profile";
import type { SignInProof } from "@paddlerack/core/accounts/session";
import type { User } from "@paddlerack/core/accounts/user";
import type { PhotoUpload } from "@paddlerack/core/photos/photo";
import { accountEndpoints } from "@/slices/accountEndpoints";
import { invalidateTags } from "@/slices/api";
import { meEndpoints, meReceived } from "@/slices/meEndpoints";
import { store } from "@/store";
import { sendRequest } from "@/store/baseQuery";
import { endSession, startSession } from "./session";
import { submitWrite, type WriteOutcome } from "./writeQueue";

export const PROFILE_URL = "/me";
export const PHOTO_URL = "/me/photo";

const { me } = meEndpoints.endpoints;

export function cachedAccount(): User | undefined {
  return me.select(undefined)(store.getState()).data;
}

/** Asks the server now. While it can't be reached, gives the copy on the device. */
export async function refreshAccount(): Promise<User | undefined> {
  await store.dispatch(me.initiate(undefined, { forceRefetch: true, subscribe: false }));
  return cachedAccount();
}

export async function signInWith(proof: SignInProof): Promise<void> {
  const exchange = accountEndpoints.endpoints.createSession.initiate(proof, { track: false });
  const { data } = await store.dispatch(exchange);
  if (!data) return;
  store.dispatch(meReceived(data.user));
  await startSession(data.token);
}

/** The device forgets the account at once, also when the server can't be told. */
export function signOut(): void {
  void sendRequest({ method: "DELETE", url: "/auth/session" }, store);
  endSession();
}

/** Shows the changes at once, and takes them back if the server refuses them. */
export async function saveProfile(changes: ProfileChanges): Promise<WriteOutcome<User>> {
  const before = cachedAccount();
  if (before) store.dispatch(meReceived(withChanges(before, changes)));
  const outcome = await submitWrite<User>({
    label: "Profile changes",
    method: "PUT",
    url: PROFILE_URL,
    body: changes,
    tags: ["Me"],
  });
  if (outcome.status === "refused" && before && cachedAccount()) {
    store.dispatch(meReceived(before));
    store.dispatch(invalidateTags(["Me"]));
  }
  return outcome;
}

export async function savePhoto(photo: PhotoUpload | null): Promise<void> {
  const outcome = await submitWrite<User>({
    label: "Profile photo",
    method: photo ? "PUT" : "DELETE",
    url: PHOTO_URL,
    body: photo ? { base64: photo.base64 } : undefined,
    tags: ["Me"],
  });
  if (outcome.status === "saved" && cachedAccount()) store.dispatch(meReceived(outcome.data));
}
