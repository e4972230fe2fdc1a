import type { Point } from "@paddlerack/core/places/distance";
import type { Place } from "@paddlerack/core/places/place";
import type { ReactNode } from "react";
import { View } from "react-native";
import { NotificationBell } from "@/components/notifications/NotificationBell";
import { PlaceSearch } from "@/components/places/PlaceSearch";
import { Chip, IconButton, Segmented } from "@/components/ui";
import { cardShadow, radius, space } from "@/constants/theme";
import { useDeviceLocation } from "@/hooks/useDeviceLocation";
import { themedStyles } from "@/hooks/useTheme";
import type { CourtFilter } from "@/lib/mapCourts";

interface Props {
  near: Point | undefined;
  filter: CourtFilter;
  onFilter: (filter: CourtFilter) => void;
  onPlace: (place: Place) => void;
  onLocate: () => void;
}

const SETTINGS = [
  { value: "all", label: "All", indoor: undefined },
  { value: "indoor", label: "Indoor", indoor: true },
  { value: "outdoor", label: "Outdoor", indoor: false },
];

export function MapToolbar({ near, filter, onFilter, onPlace, onLocate }: Props): ReactNode {
  const styles = useStyles();
  const { status } = useDeviceLocation();
  const { favoritesOnly } = filter;
  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <PlaceSearch hideLabel near={near} onSelect={onPlace} style={styles.search} />
        <View style={styles.bell}>
          <NotificationBell variant="raised" />
        </View>
      </View>
      <View style={styles.row}>
        <Segmented
          options={SETTINGS}
          value={SETTINGS.find(({ indoor }) => indoor === filter.indoor)?.value ?? "all"}
          onChange={(chosen) =>
            onFilter({ ...filter, indoor: SETTINGS.find(({ value }) => value === chosen)?.indoor })
          }
          style={styles.settings}
        />
        <IconButton
          role="checkbox"
          aria-checked={favoritesOnly}
          label="Favourites only"
          icon={favoritesOnly ? "heart" : "heart-outline"}
          variant={favoritesOnly ? "filled" : "raised"}
          onPress={() => onFilter({ ...filter, favoritesOnly: !favoritesOnly })}
        />
      </View>
      {status === "off" && (
        <Chip label="Location off" icon="navigate-outline" style={styles.chip} onPress={onLocate} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  toolbar: { gap: space.sm, paddingHorizontal: space.gutter, pointerEvents: "box-none" },
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.sm, pointerEvents: "box-none" },
  search: {
    flex: 1,
    borderRadius: radius.field,
    backgroundColor: colors.card,
    ...cardShadow,
  },
  bell: { marginTop: 2 },
  settings: { flex: 1, ...cardShadow },
  chip: { alignSelf: "flex-start", marginTop: -space.xs },
}));
