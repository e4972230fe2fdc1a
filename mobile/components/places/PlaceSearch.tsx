import type { Point } from "@paddlerack/core/places/distance";
import type { Place } from "@paddlerack/core/places/place";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState, type ReactNode } from "react";
import { Keyboard, ScrollView, View, type StyleProp, type ViewStyle } from "react-native";
import { ListRow, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { useSettled } from "@/hooks/useSettled";
import { useWhereabouts } from "@/hooks/useWhereabouts";
import { failureOf } from "@/lib/failure";
import { roughly } from "@/lib/mapGeometry";
import { usePlaceSearchQuery } from "@/slices/placeEndpoints";
import { SearchField } from "./SearchField";

interface Props {
  onSelect: (place: Place) => void;
  /** Both towns and courts when left out. */
  kind?: Place["kind"];
  label?: string;
  hideLabel?: boolean;
  error?: string;
  /** Nearer places come first. The player's whereabouts by default. */
  near?: Point;
  style?: StyleProp<ViewStyle>;
}

const SUGGESTIONS = 5;

export function PlaceSearch({ onSelect, kind, near, style, ...field }: Props): ReactNode {
  const [text, setText] = useState("");
  const q = useSettled(text.trim());
  const whereabouts = useWhereabouts();
  const search = usePlaceSearchQuery(q ? { q, kind, ...roughly(near ?? whereabouts) } : skipToken);
  const places = search.isError ? [] : (search.data?.items.slice(0, SUGGESTIONS) ?? []);
  const isCurrent = q === text.trim() && !search.isFetching;
  const prompt = kind === "town" ? "Search for a town" : "Search towns and courts";

  const select = (place: Place): void => {
    Keyboard.dismiss();
    setText("");
    onSelect(place);
  };

  return (
    <View style={style}>
      <SearchField
        {...field}
        label={field.label ?? prompt}
        placeholder={kind === "town" ? prompt : "Town or court"}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => isCurrent && places[0] && select(places[0])}
      />
      {text.trim() !== "" && q !== "" && (
        <ScrollView keyboardShouldPersistTaps="handled" style={{ paddingHorizontal: space.sm }}>
          {places.map((place) => (
            <ListRow
              key={place.id}
              icon={place.kind === "town" ? "location-outline" : "tennisball-outline"}
              title={place.name}
              subtitle={place.detail}
              trailing={null}
              onPress={() => select(place)}
            />
          ))}
          {places.length === 0 && (
            <Text variant="meta" tone="secondary" style={{ paddingVertical: space.md }}>
              {!isCurrent
                ? "Searching…"
                : search.error
                  ? failureOf(search.error).message
                  : "Nothing by that name. Try the nearest town."}
            </Text>
          )}
        </ScrollView>
      )}
    </View>
  );
}
