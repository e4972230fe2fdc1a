import type { League } from "@paddlerack/core/leagues/league";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Button, Card, ListRow, Text } from "@/components/ui";
import { formatDay } from "@/lib/dates";

const PAGE = 20;

export function MatchList({ league: { id, teams, matches, can } }: { league: League }): ReactNode {
  const [shown, setShown] = useState(PAGE);
  const names = new Map(teams.map((team) => [team.id, team.name]));
  return (
    <Card title="Matches">
      {matches.length === 0 && (
        <Text tone="secondary">No matches yet. The league&apos;s admin enters each result.</Text>
      )}
      {matches.slice(0, shown).map((match) => {
        const aWon = match.winnerTeamId === match.teamAId;
        const loser = names.get(aWon ? match.teamBId : match.teamAId);
        const scores = match.games.map(({ a, b }) => (aWon ? `${a}–${b}` : `${b}–${a}`));
        return (
          <ListRow
            key={match.id}
            title={`${names.get(match.winnerTeamId)} beat ${loser}`}
            subtitle={`${scores.join(", ")} · ${formatDay(match.playedAt)}`}
            onPress={
              can.changeResults
                ? () => router.push(`/leagues/${id}/match?matchId=${match.id}`)
                : undefined
            }
          />
        );
      })}
      {matches.length > shown && (
        <Button
          variant="plain"
          label="Show earlier matches"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Card>
  );
}
