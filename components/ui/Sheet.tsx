import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { InsideSheetContext } from './InsideSheetContext';
import { OVERLAY_ANIMATION_MS, useBackButton, useOverlayControls } from './overlays';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useConfirmDiscard } from './useConfirm';

const ANIMATION_CONFIG = { duration: OVERLAY_ANIMATION_MS };
/** The space kept above a focused input, for its label and the end of the preceding row. */
const FOCUSED_INPUT_OFFSET = 100;

interface SheetProps {
  title: string;
  children: ReactNode;
  /** Makes dismissal ask first. */
  hasUnsavedChanges?: boolean;
  isContentDraggable?: boolean;
}

/** A bottom sheet as tall as its content. Show the component that renders it with `openOverlay`. */
export function Sheet({
  title,
  children,
  hasUnsavedChanges = false,
  isContentDraggable = true,
}: SheetProps): ReactElement {
  const { theme } = useUnistyles();
  const insets = useSafeAreaInsets();
  const { isClosing, closeOverlay } = useOverlayControls();
  const confirmDiscard = useConfirmDiscard();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) closeOverlay();
  }
  useBackButton(requestClose);
  useAnnouncement(title);

  /** The keyboard shortens a tall sheet, and iOS does not scroll to the input that this hides. */
  function revealFocusedInput(): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: y - FOCUSED_INPUT_OFFSET, animated: false }),
    );
  }

  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
  }, [isClosing]);

  return (
    <>
      <Backdrop onPress={requestClose} />
      <View pointerEvents="box-none" style={styles.column}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + 12}
          animationConfigs={ANIMATION_CONFIG}
          enablePanDownToClose={!hasUnsavedChanges}
          enableContentPanningGesture={isContentDraggable}
          keyboardBlurBehavior="restore"
          onClose={closeOverlay}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <BottomSheetScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            onLayout={revealFocusedInput}
          >
            <View
              ref={contentRef}
              collapsable={false}
              role="dialog"
              aria-label={title}
              onAccessibilityEscape={requestClose}
              style={[styles.content, { paddingBottom: insets.bottom + theme.space.card }]}
            >
              <View style={styles.titleRow}>
                <Text role="heading" variant="title" style={styles.title}>
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  color="secondary"
                  accessibilityLabel="Close"
                  onPress={requestClose}
                />
              </View>
              <InsideSheetContext value>{children}</InsideSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </>
  );
}

function SheetBackground(): ReactElement {
  return <View pointerEvents="none" style={styles.background} />;
}

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create((theme) => ({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: theme.maxContentWidth },
  background: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    backgroundColor: theme.colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: 10,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.border,
  },
  content: { gap: 12, paddingHorizontal: 16 },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -10, marginBottom: -4 },
  title: { flex: 1, paddingVertical: 9 },
}));
