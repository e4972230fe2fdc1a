import { useState, type ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button, Chip, Labelled, Sheet } from "@/components/ui";
import { space } from "@/constants/theme";
import { useMe } from "@/hooks/useMe";
import type { Cohost } from "@/lib/events/formValues";
import { MemberChooser } from "../MemberChooser";
import type { GameFieldsProps } from "./GameFields";

export function CohostField({ form: { control }, saved }: GameFieldsProps): ReactNode {
  const myId = useMe()?.id;
  const [choosing, setChoosing] = useState(false);
  const { field, fieldState } = useController({ control, name: "cohosts" });
  const [visibility, groupIds] = useWatch({ control, name: ["visibility", "groupIds"] });
  const cohosts = field.value;

  const add = ({ userId, displayName }: Cohost): void => {
    field.onChange([...cohosts, { userId, displayName }]);
    setChoosing(false);
  };

  return (
    <Labelled
      label="Co-hosts"
      hint="They can edit the game and manage its roster."
      error={fieldState.error?.message}
    >
      <View style={styles.chips}>
        {cohosts.map(({ userId, displayName }) => (
          <Chip
            key={userId}
            icon="close"
            label={displayName}
            aria-label={`Remove co-host ${displayName}`}
            onPress={() => field.onChange(cohosts.filter((host) => host.userId !== userId))}
          />
        ))}
        <Chip icon="add" label="Add a co-host" onPress={() => setChoosing(true)} />
      </View>
      <Sheet tall open={choosing} onClose={() => setChoosing(false)} title="Add a co-host">
        <MemberChooser
          groupIds={visibility === "groups" ? groupIds : []}
          takenIds={[saved?.organizerId ?? myId, ...cohosts.map(({ userId }) => userId)]}
          renderAction={(player) => (
            <Button
              small
              variant="tonal"
              label="Add"
              aria-label={`Add ${player.displayName}`}
              onPress={() => add(player)}
            />
          )}
        />
      </Sheet>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
