import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import type { View, ViewProps } from 'react-native';

import { PlainView } from './PlainView';

/**
 * The container of a list row. FlashList throws when a layout event arrives for an index that its
 * data no longer has, so a late event goes to the row's current handler, or nowhere once unmounted.
 */
export function ListCell({ onLayout, ...props }: ViewProps & { ref?: Ref<View> }): ReactElement {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);
  return <PlainView {...props} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
