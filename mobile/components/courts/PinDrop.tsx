import { formatPoint, parsePoint } from "@paddlerack/core/places/coordinates";
import type { Point } from "@paddlerack/core/places/distance";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CenterPin } from "@/components/map/CenterPin";
import { MapCanvas } from "@/components/map/MapCanvas";
import { MapSketch } from "@/components/map/MapSketch";
import { PlaceSearch } from "@/components/places/PlaceSearch";
import { Button, Field, IconButton } from "@/components/ui";
import { cardShadow, radius, space } from "@/constants/theme";
import { useDeviceLocation } from "@/hooks/useDeviceLocation";
import { useMapView } from "@/hooks/useMapView";
import { useRecenter } from "@/hooks/useRecenter";
import { themedStyles } from "@/hooks/useTheme";
import { cameraOn, ZOOM, type Camera } from "@/lib/mapGeometry";

interface Props {
  start: Camera;
  onDrop: (point: Point) => void;
}

/** The pin stays in the middle and the map moves under it. Coordinates work without a map. */
export function PinDrop({ start, onDrop }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const device = useDeviceLocation();
  const [camera, setCamera] = useState(start);
  const { viewport, hasMap, canvas } = useMapView(camera);
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  const forgetTyped = (): void => {
    setTyped(null);
    setError(undefined);
  };
  const moveTo = (next: Camera): void => {
    forgetTyped();
    setCamera(next);
  };
  const recenter = useRecenter(moveTo, ZOOM.street);

  const type = (text: string): void => {
    setTyped(text);
    setError(undefined);
    const point = parsePoint(text);
    if (point) setCamera(cameraOn(point, ZOOM.street));
  };
  const drop = (): void => {
    const point = parsePoint(typed ?? formatPoint(viewport));
    if (!point) setError("Enter a latitude and a longitude, like 44.058, -121.315");
    else if (typed === null && viewport.zoom < ZOOM.region)
      setError("Zoom in or search first, so that the pin lands on the courts");
    else onDrop(point);
  };

  return (
    <>
      <View style={styles.map}>
        {hasMap ? (
          <MapCanvas {...canvas} here={device.point} onGesture={forgetTyped} />
        ) : (
          <MapSketch lat={viewport.lat} lng={viewport.lng} />
        )}
        <CenterPin />
        <View style={styles.tools}>
          <PlaceSearch
            hideLabel
            near={viewport}
            style={styles.search}
            onSelect={(place) => moveTo(cameraOn(place, ZOOM.town + 2))}
          />
          <IconButton
            variant="raised"
            icon="locate"
            label="Put the pin where I am"
            style={styles.locate}
            onPress={recenter}
          />
        </View>
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom + space.md }]}>
        <Field
          label="Coordinates"
          hint={
            hasMap
              ? "Drag the map until the pin is on the courts, or paste coordinates."
              : "Use your location while at the courts, or paste coordinates."
          }
          selectTextOnFocus
          autoCorrect={false}
          value={typed ?? formatPoint(viewport)}
          error={error}
          onChangeText={type}
          onSubmitEditing={drop}
        />
        <Button label="Drop pin here" icon="location" onPress={drop} />
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  map: { flex: 1, overflow: "hidden" },
  tools: {
    position: "absolute",
    top: space.md,
    left: space.gutter,
    right: space.gutter,
    maxHeight: "90%",
    flexDirection: "row",
    gap: space.sm,
    pointerEvents: "box-none",
  },
  search: {
    flex: 1,
    borderRadius: radius.field,
    backgroundColor: colors.card,
    ...cardShadow,
  },
  locate: { marginTop: 2 },
  panel: { gap: space.md, padding: space.gutter, backgroundColor: colors.card },
}));
