import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { useCloseOverlay } from './overlays';
import { Sheet } from './Sheet';

interface PickerSheetProps {
  title: string;
  onDone: () => void;
  children: ReactNode;
}

/** Hosts a native wheel or calendar, which needs the vertical drag gesture for itself. */
export function PickerSheet({ title, onDone, children }: PickerSheetProps): ReactElement {
  const closeOverlay = useCloseOverlay();
  return (
    <Sheet title={title} isContentDraggable={false}>
      {children}
      <Button
        title="Done"
        onPress={() => {
          onDone();
          closeOverlay();
        }}
      />
    </Sheet>
  );
}
