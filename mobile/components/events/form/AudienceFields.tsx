import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Chip, ChipGroup, Labelled } from "@/components/ui";
import { space } from "@/constants/theme";
import { useMyGroupsQuery } from "@/slices/groupEndpoints";
import type { GameFieldsProps } from "./GameFields";

const VISIBILITIES = [
  { value: "groups", label: "Shared to groups", icon: "people" },
  { value: "link", label: "Private link", icon: "link" },
] as const;

export function AudienceFields({ form: { control }, saved }: GameFieldsProps): ReactNode {
  const groups = useMyGroupsQuery(undefined).data?.items ?? [];
  const visibility = useController({ control, name: "visibility" }).field;
  const { field, fieldState } = useController({ control, name: "groupIds" });
  const chosen = field.value;
  const toggle = (id: string): void =>
    field.onChange(chosen.includes(id) ? chosen.filter((each) => each !== id) : [...chosen, id]);

  const narrowed =
    saved && (saved.visibility === "link" || saved.groupIds.some((id) => !chosen.includes(id)));
  const hint = narrowed
    ? "Players who aren't in one of these groups will lose their spots."
    : "Members see it in their calendar and in the chat.";

  return (
    <>
      <ChipGroup
        label="Who can join"
        hint={visibility.value === "link" ? "Anyone you send the link to can answer." : undefined}
        options={VISIBILITIES}
        value={visibility.value}
        onChange={visibility.onChange}
      />
      {visibility.value === "groups" && (
        <Labelled
          label="Groups"
          hint={groups.length > 0 ? hint : "You're not in a group yet. Use a private link for now."}
          error={fieldState.error?.message}
        >
          <View style={styles.chips}>
            {groups.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                icon={chosen.includes(id) ? "checkmark" : "add"}
                selected={chosen.includes(id)}
                onPress={() => toggle(id)}
              />
            ))}
          </View>
        </Labelled>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
