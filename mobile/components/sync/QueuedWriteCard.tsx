import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Card, Notice, Pill, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { useOnline } from "@/hooks/useOnline";
import { formatDayAndTime } from "@/lib/dates";
import { confirm } from "@/lib/prompts";
import { replayWrites } from "@/services/writeQueue";
import { writeRemoved, writeRetried, type QueuedWrite } from "@/slices/queuedWrites";
import { useAppDispatch } from "@/store/hooks";

export function QueuedWriteCard({ write }: { write: QueuedWrite }): ReactNode {
  const { id, label, failure, mendRoute, queuedAt } = write;
  const dispatch = useAppDispatch();
  const online = useOnline();

  const discard = async (): Promise<void> => {
    const sure = await confirm({
      title: "Discard this change?",
      message: label,
      confirmLabel: "Discard",
      cancelLabel: "Keep it",
      destructive: true,
    });
    if (sure) dispatch(writeRemoved(id));
  };
  const retry = (): void => {
    dispatch(writeRetried(id));
    void replayWrites();
  };

  return (
    <Card title={label}>
      <View style={styles.row}>
        {failure ? (
          <Pill tone="danger" icon="alert-circle" label="Not saved" />
        ) : (
          <Pill tone="warning" icon="time" label="Pending sync" />
        )}
        <Text variant="meta" tone="secondary">
          {formatDayAndTime(queuedAt)}
        </Text>
      </View>
      {failure && <Notice tone="danger" message={failure.message} />}
      <View style={styles.row}>
        {failure && mendRoute && (
          <Button
            small
            label="Edit"
            onPress={() =>
              router.push(`${mendRoute}${mendRoute.includes("?") ? "&" : "?"}mend=${id}`)
            }
          />
        )}
        {failure && <Button small variant="tonal" label="Try again" onPress={retry} />}
        {/* While it may be on its way, discarding couldn't promise to stop it. */}
        <Button
          small
          variant="danger"
          label="Discard"
          disabled={online && !failure}
          onPress={discard}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
});
