import { useEffect, useMemo, useRef, useState } from 'react';
import {
  Animated,
  Platform,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';

/** Steps are drawn and dropped this many at a time, and as many are kept ready beyond each edge. */
const BLOCK = 3;

interface Axis {
  direction: 'x' | 'y';
  steps: number[];
  stepSize: number;
  viewSize: number;
  /** Is scrolled into view. */
  selected: number | undefined;
}

/** Scrolling along one side of the grid: which steps to draw, and how far its header has moved. */
export function useGridAxis({ direction, steps, stepSize, viewSize, selected }: Axis) {
  const scroller = useRef<ScrollView>(null);
  const [offset] = useState(() => new Animated.Value(0));
  const [block, setBlock] = useState(0);

  const scrolling = useMemo(
    () => ({
      headerShift: Animated.multiply(offset, -1),
      onScroll: Animated.event([{ nativeEvent: { contentOffset: { [direction]: offset } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
          setBlock(Math.floor(nativeEvent.contentOffset[direction] / stepSize / BLOCK)),
      }),
    }),
    [direction, offset, stepSize],
  );

  const selectedIndex = selected === undefined ? -1 : steps.indexOf(selected);
  useEffect(() => {
    if (selectedIndex < 0) return;
    const stepsBefore = Math.floor((viewSize / stepSize - 1) / 2);
    scroller.current?.scrollTo({
      [direction]: Math.max(0, selectedIndex - stepsBefore) * stepSize,
      animated: false,
    });
  }, [direction, selectedIndex, stepSize, viewSize]);

  const first = Math.max(0, (block - 1) * BLOCK);
  const last = (block + 2) * BLOCK + Math.ceil(viewSize / stepSize);
  const drawn = steps.map((step, index) => ({ step, at: index * stepSize })).slice(first, last);
  return [scroller, { ...scrolling, drawn, length: steps.length * stepSize }] as const;
}
