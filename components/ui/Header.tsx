import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from './Text';

interface HeaderProps {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
}

/** The title is centred while there is room, and shortens before it overlaps a control. */
export function Header({ title, left, right }: HeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [rightWidth, setRightWidth] = useState(0);
  return (
    <View testID="header" style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.side}>{left}</View>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.rightSide, { minWidth: rightWidth }]}>
        <View
          onLayout={(event) => setRightWidth(event.nativeEvent.layout.width)}
          style={styles.controls}
        >
          {right}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 0,
    minWidth: theme.touchTarget,
    minHeight: 54,
  },
  rightSide: { justifyContent: 'flex-end' },
  controls: { flexDirection: 'row', alignItems: 'center', minWidth: 8 },
  title: { flexShrink: 1 },
}));
