import type { Point } from "@paddlerack/core/places/distance";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ADD_BUTTON_CLEARANCE, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import type { MapCourt } from "@/lib/mapCourts";
import { CourtCard } from "./CourtCard";

interface Props {
  courts: MapCourt[];
  origin: Point | null;
  caption: string;
  empty: ReactElement;
}

export function CourtList({ courts, origin, caption, empty }: Props): ReactNode {
  return (
    <FlashList
      data={courts}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CourtCard court={item} origin={origin} style={styles.card} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <Text variant="label" tone="secondary" style={styles.note}>
          {caption}
        </Text>
      }
      ListEmptyComponent={empty}
      ListFooterComponent={
        <Text variant="meta" tone="secondary" style={styles.note}>
          Courts from players and © OpenStreetMap contributors. Towns from GeoNames.
        </Text>
      }
      contentContainerStyle={{ paddingBottom: ADD_BUTTON_CLEARANCE }}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.gutter, marginVertical: 5 },
  note: { marginHorizontal: space.gutter, marginVertical: space.sm },
});
