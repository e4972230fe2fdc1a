import { formatDupr } from "@paddlerack/core/accounts/dupr";
import type { Player } from "@paddlerack/core/accounts/user";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card, Text } from "@/components/ui";
import { SKILL_LABELS } from "@/constants/skillLevels";
import { radius, space } from "@/constants/theme";

export function StatTiles({ dupr, skillLevel }: Pick<Player, "dupr" | "skillLevel">): ReactNode {
  const stats = {
    DUPR: formatDupr(dupr),
    "Skill level": skillLevel ? SKILL_LABELS[skillLevel] : "—",
  };
  return (
    <View style={styles.row}>
      {Object.entries(stats).map(([label, value]) => (
        <Card key={label} accessible style={styles.tile}>
          <Text variant="heading" tone="accent" center maxFontSizeMultiplier={1.2}>
            {value}
          </Text>
          <Text variant="caption" tone="secondary" center>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md },
  tile: { flex: 1, gap: 2, paddingHorizontal: space.xs, borderRadius: radius.hero },
});
