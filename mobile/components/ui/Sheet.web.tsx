import type { ReactNode } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { COLUMN_WIDTH, radius, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import type { SheetProps } from "./Sheet";
import { SheetTitle } from "./SheetTitle";

/** A real dialog, which holds the keyboard's focus and closes on Escape. */
export function Sheet({ open, onClose, title, tall, children }: SheetProps): ReactNode {
  const styles = useStyles();
  if (!open) return null;
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <div style={{ position: "absolute", inset: 0 }} onClick={onClose}>
        <View style={styles.scrim} />
      </div>
      <View style={[styles.sheet, tall && styles.tall]}>
        <View style={styles.handle} />
        <ScrollView contentContainerStyle={styles.content}>
          <SheetTitle title={title} onClose={onClose} />
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
  sheet: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    maxHeight: "90%",
    marginTop: "auto",
    alignSelf: "center",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    animationDuration: "160ms",
    animationKeyframes: [{ from: { opacity: 0, transform: "translateY(40px)" } }],
  },
  tall: { height: "90%" },
  handle: {
    width: 40,
    height: 5,
    marginTop: 10,
    borderRadius: radius.pill,
    alignSelf: "center",
    backgroundColor: colors.outline,
  },
  content: { gap: space.md, padding: space.gutter, paddingTop: space.xs },
}));
