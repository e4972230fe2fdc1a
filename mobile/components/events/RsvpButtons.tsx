import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import type { LiveGame } from "@/hooks/useLiveGame";
import { useOnline } from "@/hooks/useOnline";
import { useRsvp, type RsvpMove } from "@/hooks/useRsvp";
import type { StandingKind } from "@/lib/events/standing";

type Offer = Pick<ComponentProps<typeof Button>, "label" | "variant" | "icon" | "disabled"> & {
  move: RsvpMove;
};

const JOIN: Offer = { move: "join", label: "I'm going", icon: "checkmark" };
const DECLINE: Offer = { move: "decline", label: "Not going", variant: "tonal" };
const WITHDRAW: Offer = { ...DECLINE, label: "Can't make it" };

const OFFERS: Record<StandingKind, Offer[]> = {
  open: [JOIN, DECLINE],
  full: [{ move: "join", label: "Join waitlist", icon: "hourglass-outline" }, DECLINE],
  notOpen: [{ move: "join", label: "Not open yet", disabled: true }, DECLINE],
  promoted: [{ move: "acknowledge", label: "Got it", icon: "checkmark" }, WITHDRAW],
  going: [WITHDRAW],
  waitlist: [{ ...DECLINE, label: "Leave waitlist" }],
  started: [],
  cancelled: [],
};

interface Props extends LiveGame {
  small?: boolean;
  /** Shares the row with the answers. */
  children?: ReactNode;
}

/** The answers open to the viewer. Each says what it will do. */
export function RsvpButtons({ game, standing, small, children }: Props): ReactNode {
  const online = useOnline();
  const { sending, send } = useRsvp(game);
  const declined = game.myRsvp?.state === "notGoing";
  const offers = OFFERS[standing.kind].filter(({ move }) => !(declined && move === "decline"));
  if (offers.length === 0) return null;

  return (
    <View style={styles.frame}>
      <View style={styles.row}>
        {children}
        {offers.map(({ move, disabled, ...face }) => (
          <Button
            key={move}
            {...face}
            small={small}
            busy={sending === move}
            disabled={disabled || !online || sending !== null}
            onPress={() => void send(move)}
            style={styles.answer}
          />
        ))}
      </View>
      {!online && (
        <Text variant="meta" tone="secondary" center>
          RSVPs need a connection.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs },
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  answer: { flexGrow: 1 },
});
