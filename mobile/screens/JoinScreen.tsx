import { APP_NAME } from "@paddlerack/core/brand";
import { formatInviteCode, readInviteCode } from "@paddlerack/core/groups/inviteCode";
import { groupRefusals } from "@paddlerack/core/groups/refusals";
import { memberCountLabel } from "@paddlerack/core/groups/wording";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CodeEntry } from "@/components/groups/CodeEntry";
import { GroupCoverCard } from "@/components/groups/GroupCoverCard";
import {
  BlankState,
  Button,
  HeaderFrame,
  ListRow,
  Notice,
  Pill,
  QueryState,
  Screen,
  Skeleton,
  StackHeader,
  Text,
} from "@/components/ui";
import { useAcceptInvite } from "@/hooks/useAcceptInvite";
import { useMe } from "@/hooks/useMe";
import { failureOf } from "@/lib/failure";
import { useInvitePreviewQuery } from "@/slices/groupEndpoints";

export function JoinScreen(): ReactNode {
  const code = readInviteCode(useLocalSearchParams<{ code: string }>().code);
  return code ? <Invitation key={code} code={code} /> : <InvalidCode />;
}

function Invitation({ code }: { code: string }): ReactNode {
  const me = useMe();
  const query = useInvitePreviewQuery({ code, viewerId: me?.id });
  const { accept, joining } = useAcceptInvite(code);
  const preview = query.currentData;

  if (preview?.groupId && !joining) return <Redirect href={`/groups/${preview.groupId}`} />;
  if (query.error && failureOf(query.error).code === "invalid_code") return <InvalidCode />;

  const isRemoved = preview?.standing === "removed";
  return (
    <Screen
      scroll
      header={<JoinHeader title="You're invited" />}
      footer={
        preview &&
        !isRemoved && (
          <>
            <Button label="Join group" busy={joining} onPress={accept} />
            <Text variant="meta" tone="secondary" center>
              {me ? `Joining as ${me.displayName}` : "It's free. Next you'll sign up, or sign in."}
            </Text>
          </>
        )
      }
    >
      <QueryState query={query} skeleton={<Skeleton count={1} height={300} />}>
        {(group) => (
          <>
            <GroupCoverCard
              large
              group={group}
              facts={
                <>
                  <Pill icon="ticket-outline" label={formatInviteCode(code)} />
                  <Pill tone="accent" icon="people" label={memberCountLabel(group.memberCount)} />
                </>
              }
            >
              {group.description ? <Text tone="secondary">{group.description}</Text> : null}
            </GroupCoverCard>
            {isRemoved ? (
              <Notice tone="danger" message={groupRefusals.removed_from_group[1]} />
            ) : (
              <View>
                <ListRow
                  icon="calendar-outline"
                  title="See who's playing"
                  subtitle="Take a spot in one tap, or a place on the waitlist."
                />
                <ListRow
                  icon="chatbubbles-outline"
                  title="Talk with the group"
                  subtitle="Your email address stays private."
                />
              </View>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function InvalidCode(): ReactNode {
  return (
    <Screen scroll header={<JoinHeader title="Join a group" />}>
      <CodeEntry replace />
      <BlankState
        icon="ticket-outline"
        title="Invalid code"
        message="This invite is mistyped, or no longer works. Ask the organizer for the current link."
      />
    </Screen>
  );
}

/** A visitor has no screen to go back to, and may never have heard of the app. */
function JoinHeader({ title }: { title: string }): ReactNode {
  if (useMe()) return <StackHeader rounded title={title} fallback="/groups" />;
  return (
    <HeaderFrame rounded>
      <View>
        <Text variant="label" tone="onGradient">
          {APP_NAME}
        </Text>
        <Text variant="display" tone="onGradient" role="heading" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
      </View>
    </HeaderFrame>
  );
}
