import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { useCloseOverlay } from './overlays';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<ListRowProps, 'title' | 'description' | 'icon' | 'tone'> {
  isSelected?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
}

/** A list of actions or choices. Pressing one closes the sheet. */
export function MenuSheet({ title, items }: MenuSheetProps): ReactElement {
  const closeOverlay = useCloseOverlay();
  return (
    <Sheet title={title}>
      <View>
        {items.map(({ isSelected, onPress, ...row }, index) => (
          <ListRow
            key={index}
            {...row}
            trailing={
              isSelected ? (
                <View role="img" aria-label="Selected">
                  <Icon name="checkmark" size={22} color="primary" />
                </View>
              ) : null
            }
            onPress={() => {
              closeOverlay();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
