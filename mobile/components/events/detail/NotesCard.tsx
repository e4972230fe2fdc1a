import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button, Card, Text } from "@/components/ui";
import { space } from "@/constants/theme";

const FOLDED_LINES = 4;
const FOLDED_LENGTH = 200;

/** A gate code belongs above the roster; long notes fold so that they don't bury it. */
export function NotesCard({ notes }: { notes: string }): ReactNode {
  const [unfolded, setUnfolded] = useState(false);
  const folded =
    !unfolded && (notes.length > FOLDED_LENGTH || notes.split("\n").length > FOLDED_LINES);
  return (
    <Card style={styles.card}>
      <Text variant="label" tone="secondary" role="heading">
        From the host
      </Text>
      <Text selectable numberOfLines={folded ? FOLDED_LINES : undefined}>
        {notes}
      </Text>
      {folded && (
        <Button small variant="plain" label="Read all" onPress={() => setUnfolded(true)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
});
