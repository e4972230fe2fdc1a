import type { League } from "@paddlerack/core/leagues/league";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";

const COLUMNS = [
  { key: "played", short: "P", full: "Played" },
  { key: "won", short: "W", full: "Won" },
  { key: "lost", short: "L", full: "Lost" },
  { key: "points", short: "Pts", full: "Points" },
] as const;

export function StandingsTable({ league }: { league: League }): ReactNode {
  const styles = useStyles();
  const heading = { role: "columnheader", variant: "caption", tone: "secondary" } as const;
  return (
    <Card title="Standings">
      <View role="table" aria-label="Standings">
        <View role="row" style={styles.row}>
          <Text {...heading} aria-label="Place" style={styles.number}>
            #
          </Text>
          <Text {...heading} style={styles.name}>
            {league.format === "doubles" ? "Team" : "Player"}
          </Text>
          {COLUMNS.map(({ key, short, full }) => (
            <Text key={key} {...heading} aria-label={full} style={styles.number}>
              {short}
            </Text>
          ))}
          <Text {...heading} aria-label="Point difference" style={[styles.number, styles.wide]}>
            +/−
          </Text>
        </View>
        {league.standings.map((row, index) => (
          <View
            key={row.teamId}
            role="row"
            style={[styles.row, index === 0 && row.played > 0 && styles.leader]}
          >
            <Text role="cell" variant="label" tone="secondary" style={styles.number}>
              {index + 1}
            </Text>
            <Text role="cell" variant="label" style={styles.name}>
              {row.name}
            </Text>
            {COLUMNS.map(({ key }) => (
              <Text
                key={key}
                role="cell"
                variant={key === "points" ? "strong" : "meta"}
                style={styles.number}
              >
                {row[key]}
              </Text>
            ))}
            <Text
              role="cell"
              variant="label"
              tone={row.pointDiff > 0 ? "success" : row.pointDiff < 0 ? "danger" : "secondary"}
              style={[styles.number, styles.wide]}
            >
              {row.pointDiff > 0 ? `+${row.pointDiff}` : row.pointDiff}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="meta" tone="secondary">
        Points: {league.winPts} for a win, {league.lossPts} for a loss. Ties go to point difference,
        then head-to-head, then name.
      </Text>
    </Card>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  leader: { backgroundColor: tones.accent.fill },
  name: { flex: 1 },
  number: { minWidth: 28, textAlign: "center" },
  wide: { minWidth: 42 },
}));
