import { useRef, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "@/components/ui";
import { space } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { haptics } from "@/lib/haptics";
import { messageLayout } from "./messageLayout";

export interface MessageGesturesProps {
  /** The whole message, as a screen reader should say it. */
  label: string;
  mine: boolean;
  onActions: () => void;
  onReply: () => void;
  children: ReactNode;
}

const SPOKEN_ACTIONS = [{ name: "activate" }, { name: "reply", label: "Reply" }];

/** Hold for the actions, swipe right to reply. A screen reader's double tap opens the actions. */
export function MessageGestures({
  label,
  onActions,
  onReply,
  children,
}: MessageGesturesProps): ReactNode {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      friction={2}
      leftThreshold={32}
      dragOffsetFromLeftEdge={24}
      dragOffsetFromRightEdge={Number.MAX_SAFE_INTEGER}
      containerStyle={[messageLayout.bubble, styles.unclipped]}
      renderLeftActions={() => (
        <View style={styles.hint}>
          <Icon name="arrow-undo" size={18} tone="secondary" />
        </View>
      )}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        haptics.selection();
        onReply();
      }}
    >
      <Pressable
        aria-label={label}
        accessibilityHint="Opens reactions and actions"
        accessibilityActions={SPOKEN_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "reply" ? onReply() : onActions()
        }
        onAccessibilityTap={onActions}
        delayLongPress={300}
        onLongPress={onActions}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
    </ReanimatedSwipeable>
  );
}

const useStyles = themedStyles(() => ({
  unclipped: { overflow: "visible" },
  hint: { width: 36, justifyContent: "center", paddingLeft: space.xs },
  pressed: { opacity: 0.8 },
}));
