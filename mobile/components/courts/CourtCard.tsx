import { distanceMeters, type Point } from "@paddlerack/core/places/distance";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Card, Gradient, Icon, Pill, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { courtSummary, distanceText, ratingText } from "@/lib/courtText";
import type { MapCourt } from "@/lib/mapCourts";

interface Props {
  court: MapCourt;
  /** Distances are measured from here, and left out when it isn't known. */
  origin: Point | null;
  style?: StyleProp<ViewStyle>;
}

export function CourtCard({ court, origin, style }: Props): ReactNode {
  const { colors } = useTheme();
  const distance = origin && distanceText(distanceMeters(origin, court));
  return (
    <Card style={[styles.card, style]} onPress={() => router.push(court.href)}>
      <Gradient style={styles.tile}>
        <Icon name={court.indoor ? "home" : "tennisball"} size={24} tone="onGradient" />
      </Gradient>
      <View style={styles.words}>
        <Text variant="heading" numberOfLines={1}>
          {court.name}
        </Text>
        <Text variant="meta" tone="secondary" numberOfLines={1}>
          {[distance, courtSummary(court)].filter(Boolean).join(" · ")}
        </Text>
        <View style={styles.facts}>
          {court.badge ? (
            <Pill tone="warning" icon="time" label={court.badge} />
          ) : (
            <>
              {court.ratingCount > 0 && <Icon name="star" size={14} color={colors.star} />}
              <Text variant="meta" tone="secondary" numberOfLines={1}>
                {ratingText(court)}
              </Text>
            </>
          )}
          {court.favorite && <Pill tone="danger" icon="heart" label="Favourite" />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: 14,
    borderRadius: radius.hero,
  },
  tile: { width: 48, height: 48, borderRadius: 24, alignItems: "center", justifyContent: "center" },
  words: { flex: 1, gap: 2 },
  facts: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: 24,
    overflow: "hidden",
  },
});
