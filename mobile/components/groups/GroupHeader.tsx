import type { Group } from "@paddlerack/core/groups/group";
import { memberCountLabel } from "@paddlerack/core/groups/wording";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChatActions } from "@/components/chat/ChatActions";
import { Avatar, Button, IconButton, Pill, StackHeader, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { useGroupMenu } from "@/hooks/useGroupMenu";
import { useQueuedWrites } from "@/hooks/useQueuedWrites";

interface Props {
  group: Group;
  /** The chat needs the height, so there the hero folds into the title row. */
  collapsed: boolean;
  onInvite: () => void;
  children: ReactNode;
}

export function GroupHeader({ group, collapsed, onInvite, children }: Props): ReactNode {
  const { name, photoUrl } = group;
  const openMenu = useGroupMenu(group, onInvite);
  const edits = useQueuedWrites((write) => write.url === `/groups/${group.id}` && !write.failure);
  const members = memberCountLabel(group.memberCount);
  const isPrivate = group.visibility === "private";

  return (
    <StackHeader
      fallback="/groups"
      title={collapsed ? name : ""}
      subtitle={collapsed ? members : undefined}
      actions={
        <>
          {collapsed && <ChatActions group={group} />}
          {!collapsed && group.can.administer && (
            <Button variant="glass" icon="person-add" label="Invite" onPress={onInvite} />
          )}
          <IconButton
            variant="glass"
            icon="ellipsis-horizontal"
            label="Group options"
            onPress={openMenu}
          />
        </>
      }
    >
      {!collapsed && (
        <View style={styles.hero}>
          <Avatar name={name} photoUrl={photoUrl} size={64} style={styles.avatar} />
          <View style={styles.words}>
            <Text
              variant="title"
              tone="onGradient"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </Text>
            <View style={styles.pills}>
              <Pill tone="glass" icon="people" label={members} />
              <Pill
                tone="glass"
                icon={isPrivate ? "lock-closed" : "earth"}
                label={isPrivate ? "Private" : "Public"}
              />
              {edits.length > 0 && <Pill tone="warning" label="Pending sync" />}
            </View>
          </View>
        </View>
      )}
      {children}
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: "row", alignItems: "center", gap: space.md },
  avatar: { borderWidth: 2, borderColor: "white" },
  words: { flex: 1, gap: 6 },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
