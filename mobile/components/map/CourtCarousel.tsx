import type { Point } from "@paddlerack/core/places/distance";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { Platform, ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import { CourtCard } from "@/components/courts/CourtCard";
import { space } from "@/constants/theme";
import type { MapCourt } from "@/lib/mapCourts";

interface Props {
  courts: MapCourt[];
  origin: Point | null;
  selectedId: string | undefined;
  onSelect: (courtId: string) => void;
}

/** How much of the next card shows, to say that there is one. */
const PEEK = 36;

/** The card in front is the highlighted pin's. */
export function CourtCarousel({ courts, origin, selectedId, onSelect }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const inFront = useRef(0);
  const [width, setWidth] = useState(0);
  const stride = width - space.gutter - (courts.length > 1 ? PEEK : space.sm);
  const selected = Math.max(
    0,
    courts.findIndex(({ id }) => id === selectedId),
  );

  useEffect(() => {
    if (selected === inFront.current) return;
    inFront.current = selected;
    scroller.current?.scrollTo({ x: selected * stride, animated: false });
  }, [selected, stride]);

  const follow = (offset: number): void => {
    const index = Math.round(offset / stride);
    const court = courts[index];
    if (!court || index === inFront.current) return;
    inFront.current = index;
    onSelect(court.id);
  };

  return (
    <ScrollView
      ref={scroller}
      horizontal
      aria-label="Courts on the map"
      showsHorizontalScrollIndicator={false}
      snapToInterval={stride > 0 ? stride : undefined}
      decelerationRate="fast"
      scrollEventThrottle={50}
      style={browserSnap.track}
      contentContainerStyle={[styles.row, courts.length > 1 && { paddingRight: PEEK }]}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
      onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.x)}
    >
      {stride > 0 &&
        // Keyed by place: a browser would follow a snapped card that moved, and so choose it.
        courts.map((court, index) => (
          <View key={index} style={[styles.slot, browserSnap.slot, { width: stride }]}>
            <CourtCard court={court} origin={origin} />
          </View>
        ))}
    </ScrollView>
  );
}

// Browsers ignore `snapToInterval`.
const browserSnap = Platform.select<object>({
  web: {
    track: { scrollSnapType: "x mandatory", scrollPaddingLeft: space.gutter },
    slot: { scrollSnapAlign: "start" },
  },
  default: {},
}) as { track?: ViewStyle; slot?: ViewStyle };

const styles = StyleSheet.create({
  row: { paddingLeft: space.gutter, paddingVertical: space.sm },
  slot: { paddingRight: space.sm },
});
