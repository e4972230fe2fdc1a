import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, space } from "@/constants/theme";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { themedStyles } from "@/hooks/useTheme";
import { SheetTitle } from "./SheetTitle";
import { TextInputContext, type TextInputComponent } from "./TextInputContext";

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Keeps the full height whatever it holds, so that search results don't make it jump. */
  tall?: boolean;
  /** Turn off for content with drags of its own, such as a wheel or a map. */
  dragContent?: boolean;
  children: ReactNode;
}

const TALL = ["90%"];

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

/** Its content scrolls, and is drawn at the app's root, outside the calling screen's contexts. */
export function Sheet({
  open,
  onClose,
  title,
  tall,
  dragContent = true,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  // Dismissing a modal that isn't showing leaves it unable to show again.
  const showing = useRef(false);
  const closedByOwner = useRef(false);
  const wanted = useRef(open);

  useEffect(() => {
    wanted.current = open;
    if (open && !showing.current) {
      Keyboard.dismiss();
      showing.current = true;
      modal.current?.present();
    } else if (!open && showing.current) {
      closedByOwner.current = true;
      modal.current?.dismiss();
    }
  }, [open]);

  useAndroidBack(open, () => {
    onClose();
    return true;
  });

  const onDismiss = (): void => {
    const reopened = wanted.current && closedByOwner.current;
    closedByOwner.current = false;
    showing.current = reopened;
    if (reopened) modal.current?.present();
    else if (wanted.current) onClose();
  };

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={onDismiss}
      stackBehavior="push"
      accessible={false}
      topInset={insets.top + space.sm}
      snapPoints={tall ? TALL : undefined}
      enableDynamicSizing={!tall}
      enableContentPanningGesture={dragContent}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView
        aria-modal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}
      >
        <SheetTitle title={title} onClose={onClose} />
        <TextInputContext value={BottomSheetTextInput as TextInputComponent}>
          {children}
        </TextInputContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  background: { backgroundColor: colors.card, borderRadius: radius.sheet },
  handle: { width: 40, height: 5, backgroundColor: colors.outline },
  content: { gap: space.md, paddingHorizontal: space.gutter },
}));
