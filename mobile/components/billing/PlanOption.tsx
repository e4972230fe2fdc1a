import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Tappable, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import type { Offer } from "@/services/billing";

export const PLAN_WORDS = {
  monthly: { name: "Monthly", term: "a month" },
  yearly: { name: "Yearly", term: "a year" },
};

interface Props {
  offer: Offer;
  selected: boolean;
  onPress: () => void;
}

export function PlanOption({ offer, selected, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { name, term } = PLAN_WORDS[offer.plan];
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={`${name}, ${offer.price} ${term}`}
      onPress={onPress}
      style={[styles.option, selected && styles.selected]}
    >
      <View style={styles.heading}>
        <Text variant="strong">{name}</Text>
        <Icon
          name={selected ? "checkmark-circle" : "ellipse-outline"}
          size={22}
          tone={selected ? "accent" : "secondary"}
        />
      </View>
      <Text variant="title">{offer.price}</Text>
      <Text variant="meta" tone="secondary">
        {term}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  option: {
    flex: 1,
    gap: 2,
    padding: space.gutter,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: tones.accent.fill },
  heading: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
}));
