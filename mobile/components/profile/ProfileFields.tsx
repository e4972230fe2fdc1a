import { zodResolver } from "@hookform/resolvers/zod";
import { profileFormSchema, type ProfileForm } from "@paddlerack/core/accounts/profile";
import { skillLevelSchema } from "@paddlerack/core/accounts/user";
import type { ReactNode } from "react";
import { Controller, useForm, type UseFormReturn } from "react-hook-form";
import { StyleSheet } from "react-native";
import type * as z from "zod";
import { Card, ChipGroup, FormField } from "@/components/ui";
import { SKILL_LABELS } from "@/constants/skillLevels";
import { radius, space } from "@/constants/theme";

type Form = UseFormReturn<z.input<typeof profileFormSchema>, unknown, ProfileForm>;

const SKILLS = skillLevelSchema.options.map((value) => ({ value, label: SKILL_LABELS[value] }));

export function useProfileForm({ displayName, dupr, skillLevel }: ProfileForm): Form {
  return useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName, dupr: dupr?.toFixed(3) ?? "", skillLevel },
  });
}

interface Props {
  form: Form;
  focus?: string;
  onSubmit: () => void;
}

export function ProfileFields({ form: { control }, focus, onSubmit }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <FormField
        control={control}
        name="displayName"
        label="Display name"
        hint="What other players see on rosters and in chat"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="dupr"
        label="DUPR (optional)"
        hint="From 2.000 to 8.000. Some games ask for one."
        inputMode="decimal"
        autoFocus={focus === "dupr"}
        onSubmitEditing={onSubmit}
      />
      <Controller
        control={control}
        name="skillLevel"
        render={({ field: { value, onChange } }) => (
          <ChipGroup label="Skill level" options={SKILLS} value={value} onChange={onChange} />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.gutter, borderRadius: radius.hero } });
