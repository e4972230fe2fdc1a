import { zodResolver } from "@hookform/resolvers/zod";
import {
  newGroupSchema,
  type Group,
  type GroupChanges,
  type NewGroup,
} from "@paddlerack/core/groups/group";
import type { ReactNode } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { PhotoPicker } from "@/components/profile/PhotoPicker";
import {
  Button,
  Card,
  ChipGroup,
  FormField,
  Screen,
  StackHeader,
  type Option,
} from "@/components/ui";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { AreaField } from "./AreaField";

const VISIBILITIES: Option<Group["visibility"]>[] = [
  { value: "private", label: "Private", icon: "lock-closed" },
  { value: "public", label: "Public", icon: "earth" },
];
const VISIBILITY_HINTS = {
  private: "Hidden from everyone. Players join only with your invite code.",
  public: "Listed in Discover. Players ask to join, or use your invite code.",
};

interface Props {
  /** The group being edited. */
  group?: Group;
  /** A refused save, to be corrected. */
  unsaved?: GroupChanges;
  /** Resolves to how to leave the form, or to nothing if the save was refused. */
  onSave: (values: NewGroup) => Promise<(() => void) | undefined>;
}

export function GroupForm({ group, unsaved, onSave }: Props): ReactNode {
  const { name = "", description = "", visibility = "private", lat, lng, areaName } = group ?? {};
  const { control, formState, handleSubmit, setValue } = useForm<NewGroup>({
    resolver: zodResolver(newGroupSchema),
    defaultValues: { name, description, visibility, lat, lng, areaName, ...unsaved },
  });
  const values = useWatch({ control });
  const allowLeave = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async (valid) => {
    const leave = await onSave(valid);
    if (!leave) return;
    allowLeave();
    leave();
  });

  return (
    <Screen
      scroll
      header={<StackHeader title={group ? "Edit group" : "New group"} fallback="/groups" />}
      footer={
        <Button
          label={group ? "Save changes" : "Create group"}
          busy={formState.isSubmitting}
          onPress={save}
        />
      }
    >
      <Controller
        control={control}
        name="photo"
        render={({ field: { value, onChange } }) => (
          <PhotoPicker
            shape="cover"
            name={values.name ?? ""}
            uri={
              value === undefined
                ? (group?.photoUrl ?? null)
                : value && `data:image/jpeg;base64,${value.base64}`
            }
            onChange={(photo) => onChange(photo && { base64: photo.base64 })}
          />
        )}
      />
      <Card>
        <FormField
          control={control}
          name="name"
          label="Name"
          placeholder="Tuesday Night Dinkers"
          autoCapitalize="words"
        />
        <FormField
          control={control}
          name="description"
          label="Description"
          placeholder="When and where you play, and at what level"
          multiline
        />
      </Card>
      <Card>
        <Controller
          control={control}
          name="visibility"
          render={({ field: { value = "private", onChange } }) => (
            <ChipGroup
              label="Who can find it"
              hint={VISIBILITY_HINTS[value]}
              options={VISIBILITIES}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <AreaField
          label="Home area"
          hint="Kept only to the nearest kilometer."
          error={formState.errors.lat && "Choose where the group plays"}
          text={
            values.lat === undefined
              ? undefined
              : values.areaName || `${values.lat.toFixed(2)}, ${values.lng?.toFixed(2)}`
          }
          onChange={(area) => {
            for (const key of ["lng", "areaName", "lat"] as const) {
              setValue(key, area[key], { shouldDirty: true, shouldValidate: true });
            }
          }}
        />
      </Card>
    </Screen>
  );
}
