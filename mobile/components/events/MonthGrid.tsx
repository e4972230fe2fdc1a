import type { EventSummary } from "@paddlerack/core/events/event";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { DateData } from "react-native-calendars";
// The package's index would bring its agenda and timeline views along.
import Calendar from "react-native-calendars/src/calendar";
import { Card, IconButton, Tappable, Text } from "@/components/ui";
import { fonts, radius, space, TOUCH_TARGET } from "@/constants/theme";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { dayFromKey, dayKey, formatInstant } from "@/lib/dates";
import type { GamesByDay } from "@/lib/events/agenda";
import { counted } from "@/lib/events/wording";
import { withNews } from "@/slices/rosterNews";
import { useAppSelector } from "@/store/hooks";

interface Props {
  byDay: GamesByDay;
  day: string;
  onChoose: (day: string) => void;
}

const MOST_DOTS = 3;
const DOT_TONES = {
  going: "success",
  waitlist: "warning",
  notGoing: "neutral",
  none: "accent",
} as const;

export function MonthGrid({ byDay, day, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [month, setMonth] = useState(day.slice(0, 7));
  const firstDay = dayFromKey(`${month}-01`);
  const today = dayKey(Date.now());

  const turn = (months: number): void => {
    const next = dayKey(new Date(firstDay).setMonth(firstDay.getMonth() + months)).slice(0, 7);
    const firstWithGames = [...byDay.keys()].sort().find((each) => each.startsWith(next));
    setMonth(next);
    onChoose(firstWithGames ?? (today.startsWith(next) ? today : `${next}-01`));
  };

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={month <= today.slice(0, 7)}
          onPress={() => turn(-1)}
        />
        <Text variant="heading" role="heading">
          {formatInstant(firstDay, { month: "long", year: "numeric" })}
        </Text>
        <IconButton icon="chevron-forward" label="Next month" onPress={() => turn(1)} />
      </View>
      <Calendar
        // It reads its month and its theme only when it mounts.
        key={`${month} ${dark}`}
        current={`${month}-01`}
        hideExtraDays
        customHeader={Weekdays}
        theme={{
          calendarBackground: colors.card,
          weekVerticalMargin: 0,
          textDayFontFamily: fonts.regular,
        }}
        style={styles.grid}
        dayComponent={({ date }: { date?: DateData }) =>
          date && (
            <Day
              date={date.dateString}
              today={today}
              chosen={date.dateString === day}
              games={byDay.get(date.dateString) ?? []}
              onChoose={onChoose}
            />
          )
        }
      />
    </Card>
  );
}

function Weekdays(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.heading}>
      {["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"].map((name) => (
        <Text
          key={name}
          variant="caption"
          tone="secondary"
          center
          maxFontSizeMultiplier={1.2}
          style={styles.weekday}
        >
          {name}
        </Text>
      ))}
    </View>
  );
}

interface DayProps extends Pick<Props, "onChoose"> {
  date: string;
  today: string;
  chosen: boolean;
  games: EventSummary[];
}

function Day({ date, today, chosen, games, onChoose }: DayProps): ReactNode {
  const styles = useStyles();
  const spoken = formatInstant(dayFromKey(date), {
    weekday: "long",
    month: "long",
    day: "numeric",
  });
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={`${spoken}, ${counted(games.length, "game")}`}
      disabled={date < today && games.length === 0}
      onPress={() => onChoose(date)}
      style={styles.day}
    >
      <View style={[styles.number, date === today && styles.today, chosen && styles.chosen]}>
        <Text
          variant={games.length > 0 || chosen ? "strong" : "body"}
          tone={chosen ? "onGradient" : "text"}
          maxFontSizeMultiplier={1.2}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      <View style={styles.dots}>
        {games.slice(0, MOST_DOTS).map((game) => (
          <Dot key={game.id} game={game} />
        ))}
      </View>
    </Tappable>
  );
}

function Dot({ game }: { game: EventSummary }): ReactNode {
  const state = useAppSelector(
    ({ rosterNews }) => withNews(game, rosterNews.byGame[game.id]).myRsvp?.state,
  );
  const backgroundColor = useTheme().tones[DOT_TONES[state ?? "none"]].text;
  return <View style={[useStyles().dot, { backgroundColor }]} />;
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: 0, padding: space.sm, marginBottom: space.md },
  heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  grid: { paddingLeft: 0, paddingRight: 0 },
  weekday: { flex: 1, paddingVertical: space.xs },
  day: {
    alignSelf: "stretch",
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
  number: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  today: { borderWidth: 1.5, borderColor: colors.accent },
  chosen: { borderWidth: 0, backgroundColor: colors.selected },
  dots: { height: 6, flexDirection: "row", gap: 2 },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
}));
