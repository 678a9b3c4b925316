import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export const OVERLAY_ANIMATION_MS = 200;

interface Overlay {
  id: number;
  element: ReactElement;
  isClosing: boolean;
}

interface OverlayControls {
  isClosing: boolean;
  closeOverlay: () => void;
}

const OpenOverlayContext = createContext<((element: ReactElement) => void) | null>(null);
const OverlayControlsContext = createContext<OverlayControls | null>(null);

/** Draws sheets and dialogs above `children`, and hides what they cover from screen readers. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const lastId = useRef(0);

  const openOverlay = useCallback((element: ReactElement) => {
    Keyboard.dismiss();
    const overlay = { id: ++lastId.current, element, isClosing: false };
    setOverlays((current) => [...current, overlay]);
  }, []);

  const closeOverlayById = useCallback((id: number) => {
    setOverlays((current) =>
      current.map((overlay) => (overlay.id === id ? { ...overlay, isClosing: true } : overlay)),
    );
    setTimeout(
      () => setOverlays((current) => current.filter((overlay) => overlay.id !== id)),
      OVERLAY_ANIMATION_MS,
    );
  }, []);

  const topOverlay = overlays.findLast((overlay) => !overlay.isClosing);
  return (
    <OpenOverlayContext value={openOverlay}>
      <View aria-hidden={topOverlay !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <OverlayLayer
          key={overlay.id}
          overlay={overlay}
          isTop={overlay === topOverlay}
          onClose={closeOverlayById}
        />
      ))}
    </OpenOverlayContext>
  );
}

interface OverlayLayerProps {
  overlay: Overlay;
  isTop: boolean;
  onClose: (id: number) => void;
}

function OverlayLayer({ overlay, isTop, onClose }: OverlayLayerProps): ReactElement {
  const { id, element, isClosing } = overlay;
  const controls = useMemo(
    () => ({ isClosing, closeOverlay: () => onClose(id) }),
    [id, isClosing, onClose],
  );
  // A closing layer still takes touches, so the second tap of a double tap reaches nothing below.
  return (
    <View aria-hidden={!isTop} collapsable={false} style={styles.layer}>
      <OverlayControlsContext value={controls}>{element}</OverlayControlsContext>
      {isClosing && <View collapsable={false} style={styles.layer} />}
    </View>
  );
}

/** Returns a function that shows `element`, which renders a `Sheet` or a `Dialog`. */
export function useOpenOverlay(): (element: ReactElement) => void {
  const openOverlay = use(OpenOverlayContext);
  if (!openOverlay) throw new Error('useOpenOverlay requires an OverlayProvider ancestor');
  return openOverlay;
}

export function useOverlayControls(): OverlayControls {
  const controls = use(OverlayControlsContext);
  if (!controls) throw new Error('useOverlayControls requires an element passed to openOverlay');
  return controls;
}

export function useCloseOverlay(): () => void {
  return useOverlayControls().closeOverlay;
}

/** Routes Android's back button to `onBack`. The overlay that opened last receives it. */
export function useBackButton(onBack: () => void): void {
  const latestOnBack = useRef(onBack);
  useEffect(() => {
    latestOnBack.current = onBack;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      latestOnBack.current();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
});
