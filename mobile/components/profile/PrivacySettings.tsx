import type { User } from "@paddlerack/core/accounts/user";
import type { ReactNode } from "react";
import { ChipGroup, ToggleRow } from "@/components/ui";
import { saveProfile } from "@/services/account";
import { SettingsCard } from "./SettingsCard";

const AUDIENCES = [
  { value: "groups", label: "Group members" },
  { value: "everyone", label: "Everyone" },
] as const;

const EXPLANATIONS = {
  groups: "Players outside your groups see only your name.",
  everyone: "Any player who comes across you can see your profile.",
};

export function PrivacySettings({ profile }: { profile: User }): ReactNode {
  return (
    <SettingsCard title="Privacy">
      <ToggleRow
        icon="eye-outline"
        title="Show my DUPR"
        subtitle="Hidden or not, it counts for games that ask for one"
        value={profile.showDupr}
        onChange={(showDupr) => void saveProfile({ showDupr })}
      />
      <ChipGroup
        label="Profile visible to"
        hint={EXPLANATIONS[profile.profileVisibility]}
        options={AUDIENCES}
        value={profile.profileVisibility}
        onChange={(profileVisibility) => void saveProfile({ profileVisibility })}
      />
    </SettingsCard>
  );
}
