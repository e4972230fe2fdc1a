import { DELETED_PLAYER_NAME } from "@paddlerack/core/accounts/user";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StatTiles } from "@/components/profile/StatTiles";
import { Avatar, Notice, QueryState, Screen, Skeleton, StackHeader, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { useMe } from "@/hooks/useMe";
import { themedStyles } from "@/hooks/useTheme";
import { usePlayerQuery } from "@/slices/accountEndpoints";

export function PlayerScreen(): ReactNode {
  const styles = useStyles();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isMe = useMe()?.id === id;
  const query = usePlayerQuery(id, { refetchOnMountOrArgChange: true });
  const shown = query.currentData;

  return (
    <Screen
      scroll
      header={
        <StackHeader rounded title="Player" fallback="/groups">
          {shown && (
            <View style={styles.hero}>
              <Avatar
                name={shown.displayName}
                photoUrl={shown.photoUrl}
                size={100}
                style={styles.avatar}
              />
              <Text variant="title" tone="onGradient" center style={styles.name}>
                {shown.displayName}
              </Text>
            </View>
          )}
        </StackHeader>
      }
    >
      <QueryState query={query} skeleton={<Skeleton count={1} />}>
        {({ displayName, dupr, skillLevel }) => {
          if (displayName === DELETED_PLAYER_NAME) {
            return <Notice tone="neutral" message="This player deleted their account." />;
          }
          if (skillLevel === null) {
            const message = "This profile is visible only to players who share a group with them.";
            return <Notice tone="neutral" icon="lock-closed" message={message} />;
          }
          return (
            <>
              <StatTiles dupr={dupr} skillLevel={skillLevel} />
              {isMe && <Notice icon="eye" message="This is how your groups see you." />}
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  hero: { alignItems: "center", gap: space.sm },
  avatar: { borderWidth: 3, borderColor: colors.onGradient },
  name: { alignSelf: "stretch" },
}));
