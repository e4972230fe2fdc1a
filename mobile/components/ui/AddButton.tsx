import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { floatingShadow, radius } from "@/constants/theme";
import { Gradient } from "./Gradient";
import { Icon } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";

/** Bottom padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = 96;

export function AddButton({
  label,
  style,
  ...props
}: Omit<TappableProps, "children"> & { label: string }): ReactNode {
  return (
    <Tappable aria-label={label} style={[styles.button, style]} {...props}>
      <Gradient style={styles.disc}>
        <Icon name="add" size={30} tone="onGradient" />
      </Gradient>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: 20,
    bottom: 20,
    borderRadius: radius.pill,
    ...floatingShadow,
  },
  disc: { width: 60, height: 60, borderRadius: 30, alignItems: "center", justifyContent: "center" },
});
