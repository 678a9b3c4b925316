import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  /** A figure at the right edge, such as the section's total. */
  value?: string;
}

export function SectionHeading({ title, value }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" weight="bold" color="primary" style={styles.title}>
        {title}
      </Text>
      {value ? (
        <Text weight="semibold" color="secondary">
          {value}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: theme.space.gap, paddingTop: 6, paddingHorizontal: 4 },
  title: { flex: 1 },
}));
