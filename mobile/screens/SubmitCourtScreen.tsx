import { courtFieldsSchema, type CourtFields } from "@paddlerack/core/courts/court";
import { parsePoint } from "@paddlerack/core/places/coordinates";
import type { Point } from "@paddlerack/core/places/distance";
import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { useRef, useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { CourtFormFields } from "@/components/courts/CourtFormFields";
import { PinDrop } from "@/components/courts/PinDrop";
import { MapSnippet } from "@/components/map/MapSnippet";
import { Button, Card, KeyboardAvoider, Screen, StackHeader } from "@/components/ui";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { mapTarget } from "@/hooks/useMapCamera";
import { useWriteToMend } from "@/hooks/useQueuedWrites";
import { useWhereabouts } from "@/hooks/useWhereabouts";
import { newClientId } from "@/lib/clientId";
import { goBack } from "@/lib/goBack";
import { cameraOn, OVERVIEW, ZOOM, type Camera } from "@/lib/mapGeometry";
import { submitCourt } from "@/services/courtSubmission";
import { useLazyReverseLookupQuery } from "@/slices/placeEndpoints";

const BLANK = { name: "", address: "", courtCount: 2, indoor: false, surface: "concrete" } as const;

/** Where the Map tab was looking, else where the player is. */
function useStart(): Camera {
  const { lat, lng, zoom } = useLocalSearchParams<Record<"lat" | "lng" | "zoom", string>>();
  const whereabouts = useWhereabouts();
  const point = parsePoint(`${lat}, ${lng}`) ?? whereabouts;
  if (!point) return OVERVIEW;
  return cameraOn(point, Number(zoom) < ZOOM.region ? Math.max(0, Number(zoom)) : ZOOM.town + 2);
}

export function SubmitCourtScreen(): ReactNode {
  const start = useStart();
  const mending = useWriteToMend();
  const [clientId] = useState(newClientId);
  const [pinStart, setPinStart] = useState(mending ? null : start);
  const [lookUp] = useLazyReverseLookupQuery();
  const suggested = useRef("");
  const { control, handleSubmit, formState, setValue, getValues } = useForm<CourtFields>({
    resolver: zodResolver(courtFieldsSchema),
    defaultValues: {
      ...BLANK,
      lat: start.lat,
      lng: start.lng,
      ...(mending?.body as CourtFields | undefined),
    },
  });
  const [lat, lng] = useWatch({ control, name: ["lat", "lng"] });
  const allowLeave = useLeaveGuard(formState.isDirty);

  const dropPin = async (point: Point): Promise<void> => {
    setValue("lat", point.lat);
    setValue("lng", point.lng);
    setPinStart(null);
    const address = (await lookUp(point)).data?.address ?? "";
    // An address that the player has typed is never replaced.
    if (getValues("address") === suggested.current) setValue("address", address);
    suggested.current = address;
  };

  const save = async (fields: CourtFields): Promise<void> => {
    if (!(await submitCourt(fields, { clientId, replaces: mending?.id }))) return;
    mapTarget.set(cameraOn(fields, ZOOM.town + 2));
    allowLeave();
    goBack("/");
  };

  const subtitle = pinStart ? "Where are the courts?" : "What are they like?";
  const header = <StackHeader title="Submit court" subtitle={subtitle} fallback="/" />;
  if (pinStart) {
    return (
      <KeyboardAvoider style={{ flex: 1 }}>
        <Screen header={header}>
          <PinDrop start={pinStart} onDrop={(point) => void dropPin(point)} />
        </Screen>
      </KeyboardAvoider>
    );
  }
  return (
    <Screen
      scroll
      header={header}
      footer={
        <Button
          label="Submit court"
          busy={formState.isSubmitting}
          onPress={() => void handleSubmit(save)()}
        />
      }
    >
      <Card>
        <MapSnippet lat={lat} lng={lng} />
        <Button
          small
          variant="tonal"
          icon="location-outline"
          label="Move pin"
          onPress={() => setPinStart({ lat, lng, zoom: ZOOM.street })}
        />
      </Card>
      <CourtFormFields control={control} />
    </Screen>
  );
}
