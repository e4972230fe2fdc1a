import * as Linking from "expo-linking";
import { Platform } from "react-native";
import { cameraOn, type Camera } from "@/lib/mapGeometry";
import { toast } from "@/lib/toast";
import { useDeviceLocation } from "./useDeviceLocation";

/** Gives a function that moves a map to the device, or says how to turn location on. */
export function useRecenter(moveTo: (camera: Camera) => void, zoom: number): () => Promise<void> {
  const { locate } = useDeviceLocation();
  return async () => {
    const point = await locate();
    if (point) return moveTo(cameraOn(point, zoom));
    const settings = { label: "Settings", onPress: () => void Linking.openSettings() };
    toast.info("We can't see where you are", {
      detail: "Allow location in your settings, or search for a town.",
      action: Platform.OS === "web" ? undefined : settings,
    });
  };
}
