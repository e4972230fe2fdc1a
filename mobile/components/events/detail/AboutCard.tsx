import type { EventDetail } from "@paddlerack/core/events/event";
import type { ReactNode } from "react";
import { View } from "react-native";
import { MapSnippet } from "@/components/map/MapSnippet";
import { router } from "expo-router";
import { Avatar, Card, ListRow } from "@/components/ui";
import { dayFromKey, formatDate } from "@/lib/dates";
import { counted, placeOf, RULE_NAMES } from "@/lib/events/wording";

export function AboutCard({ game }: { game: EventDetail }): ReactNode {
  const { court, courtId, organizer, cohosts, recurrence, groups } = game;
  const cohostNames = cohosts.map(({ displayName }) => displayName).join(", ");
  return (
    <Card title="Details">
      {court && <MapSnippet lat={court.lat} lng={court.lng} />}
      <View>
        <ListRow
          icon="location-outline"
          title={placeOf(game)}
          subtitle={court?.address}
          onPress={courtId ? () => router.push(`/courts/${courtId}`) : undefined}
        />
        <ListRow
          leading={<Avatar name={organizer.displayName} photoUrl={organizer.photoUrl} size={36} />}
          title={`Hosted by ${organizer.displayName}`}
          subtitle={cohostNames && `With ${cohostNames}`}
          onPress={() => router.push(`/players/${organizer.userId}`)}
        />
        {game.visibility === "link" ? (
          <ListRow
            icon="link-outline"
            title="Private link"
            subtitle="Anyone with the link can answer"
          />
        ) : (
          <ListRow
            icon="people-outline"
            title={groups.map(({ name }) => name).join(", ") || "Shared to groups"}
            subtitle="Open to members"
          />
        )}
        {recurrence && (
          <ListRow
            icon="repeat"
            title={RULE_NAMES[recurrence.rule]}
            subtitle={`Until ${formatDate(dayFromKey(recurrence.untilDate))}`}
          />
        )}
        {game.guestsPerPlayer > 0 && (
          <ListRow
            icon="person-add-outline"
            title="Guests welcome"
            subtitle={`Up to ${counted(game.guestsPerPlayer, "guest")} for each player`}
          />
        )}
      </View>
    </Card>
  );
}
