import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { avatarFills } from "@/constants/theme";
import { serverUrl } from "@/lib/serverUrl";
import { Text } from "./Text";

interface Props {
  name: string;
  /** A server path, or the address of a picture on the device. */
  photoUrl?: string | null;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** The initials show until the photo loads, and stay if it can't. */
export function Avatar({ name, photoUrl, size = 40, style }: Props): ReactNode {
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join("")
    .toUpperCase();
  const hash = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const backgroundColor = avatarFills[hash % avatarFills.length];
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
        style,
      ]}
    >
      <Text
        variant="strong"
        tone="onGradient"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initials}
      </Text>
      {photoUrl ? (
        <Image
          source={{ uri: serverUrl(photoUrl) }}
          recyclingKey={photoUrl}
          alt=""
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
