import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AccountSettings } from "@/components/profile/AccountSettings";
import { NotificationSettings } from "@/components/profile/NotificationSettings";
import { NotificationsOffBanner } from "@/components/profile/NotificationsOffBanner";
import { PhotoPicker } from "@/components/profile/PhotoPicker";
import { PrivacySettings } from "@/components/profile/PrivacySettings";
import { StatTiles } from "@/components/profile/StatTiles";
import { Button, Card, Pill, Screen, TabHeader, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { useProfile } from "@/hooks/useProfile";
import { refreshAccount, savePhoto } from "@/services/account";

export function ProfileScreen(): ReactNode {
  const { profile, pendingSync } = useProfile();
  if (!profile) return null;
  return (
    <Screen scroll header={<TabHeader title="Profile" />} onRefresh={refreshAccount}>
      <NotificationsOffBanner />
      <Card style={styles.identity}>
        <PhotoPicker name={profile.displayName} uri={profile.photoUrl} onChange={savePhoto} />
        <View style={styles.words}>
          <Text variant="title" numberOfLines={3} style={styles.name}>
            {profile.displayName}
          </Text>
          {pendingSync && <Pill tone="warning" icon="time-outline" label="Pending sync" />}
          <Button
            small
            variant="tonal"
            icon="create-outline"
            label="Edit profile"
            onPress={() => router.push("/profile/edit")}
          />
        </View>
      </Card>
      <StatTiles dupr={profile.dupr} skillLevel={profile.skillLevel} />
      <PrivacySettings profile={profile} />
      <NotificationSettings profile={profile} />
      <AccountSettings profile={profile} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", gap: space.gutter, borderRadius: radius.hero },
  words: { flex: 1, gap: space.xs, alignItems: "flex-start", justifyContent: "center" },
  name: { alignSelf: "stretch" },
});
