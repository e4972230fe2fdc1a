import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button, Card, Skeleton, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import type { MapCourts } from "@/hooks/useMapCourts";
import type { CourtFilter } from "@/lib/mapCourts";

interface Props extends Pick<MapCourts, "status" | "retry"> {
  filter: CourtFilter;
  onClearFilter: () => void;
  onSubmit: () => void;
}

function explain({
  status,
  retry,
  filter,
  onClearFilter,
  onSubmit,
}: Props): [string, string, string, () => void] {
  if (status === "failed") {
    return ["Couldn't load this area", "Courts you have seen before still show.", "Retry", retry];
  }
  if (filter.favoritesOnly) {
    return [
      "No favourites here",
      "Tap the heart on a court to save it.",
      "Show all courts",
      onClearFilter,
    ];
  }
  if (filter.indoor !== undefined) {
    const title = `No ${filter.indoor ? "indoor" : "outdoor"} courts here`;
    return [title, "Look further out, or drop the filter.", "Show all courts", onClearFilter];
  }
  return [
    "No courts here yet",
    "Search another town, or add the one you play at.",
    "Submit court",
    onSubmit,
  ];
}

export function NoCourts(props: Props): ReactNode {
  if (props.status === "loading") return <Skeleton count={1} style={styles.frame} />;
  const [title, message, label, onPress] = explain(props);
  return (
    <Card title={title} style={[styles.frame, styles.card]}>
      <Text variant="meta" tone="secondary">
        {message}
      </Text>
      <Button small variant="tonal" label={label} onPress={onPress} style={styles.action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: space.gutter, marginVertical: space.sm },
  card: { gap: space.xs, paddingBottom: space.md, borderRadius: radius.hero },
  action: { alignSelf: "flex-start" },
});
