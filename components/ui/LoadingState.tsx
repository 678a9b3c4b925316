import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ProgressBar } from './ProgressBar';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface LoadingStateProps {
  message?: string;
  /** From 0 to 1. Replaces the spinner with a progress bar. */
  fraction?: number;
}

export function LoadingState({ message, fraction }: LoadingStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {fraction === undefined ? (
        <Spinner size="large" />
      ) : (
        <ProgressBar fraction={fraction} accessibilityLabel={message ?? 'Loading'} />
      )}
      {message ? (
        <Text variant="detail" color="secondary" isCentered>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 14, padding: 44 },
});
