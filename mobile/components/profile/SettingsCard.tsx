import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui";
import { radius, space } from "@/constants/theme";

export function SettingsCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card title={title} style={styles.card}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, borderRadius: radius.hero } });
