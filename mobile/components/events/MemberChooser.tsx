import { formatDupr } from "@paddlerack/core/accounts/dupr";
import type { Player } from "@paddlerack/core/accounts/user";
import { foldText } from "@paddlerack/core/fields";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Avatar, ChipGroup, Field, ListRow, QueryState, Skeleton, Text } from "@/components/ui";
import { useMembersQuery, useMyGroupsQuery } from "@/slices/groupEndpoints";

interface Props {
  /** The game's groups. With none, any of the viewer's groups will do. */
  groupIds: string[];
  /** Who is left out. */
  takenIds: (string | null | undefined)[];
  renderAction: (player: Player) => ReactNode;
}

const MOST_SHOWN = 30;

/** The members who could be brought into a game, by group and by name. */
export function MemberChooser({ groupIds, takenIds, renderAction }: Props): ReactNode {
  const mine = useMyGroupsQuery(undefined).data?.items ?? [];
  const groups = mine.filter(({ id }) => groupIds.length === 0 || groupIds.includes(id));
  const [chosenId, setChosenId] = useState<string>();
  const [search, setSearch] = useState("");
  const groupId = chosenId ?? groups[0]?.id;
  const query = useMembersQuery(groupId ?? skipToken);

  if (!groupId)
    return (
      <Text tone="secondary">
        Members of your groups show here. Share the link with anyone else.
      </Text>
    );
  return (
    <>
      {groups.length > 1 && (
        <ChipGroup
          label="Group"
          hideLabel
          options={groups.map(({ id, name }) => ({ value: id, label: name }))}
          value={groupId}
          onChange={setChosenId}
        />
      )}
      <Field
        label="Search members"
        hideLabel
        icon="search"
        placeholder="Search members"
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
      <QueryState query={query} skeleton={<Skeleton height={52} />}>
        {({ items }) => {
          const found = items.filter(
            ({ userId, displayName }) =>
              !takenIds.includes(userId) && foldText(displayName).includes(foldText(search.trim())),
          );
          return (
            <View>
              {found.slice(0, MOST_SHOWN).map((member) => (
                <ListRow
                  key={member.userId}
                  title={member.displayName}
                  subtitle={`DUPR ${formatDupr(member.dupr)}`}
                  leading={
                    <Avatar name={member.displayName} photoUrl={member.photoUrl} size={36} />
                  }
                  trailing={renderAction(member)}
                />
              ))}
              {found.length === 0 && (
                <Text tone="secondary" center>
                  {search
                    ? "No member by that name is left to add."
                    : "There is nobody left to add."}
                </Text>
              )}
              {found.length > MOST_SHOWN && (
                <Text
                  variant="meta"
                  tone="secondary"
                  center
                >{`Search to find the other ${found.length - MOST_SHOWN}.`}</Text>
              )}
            </View>
          );
        }}
      </QueryState>
    </>
  );
}
