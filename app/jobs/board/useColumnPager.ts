import { type RefObject, useEffect, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  useWindowDimensions,
} from 'react-native';

const MIN_COLUMN_WIDTH = 320;
/** The fraction of a column by which pixel rounding can miss its edge. */
const EDGE_TOLERANCE = 0.01;

export interface ColumnPager {
  columnWidth: number;
  /** How many columns fit side by side. */
  visibleCount: number;
  selectedIndex: number;
  isOnScreen: (index: number) => boolean;
  selectColumn: (index: number) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, value));
}

/** Keeps the selected chip and a horizontal scroll view of `columnCount` columns in step. */
export function useColumnPager(
  scrollViewRef: RefObject<ScrollView | null>,
  columnCount: number,
): ColumnPager {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(1, fontScale)));
  const visibleCount = clampNumber(fittingCount, 1, columnCount);
  const columnWidth = width / visibleCount;

  const [requestedIndex, setRequestedIndex] = useState(0);
  // The index of the leftmost column, or half way between two indexes during a swipe.
  const [position, setPosition] = useState(0);
  const selectedIndex = clampNumber(requestedIndex, 0, columnCount - 1);

  function selectColumn(index: number): void {
    const nearestIndex = clampNumber(Math.round(position), index - visibleCount + 1, index);
    const firstIndex = clampNumber(nearestIndex, 0, columnCount - visibleCount);
    setRequestedIndex(index);
    setPosition(firstIndex);
    scrollViewRef.current?.scrollTo({ x: firstIndex * columnWidth, animated: false });
  }

  // A rotation scrolls the view by itself. Those events are ignored until it is realigned.
  const alignedColumnWidth = useRef(columnWidth);
  // A ref, because in React 19.2 `useEffectEvent` keeps its first closure in a `memo` component.
  const realignColumns = useRef<() => void>(null);
  useEffect(() => {
    realignColumns.current = () => {
      selectColumn(selectedIndex);
      alignedColumnWidth.current = columnWidth;
    };
  });
  useEffect(() => {
    const frameId = requestAnimationFrame(() => realignColumns.current?.());
    return () => cancelAnimationFrame(frameId);
  }, [columnWidth, columnCount]);

  return {
    columnWidth,
    visibleCount,
    selectedIndex,
    selectColumn,
    isOnScreen: (index) => index > position - 1 && index < position + visibleCount,
    handleScroll({ nativeEvent }) {
      const isResized = Math.abs(nativeEvent.layoutMeasurement.width - width) > 1;
      if (isResized || alignedColumnWidth.current !== columnWidth) return;
      const exactPosition = nativeEvent.contentOffset.x / columnWidth;
      const firstIndex = Math.round(exactPosition);
      const isAligned = Math.abs(exactPosition - firstIndex) < EDGE_TOLERANCE;
      setPosition(isAligned ? firstIndex : Math.floor(exactPosition) + 0.5);
      setRequestedIndex((index) => clampNumber(index, firstIndex, firstIndex + visibleCount - 1));
    },
  };
}
