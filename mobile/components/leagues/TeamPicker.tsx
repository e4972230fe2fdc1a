import type { TeamForm } from "@paddlerack/core/leagues/forms";
import { TEAM_SIZE, type LeagueFormat } from "@paddlerack/core/leagues/league";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, QueryState, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { useMembersQuery } from "@/slices/groupEndpoints";

interface Props {
  groupId: string;
  format: LeagueFormat;
  /** Their players aren't offered again. */
  teams: TeamForm[];
  onPick: (team: TeamForm) => void;
}

export function TeamPicker({ groupId, format, teams, onPick }: Props): ReactNode {
  const query = useMembersQuery(groupId);
  const [picked, setPicked] = useState<string[]>([]);
  const taken = new Set(teams.flatMap((team) => team.playerIds));

  function toggle(userId: string): void {
    const playerIds = picked.includes(userId) ? [] : [...picked, userId];
    const isComplete = playerIds.length === TEAM_SIZE[format];
    setPicked(isComplete ? [] : playerIds);
    if (isComplete) onPick({ playerIds });
  }

  return (
    <QueryState query={query}>
      {({ items }) => {
        const free = items.filter(({ userId }) => !taken.has(userId));
        const prompt =
          format === "doubles" ? "Tap two members to pair them." : "Tap a member to add them.";
        return (
          <>
            <Text variant="meta" tone="secondary">
              {free.length < TEAM_SIZE[format]
                ? "Invite more players to the group to add more."
                : prompt}
            </Text>
            <View style={styles.chips}>
              {free.map(({ userId, displayName }) => (
                <Chip
                  key={userId}
                  label={displayName}
                  selected={picked.includes(userId)}
                  onPress={() => toggle(userId)}
                />
              ))}
            </View>
          </>
        );
      }}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
