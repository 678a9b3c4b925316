import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Actions shown below the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  children,
}: NoticeProps): ReactElement {
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View role={isAlert ? 'alert' : undefined} style={styles.notice(tone)}>
      <View style={styles.messageRow}>
        <Icon name={icon} color={tone} />
        <Text variant="detail" color={tone} style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: (tone: Tone) => ({
    gap: theme.space.gap,
    padding: 12,
    borderRadius: theme.radius.input,
    borderWidth: 1,
    borderColor: theme.colors[`${tone}Border`],
    backgroundColor: theme.colors[`${tone}Tint`],
  }),
  messageRow: { flexDirection: 'row', gap: 8 },
  message: { flex: 1 },
}));
