import type { Point } from "@paddlerack/core/places/distance";
import * as Location from "expo-location";
import { observable, useObservable } from "@/lib/observable";

interface Fix {
  point: Point | null;
  /** `off` covers a refused permission, switched-off location services and no signal. */
  status: "unasked" | "locating" | "on" | "off";
}

export interface DeviceLocation extends Fix {
  /** Asks for the permission if need be. Nothing is asked until this is called. */
  locate: () => Promise<Point | null>;
}

const FRESH_MS = 60_000;
const PATIENCE_MS = 15_000;

const fix = observable<Fix>({ point: null, status: "unasked" });

async function readPosition(): Promise<void> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return fix.set({ point: null, status: "off" });
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: FRESH_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
  fix.set({ point: { lat: coords.latitude, lng: coords.longitude }, status: "on" });
}

/** Gives up waiting on an unanswered prompt or a weak signal; a late fix still counts. */
async function locate(): Promise<Point | null> {
  fix.set({ ...fix.get(), status: "locating" });
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    void readPosition()
      .then(resolve, () => resolve())
      .finally(() => clearTimeout(timer));
  });
  const { point } = fix.get();
  fix.set({ point, status: point ? "on" : "off" });
  return point;
}

/** One fix, shared by every screen. */
export function useDeviceLocation(): DeviceLocation {
  return { ...useObservable(fix), locate };
}
