import type { Court } from "@paddlerack/core/courts/court";
import { foldText } from "@paddlerack/core/fields";
import { distanceMeters, nearestFirst } from "@paddlerack/core/places/distance";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { SearchField } from "@/components/places/SearchField";
import { BlankState, ListRow, PickerBox, Sheet, Skeleton } from "@/components/ui";
import { useSettled } from "@/hooks/useSettled";
import { useWhereabouts } from "@/hooks/useWhereabouts";
import { distanceText } from "@/lib/courtText";
import { roughly } from "@/lib/mapGeometry";
import { useCourtSearchQuery, useFavoriteCourtsQuery } from "@/slices/courtEndpoints";
import { useAppSelector } from "@/store/hooks";

interface Props {
  value: Pick<Court, "id" | "name"> | null;
  onChange: (court: Court) => void;
  label?: string;
  error?: string;
}

const MOST_SHOWN = 30;

export function CourtPicker({ value, onChange, label = "Court", error }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerBox
        {...{ label, error }}
        text={value?.name}
        placeholder="Choose a court"
        onPress={() => setOpen(true)}
      />
      <Sheet tall open={open} onClose={() => setOpen(false)} title="Choose a court">
        <CourtChoices
          onChoose={(court) => {
            setOpen(false);
            onChange(court);
          }}
        />
      </Sheet>
    </>
  );
}

/** Favourites, then the nearest. Courts seen before are offered offline too. */
function CourtChoices({ onChoose }: { onChoose: (court: Court) => void }): ReactNode {
  const [text, setText] = useState("");
  const q = useSettled(text.trim());
  const origin = useWhereabouts();
  useFavoriteCourtsQuery(undefined);
  const search = useCourtSearchQuery({ q, ...roughly(origin) });
  const known = useAppSelector((state) => state.knownCourts.courts);

  const found = new Set(search.currentData?.items.map(({ id }) => id));
  const typed = foldText(text.trim());
  const matching = known.filter(
    ({ id, name, address }) => found.has(id) || foldText(`${name} ${address}`).includes(typed),
  );
  const courts = (origin ? nearestFirst(matching, origin) : matching)
    .sort((a, b) => Number(b.favorite) - Number(a.favorite))
    .slice(0, MOST_SHOWN);

  const describe = (court: Court): string =>
    [
      court.status === "pending" && "Pending",
      origin && distanceText(distanceMeters(origin, court)),
      court.address,
    ]
      .filter(Boolean)
      .join(" · ");

  return (
    <>
      <SearchField
        hideLabel
        label="Search courts"
        placeholder="Search courts"
        value={text}
        onChangeText={setText}
      />
      <View>
        {courts.map((court) => (
          <ListRow
            key={court.id}
            icon={court.favorite ? "heart" : "tennisball-outline"}
            title={court.name}
            subtitle={describe(court)}
            onPress={() => onChoose(court)}
          />
        ))}
      </View>
      {courts.length === 0 &&
        (search.isFetching ? (
          <Skeleton height={56} />
        ) : (
          <BlankState
            compact
            icon="tennisball-outline"
            title="No courts found"
            message="Try another name, or close this and type the location instead."
          />
        ))}
    </>
  );
}
