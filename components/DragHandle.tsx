import type { ReactElement } from 'react';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/ui/Icon';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { useOpenOverlay } from '@/components/ui/overlays';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/hooks/useServices';

const DRAG_DELAY_MS = 150;

interface DragHandleProps {
  title: string;
  index: number;
  itemCount: number;
  onMove: (toIndex: number) => void;
}

/** Holding it drags the row. Tapping it opens a menu that moves the row without a drag. */
export function DragHandle({ title, index, itemCount, onMove }: DragHandleProps): ReactElement {
  const startDrag = useReorderableDrag();
  const openOverlay = useOpenOverlay();
  const { haptics } = useServices();

  function openMoveMenu(): void {
    const lastIndex = itemCount - 1;
    const items: (MenuItem | false)[] = [
      index > 1 && {
        title: 'Move to top',
        icon: 'arrow-up-circle-outline',
        onPress: () => onMove(0),
      },
      index > 0 && { title: 'Move up', icon: 'arrow-up', onPress: () => onMove(index - 1) },
      index < lastIndex && {
        title: 'Move down',
        icon: 'arrow-down',
        onPress: () => onMove(index + 1),
      },
      index < lastIndex - 1 && {
        title: 'Move to bottom',
        icon: 'arrow-down-circle-outline',
        onPress: () => onMove(lastIndex),
      },
    ];
    openOverlay(<MenuSheet title={title} items={items.filter((item) => item !== false)} />);
  }

  return (
    <Touchable
      aria-label={`Move ${title}`}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={() => {
        haptics.playFeedback('impact');
        startDrag();
      }}
      onPress={openMoveMenu}
      style={styles.handle}
    >
      <Icon name="reorder-three-outline" size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', width: 48 },
});
