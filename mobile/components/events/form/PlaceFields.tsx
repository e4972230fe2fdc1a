import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { CourtPicker } from "@/components/courts/CourtPicker";
import { Button, FormField } from "@/components/ui";
import { deviceTimeZone } from "@/lib/dates";
import { useCourtQuery } from "@/slices/courtEndpoints";
import { useAppSelector } from "@/store/hooks";
import type { GameFieldsProps } from "./GameFields";

export function PlaceFields({ form: { control, setValue }, saved }: GameFieldsProps): ReactNode {
  const { value: courtId, onChange } = useController({
    control,
    name: "courtId",
    rules: { deps: ["locationText"] },
  }).field;
  const known = useAppSelector((state) =>
    state.knownCourts.courts.find(({ id }) => id === courtId),
  );
  const court = useCourtQuery(courtId && !known ? courtId : skipToken).currentData ?? known;
  const name = court?.name ?? (courtId === saved?.courtId ? saved?.court?.name : undefined);

  // The time that was entered is the time at the court.
  const courtZone = court?.timeZone;
  useEffect(() => {
    if (courtZone) setValue("timeZone", courtZone);
  }, [courtZone, setValue]);

  const dropCourt = (): void => {
    onChange(null);
    setValue("timeZone", saved?.timeZone ?? deviceTimeZone());
  };

  return (
    <>
      <CourtPicker
        value={courtId ? { id: courtId, name: name ?? "The chosen court" } : null}
        onChange={({ id }) => onChange(id)}
      />
      {courtId ? (
        <Button small variant="plain" label="Type a location instead" onPress={dropCourt} />
      ) : (
        <FormField
          control={control}
          name="locationText"
          label="Or type a location"
          placeholder="Riverside Park, north courts"
          returnKeyType="done"
        />
      )}
    </>
  );
}
