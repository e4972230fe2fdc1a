import type { Point } from "@paddlerack/core/places/distance";
import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { radius } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { CenterPin } from "./CenterPin";
import { StillMap } from "./StillMap";

export function MapSnippet({
  lat,
  lng,
  style,
}: Point & { style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  return (
    <View role="img" aria-label="Map of the location" style={[styles.frame, style]}>
      <StillMap lat={lat} lng={lng} />
      <CenterPin />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    height: 128,
    overflow: "hidden",
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
