import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Avatar, Gradient, Icon, Tappable, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { choose, type Choice } from "@/lib/prompts";
import { serverUrl } from "@/lib/serverUrl";
import { pickPhoto, type PhotoSource, type PickedPhoto } from "@/services/photos";

export type { PickedPhoto };

interface Props {
  shape?: "avatar" | "cover";
  /** Gives an avatar its initials. */
  name?: string;
  /** A server path, or the `uri` of a photo picked here. */
  uri?: string | null;
  /** Null when the photo is removed. A spinner shows until a returned promise settles. */
  onChange: (photo: PickedPhoto | null) => unknown;
}

const SOURCES: Choice<PhotoSource>[] = [
  { value: "library", label: "Choose a photo", icon: "images-outline" },
  { value: "camera", label: "Take a photo", icon: "camera-outline" },
];
const REMOVE = {
  value: "remove",
  label: "Remove photo",
  icon: "trash-outline",
  destructive: true,
} as const;

export function PhotoPicker({ shape = "avatar", name = "", uri, onChange }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [busy, setBusy] = useState(false);
  const label = uri ? "Change photo" : "Add a photo";

  async function change(): Promise<void> {
    const choices = uri ? [...SOURCES, REMOVE] : SOURCES;
    const choice = await choose<PhotoSource | "remove">({ title: label, choices });
    if (!choice) return;
    setBusy(true);
    const square = shape === "avatar";
    const photo = choice === "remove" ? null : await pickPhoto(choice, { square });
    if (photo !== undefined) await onChange(photo);
    setBusy(false);
  }

  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      onPress={() => void change()}
      style={styles[shape]}
    >
      {shape === "avatar" ? (
        <Avatar name={name} photoUrl={uri} size={100} />
      ) : (
        <Gradient style={styles.backdrop}>
          {uri ? (
            <Image source={{ uri: serverUrl(uri) }} alt="" style={StyleSheet.absoluteFill} />
          ) : (
            <>
              <Icon name="image-outline" size={32} tone="onGradient" />
              <Text variant="label" tone="onGradient">
                {label}
              </Text>
            </>
          )}
        </Gradient>
      )}
      <View style={[styles.badge, shape === "cover" && styles.coverBadge]}>
        {busy ? (
          <ActivityIndicator size="small" color={colors.onGradient} aria-hidden />
        ) : (
          <Icon name="camera" size={16} tone="onGradient" />
        )}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  avatar: {
    alignSelf: "center",
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.onGradient,
  },
  cover: { height: 140, borderRadius: radius.hero, overflow: "hidden" },
  backdrop: { flex: 1, alignItems: "center", justifyContent: "center", gap: space.xs },
  badge: {
    position: "absolute",
    right: -4,
    bottom: -4,
    width: 34,
    height: 34,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onGradient,
    backgroundColor: colors.selected,
  },
  coverBadge: { right: space.md, bottom: space.md },
}));
