import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

type Transform = Record<'scale' | 'x' | 'y', number>;

const IDENTITY: Transform = { scale: 1, x: 0, y: 0 };

interface ZoomableViewProps {
  width: number;
  height: number;
  /** While true a drag moves the content, so the parent stops paging. False resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom around the fingers, and drag while zoomed. */
export function ZoomableView({
  width,
  height,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableViewProps): ReactElement {
  const transform = useSharedValue(IDENTITY);

  useEffect(() => {
    if (!isZoomed) transform.set(withTiming({ ...IDENTITY }));
  }, [isZoomed, transform]);

  function keepInBounds({ scale, x, y }: Transform): Transform {
    'worklet';
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Returns the transform at `scale` that leaves the content under the focal point in place. */
  function zoomAround(scale: number, focalX: number, focalY: number): Transform {
    'worklet';
    const current = transform.get();
    const ratio = scale / current.scale;
    return keepInBounds({
      scale,
      x: current.x * ratio + (focalX - width / 2) * (1 - ratio),
      y: current.y * ratio + (focalY - height / 2) * (1 - ratio),
    });
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(zoomAround(scale, focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(keepInBounds({ scale, x: x + changeX, y: y + changeY }));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      if (!isZoomed) transform.set(withTiming(zoomAround(DOUBLE_TAP_SCALE, x, y)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={{ width, height, overflow: 'hidden' }}>
        <Animated.View style={[{ width, height }, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
