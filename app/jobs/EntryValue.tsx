import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsUnsent } from '@/hooks/useIsUnsent';

/** A cloud, shown while the record has changes that the server has not stored. */
export function UnsentMark({ recordId }: { recordId: string }): ReactElement | null {
  if (!useIsUnsent(recordId)) return null;
  return (
    <View role="img" aria-label="Waiting to sync">
      <Icon name="cloud-upload-outline" size={16} />
    </View>
  );
}

/** The figure at the right edge of an entry's row. */
export function EntryValue({ recordId, text }: { recordId: string; text: string }): ReactElement {
  return (
    <View style={styles.value}>
      <UnsentMark recordId={recordId} />
      <Text weight="bold" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '50%' },
  text: { flexShrink: 1, textAlign: 'right' },
});
