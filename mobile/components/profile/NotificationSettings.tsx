import { REMINDER_LEADS } from "@paddlerack/core/accounts/profile";
import type { User } from "@paddlerack/core/accounts/user";
import type { ReactNode } from "react";
import { ChipGroup, ToggleRow } from "@/components/ui";
import { saveProfile } from "@/services/account";
import { SettingsCard } from "./SettingsCard";

const TOGGLES = [
  {
    key: "reminders",
    icon: "alarm-outline",
    title: "Reminders",
    subtitle: "Before games you're going to",
  },
  { key: "chat", icon: "chatbubble-outline", title: "Chat", subtitle: "Messages in your groups" },
  {
    key: "rsvp",
    icon: "checkmark-done-outline",
    title: "RSVPs",
    subtitle: "Waitlist moves, changes and cancellations",
  },
] as const;

const LEAD_LABELS = { 15: "15 min", 60: "1 hour", 1440: "1 day" };
const LEADS = REMINDER_LEADS.map((value) => ({ value, label: LEAD_LABELS[value] }));

export function NotificationSettings({ profile }: { profile: User }): ReactNode {
  return (
    <SettingsCard title="Notifications">
      {TOGGLES.map(({ key, ...row }) => (
        <ToggleRow
          key={key}
          {...row}
          value={profile.notif[key]}
          onChange={(on) => void saveProfile({ notif: { [key]: on } })}
        />
      ))}
      <ChipGroup
        label="Remind me before a game"
        options={LEADS}
        value={profile.reminderLeadMin as (typeof REMINDER_LEADS)[number]}
        onChange={(reminderLeadMin) => void saveProfile({ reminderLeadMin })}
      />
    </SettingsCard>
  );
}
