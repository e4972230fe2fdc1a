import { roundToArea } from "@paddlerack/core/groups/homeArea";
import type { Point } from "@paddlerack/core/places/distance";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { PlaceSearch } from "@/components/places/PlaceSearch";
import { ListRow, Notice, PickerBox, Sheet } from "@/components/ui";
import { useDeviceLocation } from "@/hooks/useDeviceLocation";
import { useLazyReverseLookupQuery } from "@/slices/placeEndpoints";

export interface Area extends Point {
  areaName: string;
}

interface Props {
  label: string;
  /** What is chosen now, in words. */
  text: string | undefined;
  hint?: string;
  error?: string;
  onChange: (area: Area) => void;
}

/** An area taken from the device, or from a searched town. */
export function AreaField({ text, onChange, ...frame }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const { status, locate } = useDeviceLocation();
  const [reverseLookup] = useLazyReverseLookupQuery();

  function pick(area: Area): void {
    setOpen(false);
    onChange(area);
  }

  async function pickHere(): Promise<void> {
    const point = await locate();
    if (!point) return;
    const { data } = await reverseLookup(roundToArea(point), true);
    pick({ ...point, areaName: data?.town?.label ?? "" });
  }

  return (
    <View>
      <PickerBox
        {...frame}
        icon="location-outline"
        text={text}
        placeholder="Choose an area"
        onPress={() => setOpen(true)}
      />
      <Sheet tall open={open} onClose={() => setOpen(false)} title={frame.label}>
        <ListRow
          icon="navigate-outline"
          title={status === "locating" ? "Finding you…" : "Use my location"}
          disabled={status === "locating"}
          onPress={pickHere}
        />
        {status === "off" && (
          <Notice tone="warning" message="Location is off. Search for a town instead." />
        )}
        <PlaceSearch
          kind="town"
          onSelect={({ lat, lng, label }) => pick({ lat, lng, areaName: label })}
        />
      </Sheet>
    </View>
  );
}
