import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MyGroupList } from "@/components/groups/MyGroupList";
import { NearbyGroupList } from "@/components/groups/NearbyGroupList";
import { ADD_BUTTON_CLEARANCE, AddButton, Screen, Segmented, TabHeader } from "@/components/ui";
import { useMayCreateGroup } from "@/hooks/useGroupSlot";
import { invalidateTags } from "@/slices/api";
import { useAppDispatch } from "@/store/hooks";

const LISTS = [
  { value: "mine", label: "My groups", icon: "people" },
  { value: "nearby", label: "Discover", icon: "compass" },
] as const;

export function GroupsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const mayCreate = useMayCreateGroup();
  const [list, setList] = useState<"mine" | "nearby">("mine");

  async function create(): Promise<void> {
    if (await mayCreate()) router.push("/groups/new");
  }

  return (
    <View style={styles.page}>
      <Screen
        scroll
        contentStyle={styles.content}
        onRefresh={() => dispatch(invalidateTags(["MyGroups", "NearbyGroups"]))}
        header={
          <TabHeader title="Groups">
            <Segmented onGradient options={LISTS} value={list} onChange={setList} />
          </TabHeader>
        }
      >
        {list === "mine" ? <MyGroupList onCreate={create} /> : <NearbyGroupList />}
      </Screen>
      <AddButton label="Create group" onPress={create} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
