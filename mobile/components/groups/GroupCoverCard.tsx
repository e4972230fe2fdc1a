import type { GroupCover } from "@paddlerack/core/groups/group";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar, Card, Gradient, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { serverUrl } from "@/lib/serverUrl";

const AVATAR_SIZE = 60;

interface Props {
  group: Pick<GroupCover, "name" | "photoUrl">;
  /** Pills, beside the avatar. */
  facts: ReactNode;
  /** For an invitation, where the card is the whole screen. */
  large?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

/** A group's photo, or a drawn court, with its avatar overlapping the lower edge. */
export function GroupCoverCard({
  group: { name, photoUrl },
  facts,
  large,
  onPress,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card} onPress={onPress}>
      <Gradient style={[styles.cover, large && styles.tallCover]}>
        <View style={styles.court}>
          <View style={styles.serviceLine} />
          <View style={styles.kitchen}>
            <View style={styles.net} />
          </View>
          <View style={styles.serviceLine} />
        </View>
        {photoUrl ? (
          <Image
            source={{ uri: serverUrl(photoUrl) }}
            alt=""
            accessibilityLabel=""
            recyclingKey={photoUrl}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </Gradient>
      <View style={styles.body}>
        <View style={styles.identity}>
          <View style={styles.ring}>
            <Avatar name={name} photoUrl={photoUrl} size={AVATAR_SIZE} />
          </View>
          <View style={styles.facts}>{facts}</View>
        </View>
        <Text variant={large ? "title" : "heading"} role={onPress ? undefined : "heading"}>
          {name}
        </Text>
        {children}
      </View>
    </Card>
  );
}

const COURT_LINE = "rgba(255, 255, 255, 0.35)";

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: 0, padding: 0, borderRadius: radius.hero },
  cover: {
    height: 84,
    overflow: "hidden",
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
  tallCover: { height: 168 },
  court: {
    position: "absolute",
    top: 22,
    right: -24,
    width: 264,
    height: 120,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 2,
    borderColor: COURT_LINE,
    transform: [{ rotate: "-12deg" }],
  },
  serviceLine: { flex: 15, height: 2, backgroundColor: COURT_LINE },
  kitchen: {
    flex: 14,
    alignSelf: "stretch",
    alignItems: "center",
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: COURT_LINE,
    backgroundColor: "rgba(255, 255, 255, 0.1)",
  },
  net: { flex: 1, width: 3, marginVertical: -8, backgroundColor: COURT_LINE },
  body: { gap: 6, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  identity: { flexDirection: "row", alignItems: "flex-start", gap: space.sm },
  ring: {
    marginTop: -AVATAR_SIZE / 2,
    marginLeft: -3,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  facts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 6,
    paddingTop: 10,
  },
}));
