import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Tone } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The button or buttons that lead out of this state. */
  children?: ReactNode;
}

/** An empty, failed or refused state that says what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={76} isRound />
      <Text role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text variant="detail" color="secondary" isCentered>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { alignItems: 'center', gap: 6, paddingHorizontal: 20, paddingVertical: 44 },
  title: { marginTop: 8 },
  actions: { gap: theme.space.gap, maxWidth: '100%', marginTop: 12 },
}));
