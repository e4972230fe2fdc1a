import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Tappable, Text } from "@/components/ui";
import { mapColors } from "@/constants/mapColors";
import { floatingShadow, radius, space, TOUCH_TARGET } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import type { MapCourt, Pin } from "@/lib/mapCourts";
import type { Camera } from "@/lib/mapGeometry";
import type { MapMarker } from "./mapCanvasProps";

interface Handlers {
  selectedId: string | undefined;
  onSelect: (courtId: string) => void;
  onZoom: (camera: Camera) => void;
}

export function toMarker(pin: Pin, { selectedId, onSelect, onZoom }: Handlers): MapMarker {
  if (pin.kind === "cluster") {
    const { lat, lng, count, courtIds, opensAtZoom } = pin;
    const isSelected = selectedId !== undefined && courtIds.includes(selectedId);
    const zoomIn = (): void => onZoom({ lat, lng, zoom: opensAtZoom });
    const view = <ClusterPin count={count} isSelected={isSelected} onPress={zoomIn} />;
    return { key: `${lat},${lng}`, lat, lng, view };
  }
  const { court } = pin;
  const isOnTop = court.id === selectedId;
  const open = (): void => {
    onSelect(court.id);
    router.push(court.href);
  };
  const view = <CourtPin court={court} isSelected={isOnTop} onPress={open} />;
  return { key: court.id, lat: court.lat, lng: court.lng, view, isOnTop };
}

interface PinProps {
  isSelected: boolean;
  onPress: () => void;
}

function CourtPin({ court, isSelected, onPress }: PinProps & { court: MapCourt }): ReactNode {
  const styles = useStyles();
  const { name, badge, favorite, indoor } = court;
  const icon = badge ? "time" : favorite ? "heart" : indoor ? "home" : "tennisball";
  return (
    <Tappable
      aria-label={badge ? `${name} pin, ${badge}` : `${name} pin`}
      style={[styles.target, isSelected && styles.halo]}
      onPress={onPress}
    >
      <View style={[styles.disc, favorite && styles.favorite, badge && styles.pending]}>
        <Icon name={icon} size={16} tone="onGradient" />
        {badge && (
          <Text variant="caption" tone="onGradient" allowFontScaling={false}>
            {badge}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

function ClusterPin({ count, isSelected, onPress }: PinProps & { count: number }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={`Zoom in on ${count} ${count === 1 ? "place" : "places"} to play`}
      style={[styles.target, isSelected && styles.halo]}
      onPress={onPress}
    >
      <View style={[styles.disc, styles.cluster]}>
        <Text variant="label" tone="accent" allowFontScaling={false}>
          {count < 1000 ? count : `${(count / 1000).toFixed(count < 9950 ? 1 : 0)}k`}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, dark }) => ({
  target: { minWidth: TOUCH_TARGET, padding: 7, borderRadius: radius.pill },
  halo: { backgroundColor: `${colors.accent}4D` },
  disc: {
    minWidth: 34,
    height: 34,
    paddingHorizontal: 7,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onGradient,
    backgroundColor: colors.selected,
    ...floatingShadow,
  },
  favorite: { backgroundColor: mapColors(dark).favorite },
  pending: { backgroundColor: mapColors(dark).pending },
  cluster: { borderColor: colors.accent, backgroundColor: colors.card },
}));
