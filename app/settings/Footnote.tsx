import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components/ui/Text';

/** An explanation above or below a group of rows, aligned with the section headings. */
export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="detail" color="secondary" style={styles.text}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: 4 },
});
