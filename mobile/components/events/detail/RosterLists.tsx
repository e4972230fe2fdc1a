import type { EventDetail } from "@paddlerack/core/events/event";
import type { RosterEntry, RsvpState } from "@paddlerack/core/events/rsvp";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button, Card, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { useMe } from "@/hooks/useMe";
import { useOnline } from "@/hooks/useOnline";
import { useRosterMenu } from "@/hooks/useRosterMenu";
import { themedStyles } from "@/hooks/useTheme";
import { AddPlayerSheet } from "./AddPlayerSheet";
import { RosterRow } from "./RosterRow";

interface Props {
  game: EventDetail;
  /** False once the game has started or been cancelled. */
  open: boolean;
}

const TITLES: Record<RsvpState, string> = {
  going: "Going",
  waitlist: "Waitlist",
  notGoing: "Not going",
};
const FIRST_SHOWN: Record<RsvpState, number> = { going: 24, waitlist: 12, notGoing: 3 };
const MORE_SHOWN = 50;

export function RosterLists({ game, open }: Props): ReactNode {
  const styles = useStyles();
  const online = useOnline();
  const [adding, setAdding] = useState(false);
  const { roster, may } = game;
  return (
    <>
      <RosterList game={game} open={open} state="going">
        {roster.going.length === 0 && (
          <Text tone="secondary" style={styles.nobody}>
            {open ? "Nobody yet. The first answer gets the first spot." : "Nobody signed up."}
          </Text>
        )}
        {open && (may.host || may.bringGuest) && (
          <Button
            small
            variant="tonal"
            icon="person-add-outline"
            label={may.host ? "Add a player or guest" : "Bring a guest"}
            disabled={!online}
            onPress={() => setAdding(true)}
          />
        )}
      </RosterList>
      {roster.waitlist.length > 0 && <RosterList game={game} open={open} state="waitlist" />}
      {roster.notGoing.length > 0 && <RosterList game={game} open={open} state="notGoing" />}
      <AddPlayerSheet game={game} open={adding} onClose={() => setAdding(false)} />
    </>
  );
}

function RosterList({
  game,
  open,
  state,
  children,
}: Props & { state: RsvpState; children?: ReactNode }): ReactNode {
  const styles = useStyles();
  const myId = useMe()?.id;
  const menuFor = useRosterMenu(game, open);
  const [limit, setLimit] = useState(FIRST_SHOWN[state]);
  const entries = game.roster[state];
  const shown = entries.filter(({ userId }, index) => index < limit || userId === myId);
  const waiting = state === "waitlist";

  const roleOf = ({ userId }: RosterEntry): string | undefined => {
    if (userId === game.organizer.userId) return "Organizer";
    return game.cohosts.some((host) => host.userId === userId) ? "Co-host" : undefined;
  };

  return (
    <Card role="group" aria-label={TITLES[state]} style={[styles.list, waiting && styles.waitlist]}>
      <View style={styles.heading}>
        <Text
          variant="heading"
          role="heading"
          tone={waiting ? "warning" : "text"}
        >{`${TITLES[state]} · ${entries.length}`}</Text>
        {entries.length > 0 && (
          <Text variant="caption" tone="secondary" aria-hidden>
            DUPR
          </Text>
        )}
      </View>
      {shown.map((entry) => (
        <RosterRow
          key={entry.entryId}
          entry={entry}
          isMe={entry.userId === myId}
          role={roleOf(entry)}
          {...menuFor(entry, state)}
        />
      ))}
      {shown.length < entries.length && (
        <Button
          small
          variant="plain"
          label={`Show more (${entries.length - shown.length})`}
          onPress={() => setLimit(limit + MORE_SHOWN)}
        />
      )}
      {children}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  list: { gap: 0, paddingBottom: space.md },
  waitlist: {
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.star,
    backgroundColor: tones.warning.fill,
    boxShadow: [],
  },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: space.xs,
  },
  nobody: { paddingBottom: space.sm },
}));
