import type { EventDetail } from "@paddlerack/core/events/event";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar, BlankState, Button, ListRow, QueryState, Skeleton, Text } from "@/components/ui";
import { useOnline } from "@/hooks/useOnline";
import { useRefetchOnChange } from "@/hooks/useRefetchOnChange";
import { formatDayAndTime } from "@/lib/dates";
import { counted } from "@/lib/events/wording";
import { toast } from "@/lib/toast";
import { useNudgeUnansweredMutation, useUnansweredMembersQuery } from "@/slices/eventEndpoints";

const MOST_SHOWN = 100;

export function UnansweredList({ game }: { game: EventDetail }): ReactNode {
  const online = useOnline();
  const query = useUnansweredMembersQuery(game.id, { refetchOnMountOrArgChange: true });
  const [nudge, { isLoading }] = useNudgeUnansweredMutation();
  useRefetchOnChange(game.version, query);

  const send = async (): Promise<void> => {
    const { data } = await nudge(game.id);
    if (data) toast.success(`Nudged ${counted(data.nudged, "player")}`);
  };

  return (
    <QueryState query={query} skeleton={<Skeleton height={52} />}>
      {({ items, total, nextNudgeAt }) =>
        total === 0 ? (
          <BlankState compact icon="checkmark-done" title="Everyone has answered" />
        ) : (
          <>
            <Button
              label={`Nudge ${counted(total, "player")}`}
              icon="megaphone-outline"
              busy={isLoading}
              disabled={!online || nextNudgeAt !== null || !game.may.nudge}
              onPress={send}
            />
            <Text variant="meta" tone="secondary" center>
              {nextNudgeAt
                ? `Nudged already. Next nudge: ${formatDayAndTime(nextNudgeAt)}.`
                : game.may.nudge
                  ? "They get one notification. You can nudge once a day."
                  : "You can nudge once sign-ups are open."}
            </Text>
            <View>
              {items.slice(0, MOST_SHOWN).map(({ userId, displayName, photoUrl }) => (
                <ListRow
                  key={userId}
                  title={displayName}
                  leading={<Avatar name={displayName} photoUrl={photoUrl} size={36} />}
                />
              ))}
            </View>
            {total > MOST_SHOWN && (
              <Text tone="secondary" center>{`And ${total - MOST_SHOWN} more`}</Text>
            )}
          </>
        )
      }
    </QueryState>
  );
}
