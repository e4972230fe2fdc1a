import { EVENT_LIMITS } from "@paddlerack/core/events/forms";
import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { Card, FormField, Stepper, ToggleRow } from "@/components/ui";
import type { GameForm } from "@/hooks/useGameForm";
import { AudienceFields } from "./AudienceFields";
import { OptionalFields } from "./OptionalFields";
import { PlaceFields } from "./PlaceFields";
import { RecurrenceFields } from "./RecurrenceFields";
import { TimeFields } from "./TimeFields";
import type { EventDetail } from "@paddlerack/core/events/event";

export interface GameFieldsProps {
  form: GameForm;
  /** The game being edited. */
  saved?: EventDetail;
}

/** The essentials come first, each with a default but the place, so that a game is a few taps. */
export function GameFields({ form, saved }: GameFieldsProps): ReactNode {
  const { control } = form;
  return (
    <>
      <Card>
        <FormField
          control={control}
          name="title"
          label="Title"
          selectTextOnFocus={!saved}
          returnKeyType="done"
        />
        <TimeFields form={form} />
        <PlaceFields form={form} saved={saved} />
      </Card>
      <Card title="Players">
        <Controller
          control={control}
          name="playerLimit"
          render={({ field: { value, onChange }, fieldState }) => (
            <Stepper
              label="Player limit"
              hint={
                saved
                  ? `${saved.going} going now. New spots go to the waitlist in order.`
                  : "Once it is full, players join a waitlist."
              }
              error={fieldState.error?.message}
              min={EVENT_LIMITS.minPlayers}
              max={EVENT_LIMITS.maxPlayers}
              {...{ value, onChange }}
            />
          )}
        />
        <AudienceFields form={form} saved={saved} />
        {!saved && (
          <Controller
            control={control}
            name="playing"
            render={({ field: { value, onChange } }) => (
              <ToggleRow
                title="I'm playing"
                subtitle="Take one of the spots"
                {...{ value, onChange }}
              />
            )}
          />
        )}
      </Card>
      <RecurrenceFields form={form} saved={saved} />
      <OptionalFields form={form} saved={saved} />
    </>
  );
}
