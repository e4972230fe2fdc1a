import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Reducer } from "@reduxjs/toolkit";
import { createMigrate, persistReducer, type PersistConfig } from "redux-persist";
import { toast } from "@/lib/toast";
import { signedOut } from "@/slices/session";

/** Raise it, and add a step below, whenever the shape of anything stored changes. */
const STORED_FORMAT = 1;
const migrate = createMigrate({});

/** Keeps a slice, whose state must be an object, on the device until its user signs out. */
export function persisted<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  options: Pick<PersistConfig<State>, "transforms" | "throttle"> = {},
): Reducer<State> {
  const config: PersistConfig<State> = {
    key: slice.name,
    keyPrefix: "paddlerack.",
    storage: AsyncStorage,
    version: STORED_FORMAT,
    migrate,
    // By default a slow read counts as an empty one, and is then overwritten.
    timeout: 0,
    writeFailHandler: () =>
      toast.error("This device is out of storage, so nothing new is kept for offline use."),
    ...options,
  };
  const reducer: Reducer<State> = (state, action) =>
    slice.reducer(signedOut.match(action) ? undefined : state, action);
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}
