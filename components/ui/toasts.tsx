import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Clears the tab bar, the running timer and the floating button. */
const BOTTOM_OFFSET = 150;

interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { title: string; onPress: () => void };
}

export function showToast(options: ToastOptions): void {
  const visibilityTime = options.action || options.isError ? 7000 : 3000;
  Toast.show({ type: 'message', props: options, visibilityTime });
}

function ToastMessage({ message, isError, action }: ToastOptions): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" pointerEvents={action ? 'auto' : 'none'} style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'danger' : 'success'}
      />
      <Text variant="detail" weight="semibold" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          title={action.title}
          variant="plain"
          isCompact
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) => (isVisible ? <ToastMessage {...props} /> : null),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}

const styles = StyleSheet.create((theme) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    width: '92%',
    maxWidth: 480,
    paddingLeft: theme.space.card,
    paddingRight: 6,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.raisedShadow,
  },
  message: { flex: 1, paddingVertical: 14 },
}));
