import { COURT_LIMITS, surfaceSchema, type CourtFields } from "@paddlerack/core/courts/court";
import type { ReactNode } from "react";
import { Controller, type Control } from "react-hook-form";
import { Card, ChipGroup, FormField, Stepper, ToggleRow } from "@/components/ui";
import { SURFACE_NAMES } from "@/lib/courtText";

const SURFACES = surfaceSchema.options.map((value) => ({ value, label: SURFACE_NAMES[value] }));

export function CourtFormFields({ control }: { control: Control<CourtFields> }): ReactNode {
  return (
    <Card>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="The park, club or centre"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="address"
        label="Address"
        hint="Add the street if you know it."
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="courtCount"
        render={({ field: { value, onChange } }) => (
          <Stepper
            label="Number of courts"
            min={1}
            max={COURT_LIMITS.courtCount}
            {...{ value, onChange }}
          />
        )}
      />
      <Controller
        control={control}
        name="surface"
        render={({ field: { value, onChange } }) => (
          <ChipGroup label="Surface" options={SURFACES} {...{ value, onChange }} />
        )}
      />
      <Controller
        control={control}
        name="indoor"
        render={({ field: { value, onChange } }) => (
          <ToggleRow title="Indoor" icon="home-outline" {...{ value, onChange }} />
        )}
      />
    </Card>
  );
}
