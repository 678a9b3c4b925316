import type { ReactElement, ReactNode } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';

/** Keeps the focused field clear of a Save bar that sits on the keyboard. */
const KEYBOARD_CLEARANCE = 110;

interface ScrollContentProps extends Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode;
  hasFloatingButton?: boolean;
}

/** A scrolling column with the standard gutter and gap, centred on a tablet. */
export function ScrollContent({
  children,
  hasFloatingButton,
  refreshControl,
}: ScrollContentProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <View style={[styles.column, hasFloatingButton && styles.floatingButtonClearance]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: theme.maxContentWidth,
    gap: theme.space.gap,
    padding: theme.space.gutter,
  },
  floatingButtonClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
}));
