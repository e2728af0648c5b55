import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  createStyles,
  durationsMs,
  radius,
  sizes,
  spacing
} from "../../../styles";
import { Text } from "../Text";
import { ModalFrame } from "./ModalFrame";
import { useOverlayEntry } from "./overlay-store";

const ANIMATION_CONFIG = { duration: durationsMs.overlay };

export interface SheetPanelProps {
  /** The heading and the accessible name. */
  title: string;
  isTitleHidden?: boolean;
  /** Pads and spaces the children. Leave it off for rows. */
  isPadded?: boolean;
  canDragToClose?: boolean;
  /** Only the handle drags the sheet. Changing this remounts the children. */
  hasOwnGestures?: boolean;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when it does not fit. */
export function SheetPanel({
  title,
  isTitleHidden,
  isPadded,
  canDragToClose = true,
  hasOwnGestures,
  children
}: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isClosing, onDismiss } = useOverlayEntry();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (isClosing) sheetRef.current?.close();
  }, [isClosing]);

  return (
    <ModalFrame label={title}>
      <BottomSheet
        ref={sheetRef}
        // By default the sheet is one accessibility element, which hides its content from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        topInset={insets.top + sizes.touchTarget}
        enablePanDownToClose={canDragToClose}
        enableContentPanningGesture={!hasOwnGestures}
        detached
        enableOverDrag={false}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={isClosing ? undefined : onDismiss}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        >
          {!isTitleHidden && (
            <Text
              role="heading"
              variant="pageTitle"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
          )}
          <View style={isPadded && styles.padded}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </ModalFrame>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: "center",
    marginVertical: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.divider
  },
  title: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  padded: { gap: spacing.md, paddingHorizontal: spacing.gutter }
}));
