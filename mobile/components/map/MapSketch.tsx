import {
  boundsAround,
  METERS_PER_DEGREE,
  nearestFirst,
  wrapLongitude,
  type Point,
} from "@paddlerack/core/places/distance";
import type { TownLabel } from "@paddlerack/core/places/place";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui";
import { mapColors } from "@/constants/mapColors";
import { useTheme } from "@/hooks/useTheme";
import { bboxParameter } from "@/lib/mapGeometry";
import { useTownLabelsQuery } from "@/slices/placeEndpoints";

const METERS_PER_POINT = 100;
const RINGS_KM = [2.5, 5, 10, 15];
const LABEL = { width: 92, height: 26 };
const REACH = { x: 125, y: 48 };

interface Spot {
  name: string;
  x: number;
  y: number;
}

/** The nearest town and then the largest keep their place when names would overlap. */
function placeLabels(towns: TownLabel[], center: Point): Spot[] {
  const scale = METERS_PER_DEGREE / METERS_PER_POINT;
  const spots: Spot[] = [];
  for (const { name, lat, lng } of [...nearestFirst(towns, center).slice(0, 1), ...towns]) {
    const x = wrapLongitude(lng - center.lng) * Math.cos((center.lat * Math.PI) / 180) * scale;
    const trueY = (center.lat - lat) * scale;
    // A name that the pin would cover goes just below it.
    const y = Math.abs(x) < 60 && trueY > -48 && trueY < 16 ? 16 : trueY;
    const isClear = spots.every(
      (spot) => Math.abs(spot.x - x) > LABEL.width || Math.abs(spot.y - y) > LABEL.height,
    );
    if (isClear && Math.abs(x) < REACH.x && Math.abs(y) < REACH.y) spots.push({ name, x, y });
  }
  return spots;
}

/** The towns around a point, drawn without a map engine. It fills its parent. */
export function MapSketch(center: Point): ReactNode {
  const colors = mapColors(useTheme().dark);
  const area = boundsAround(center, REACH.x * METERS_PER_POINT);
  const towns = useTownLabelsQuery(bboxParameter(area)).currentData?.items ?? [];
  return (
    <View aria-hidden style={[styles.ground, { backgroundColor: colors.land }]}>
      {RINGS_KM.map((km, index) => {
        const size = (2000 * km) / METERS_PER_POINT;
        const backgroundColor = index === 0 ? colors.town : undefined;
        const paint = { width: size, height: size, borderColor: colors.ring, backgroundColor };
        return <View key={km} style={[styles.ring, paint]} />;
      })}
      {placeLabels(towns, center).map(({ name, x, y }, index) => (
        <Text
          key={index}
          variant="caption"
          center
          numberOfLines={1}
          allowFontScaling={false}
          style={[
            styles.label,
            { color: colors.label, transform: [{ translateX: x }, { translateY: y }] },
          ]}
        >
          {name}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", borderRadius: 999, borderWidth: 1, opacity: 0.7 },
  label: { position: "absolute", width: LABEL.width },
});
