import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { useBackButton, useOverlayControls } from './overlays';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface DialogOptions {
  title: string;
  message?: string;
  confirmTitle: string;
  /** `null` leaves only the confirm button. */
  cancelTitle?: string | null;
  isDestructive?: boolean;
}

interface DialogProps extends DialogOptions {
  onResult: (isConfirmed: boolean) => void;
}

export function Dialog({
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive,
  onResult,
}: DialogProps): ReactElement {
  const { isClosing, closeOverlay } = useOverlayControls();

  function submitResult(isConfirmed: boolean): void {
    closeOverlay();
    onResult(isConfirmed);
  }
  useBackButton(() => submitResult(false));
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <Backdrop onPress={() => submitResult(false)} />
      {!isClosing && (
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={() => submitResult(false)}
          style={styles.dialog}
        >
          <ScrollView style={styles.texts}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? (
              <Text color="secondary" style={styles.message}>
                {message}
              </Text>
            ) : null}
          </ScrollView>
          <Button
            title={confirmTitle}
            tone={isDestructive ? 'danger' : 'primary'}
            onPress={() => submitResult(true)}
          />
          {cancelTitle !== null && (
            <Button title={cancelTitle} variant="plain" onPress={() => submitResult(false)} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    gap: 4,
    padding: 20,
    paddingBottom: 14,
    borderRadius: theme.radius.sheet,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  texts: { flexGrow: 0, marginBottom: 14 },
  message: { marginTop: 8 },
}));
