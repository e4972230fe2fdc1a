import { StyleSheet } from "react-native";

export const AVATAR_SIZE = 28;

/** Shared by a message that is on its way and the stored one that takes its place. */
export const messageLayout = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "flex-end", gap: 6 },
  ownLine: { flexDirection: "row-reverse" },
  bubble: { maxWidth: "72%" },
  card: { width: "80%" },
  /** Lines up with a bubble that has an avatar beside it. */
  indent: { marginLeft: AVATAR_SIZE + 6 },
});
