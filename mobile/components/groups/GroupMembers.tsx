import { formatDupr } from "@paddlerack/core/accounts/dupr";
import { foldText } from "@paddlerack/core/fields";
import type { Group } from "@paddlerack/core/groups/group";
import type { MemberList } from "@paddlerack/core/groups/member";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Field, IconButton, Notice, Pill, QueryState, Text } from "@/components/ui";
import { SKILL_LABELS } from "@/constants/skillLevels";
import { space } from "@/constants/theme";
import { useMemberActions } from "@/hooks/useMemberActions";
import { themedStyles } from "@/hooks/useTheme";
import { useMembersQuery } from "@/slices/groupEndpoints";
import { PlayerRow } from "./PlayerRow";
import { RemovedPlayers } from "./RemovedPlayers";
import { RequestsSheet } from "./RequestsSheet";
import { RolePill } from "./RolePill";

const SEARCHABLE_FROM = 10;

export function GroupMembers({ group }: { group: Group }): ReactNode {
  const query = useMembersQuery(group.id);
  return <QueryState query={query}>{(list) => <Roll group={group} list={list} />}</QueryState>;
}

function Roll({ group, list }: { group: Group; list: MemberList }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const openActions = useMemberActions(group);
  const [search, setSearch] = useState("");
  const [reviewing, setReviewing] = useState(false);
  const { items, requests, removed } = list;
  const wanted = foldText(search.trim());

  return (
    <View style={styles.page}>
      <FlashList
        data={items.filter((member) => foldText(member.displayName).includes(wanted))}
        keyExtractor={(member) => member.userId}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: space.gutter, paddingBottom: space.gutter + bottom }}
        ListHeaderComponent={
          <View style={styles.top}>
            {requests.length > 0 && (
              <Notice
                tone="warning"
                icon="hand-left"
                message={
                  requests.length === 1
                    ? "1 player asked to join"
                    : `${requests.length} players asked to join`
                }
                action={{ label: "Review", onPress: () => setReviewing(true) }}
              />
            )}
            {group.areaName ? (
              <Pill icon="location" label={group.areaName} style={styles.area} />
            ) : null}
            {group.description ? <Text tone="secondary">{group.description}</Text> : null}
            {(items.length >= SEARCHABLE_FROM || search !== "") && (
              <Field
                label="Search members"
                hideLabel
                placeholder="Search members"
                icon="search"
                autoCorrect={false}
                value={search}
                onChangeText={setSearch}
              />
            )}
          </View>
        }
        ListEmptyComponent={<Text tone="secondary">Nobody by that name.</Text>}
        ListFooterComponent={<RemovedPlayers groupId={group.id} removed={removed} />}
        renderItem={({ item: member }) => (
          <PlayerRow
            player={member}
            subtitle={[
              member.skillLevel && SKILL_LABELS[member.skillLevel],
              `DUPR ${formatDupr(member.dupr)}`,
            ]
              .filter(Boolean)
              .join(" · ")}
            onPress={() => router.push(`/players/${member.userId}`)}
            trailing={
              <>
                <RolePill role={member.role} isOwner={member.isOwner} />
                {(member.can.remove || member.can.changeRole) && (
                  <IconButton
                    icon="ellipsis-horizontal"
                    label={`Manage ${member.displayName}`}
                    onPress={() => openActions(member)}
                  />
                )}
              </>
            }
          />
        )}
      />
      <RequestsSheet
        groupId={group.id}
        requests={requests}
        open={reviewing}
        onClose={() => setReviewing(false)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.card },
  area: { alignSelf: "flex-start" },
  top: { gap: space.md, paddingBottom: space.sm },
}));
