import type { Court } from "@paddlerack/core/courts/court";
import * as Linking from "expo-linking";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CourtReviews } from "@/components/courts/CourtReviews";
import { FavoriteButton } from "@/components/courts/FavoriteButton";
import { MapSnippet } from "@/components/map/MapSnippet";
import {
  Button,
  Card,
  ListRow,
  Notice,
  Pill,
  QueryState,
  Screen,
  StackHeader,
  Text,
} from "@/components/ui";
import { space } from "@/constants/theme";
import { useQueuedWrites } from "@/hooks/useQueuedWrites";
import { courtCountText, SURFACE_NAMES } from "@/lib/courtText";
import { failureOf, isGone } from "@/lib/failure";
import { formatPoint } from "@paddlerack/core/places/coordinates";
import { invalidateTags } from "@/slices/api";
import { useCourtQuery } from "@/slices/courtEndpoints";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

const OSM_LICENCE = "https://www.openstreetmap.org/copyright";

export function CourtScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dispatch = useAppDispatch();
  const query = useCourtQuery(id);
  // What the map already has opens at once, and with no connection.
  const known = useAppSelector((state) => state.knownCourts.courts.find((each) => each.id === id));
  const court =
    query.error && isGone(failureOf(query.error)) ? undefined : (known ?? query.currentData);

  return (
    <Screen
      scroll
      onRefresh={() => dispatch(invalidateTags(["Court", "Review"]))}
      header={
        <StackHeader
          rounded
          title=""
          fallback="/"
          actions={court && <FavoriteButton court={court} />}
        >
          {court && <CourtHeading court={court} />}
        </StackHeader>
      }
      footer={
        court && (
          <Button
            icon="add"
            label="Create game here"
            onPress={() => router.push({ pathname: "/events/new", params: { courtId: id } })}
          />
        )
      }
    >
      <QueryState query={{ ...query, currentData: court }}>
        {(shown) => (
          <>
            {shown.status === "pending" && (
              <Notice
                tone="warning"
                icon="time"
                message="Pending. Only you can see this court until a moderator approves it."
              />
            )}
            <Card>
              <MapSnippet lat={shown.lat} lng={shown.lng} />
              <ListRow
                icon="location-outline"
                title={shown.address || "No address given"}
                subtitle={formatPoint(shown)}
              />
            </Card>
            <CourtReviews court={shown} myReview={query.currentData?.myReview} />
            {shown.source === "osm" && (
              <Button
                small
                variant="plain"
                label="© OpenStreetMap contributors, ODbL"
                onPress={() => void Linking.openURL(OSM_LICENCE)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function CourtHeading({ court }: { court: Court }): ReactNode {
  const unsent = useQueuedWrites(({ url }) => url === `/courts/${court.id}/favorite`);
  return (
    <View style={styles.heading}>
      <Text
        variant="title"
        tone="onGradient"
        role="heading"
        numberOfLines={3}
        maxFontSizeMultiplier={1.3}
      >
        {court.name}
      </Text>
      <View style={styles.pills}>
        <Pill tone="glass" icon="grid" label={courtCountText(court.courtCount)} />
        <Pill
          tone="glass"
          icon={court.indoor ? "home" : "sunny"}
          label={court.indoor ? "Indoor" : "Outdoor"}
        />
        <Pill tone="glass" icon="layers" label={SURFACE_NAMES[court.surface]} />
        {unsent.length > 0 && <Pill tone="warning" icon="heart" label="Pending sync" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
