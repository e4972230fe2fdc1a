import { isInside, nearestFirst } from "@paddlerack/core/places/distance";
import type { Place } from "@paddlerack/core/places/place";
import { useIsFocused } from "@react-navigation/native";
import { router } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CourtList } from "@/components/courts/CourtList";
import { CourtCarousel } from "@/components/map/CourtCarousel";
import { MapCanvas } from "@/components/map/MapCanvas";
import { MapToolbar } from "@/components/map/MapToolbar";
import { NoCourts } from "@/components/map/NoCourts";
import { toMarker } from "@/components/map/pins";
import { AddButton, IconButton, Screen } from "@/components/ui";
import { space } from "@/constants/theme";
import { useDeviceLocation } from "@/hooks/useDeviceLocation";
import { mapTarget, useMapCamera } from "@/hooks/useMapCamera";
import { useMapCourts } from "@/hooks/useMapCourts";
import { useMapView } from "@/hooks/useMapView";
import { useRecenter } from "@/hooks/useRecenter";
import { gatherPins, type CourtFilter } from "@/lib/mapCourts";
import { cameraOn, viewportOf, WORLD, ZOOM } from "@/lib/mapGeometry";
import { placeSearched } from "@/slices/searchedPlace";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

const NO_FILTER: CourtFilter = { favoritesOnly: false };
const MOST_CARDS = 20;

export function MapScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const device = useDeviceLocation();
  const searched = useAppSelector((state) => state.searchedPlace.place);
  const camera = useMapCamera();
  const { viewport, hasMap, canvas } = useMapView(camera);
  const recenter = useRecenter(mapTarget.set, ZOOM.town);
  const [filter, setFilter] = useState(NO_FILTER);
  const [prefersList, setPrefersList] = useState(false);
  const [chosenId, setChosenId] = useState<string>();
  const isList = prefersList || !hasMap;

  // A list isn't bound by the screen's edges: it reaches a short drive, and every favourite.
  const bounds = useMemo(() => {
    if (!isList) return viewport.bounds;
    return filter.favoritesOnly
      ? WORLD
      : viewportOf(cameraOn(viewport, Math.min(viewport.zoom, ZOOM.region))).bounds;
  }, [isList, viewport, filter.favoritesOnly]);
  const { courts, counts, ...loading } = useMapCourts(bounds, filter);

  const origin = [device.point, searched].find((point) => point && isInside(bounds, point)) ?? null;
  const nearest = useMemo(
    () => nearestFirst(courts, origin ?? viewport),
    [courts, origin, viewport],
  );
  const pins = useMemo(() => gatherPins(courts, counts, viewport), [courts, counts, viewport]);
  const cards = nearest.filter(({ id }, rank) => rank < MOST_CARDS || id === chosenId);
  const selectedId = (cards.find(({ id }) => id === chosenId) ?? cards[0])?.id;

  const showPlace = (place: Place): void => {
    dispatch(placeSearched(place));
    mapTarget.set(cameraOn(place, place.kind === "court" ? ZOOM.street : ZOOM.town));
    setChosenId(place.id);
    if (place.kind === "court") setFilter(NO_FILTER);
  };
  const submit = (): void => {
    const { lat, lng, zoom } = viewport;
    router.push({ pathname: "/courts/new", params: { lat, lng, zoom } });
  };
  const empty = (
    <NoCourts
      {...loading}
      filter={filter}
      onClearFilter={() => setFilter(NO_FILTER)}
      onSubmit={submit}
    />
  );

  return (
    <Screen contentStyle={{ paddingTop: insets.top + space.md }}>
      {useIsFocused() && <StatusBar style="auto" />}
      {hasMap && (
        <View aria-hidden={isList} style={[StyleSheet.absoluteFill, isList && styles.hidden]}>
          <MapCanvas
            {...canvas}
            here={device.point}
            markers={
              isList
                ? []
                : pins.map((pin) =>
                    toMarker(pin, { selectedId, onSelect: setChosenId, onZoom: mapTarget.set }),
                  )
            }
            // From here on, a late location fix doesn't pull the map away.
            onGesture={() => mapTarget.set(camera)}
          />
        </View>
      )}
      <MapToolbar
        near={viewport.zoom >= ZOOM.region ? viewport : undefined}
        filter={filter}
        onFilter={setFilter}
        onPlace={showPlace}
        onLocate={recenter}
      />
      {isList && (
        <CourtList
          courts={nearest}
          origin={origin}
          caption={[
            !hasMap && "The map isn't available.",
            origin && `Nearest to ${origin === searched ? searched.name : "you"} first.`,
          ]
            .filter(Boolean)
            .join(" ")}
          empty={empty}
        />
      )}
      <View style={[styles.foot, isList && styles.overList]}>
        <View style={styles.buttons}>
          {hasMap && (
            <IconButton
              variant="raised"
              icon={isList ? "map" : "list"}
              label={isList ? "Show map" : "Show list"}
              onPress={() => setPrefersList(!isList)}
            />
          )}
          <IconButton variant="raised" icon="locate" label="Go to my location" onPress={recenter} />
          <AddButton label="Add a court" style={styles.add} onPress={submit} />
        </View>
        {!isList &&
          (cards.length > 0 ? (
            <CourtCarousel
              courts={cards}
              origin={origin}
              selectedId={selectedId}
              onSelect={setChosenId}
            />
          ) : (
            counts.length === 0 && empty
          ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: "none" },
  // The strip below is for the map's logo and credits.
  foot: { marginTop: "auto", paddingBottom: space.lg, pointerEvents: "box-none" },
  overList: { position: "absolute", right: 0, bottom: 0 },
  buttons: {
    alignSelf: "flex-end",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginRight: space.gutter,
    marginBottom: space.xs,
    pointerEvents: "box-none",
  },
  add: { position: "relative", right: 0, bottom: 0 },
});
