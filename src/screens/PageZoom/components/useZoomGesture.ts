import { useEffect, useEffectEvent } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';

import type { PixelBox } from '../../../api/types';
import { durations } from '../../../theme';
import {
  clampTransform,
  getFitScale,
  type PageTransform,
  type Point,
  type Size,
} from '../../../utils/pageTransform';
import { getFocusTransform, zoomTransform } from '../services/zoomTransform';

const DOUBLE_TAP_FACTOR = 3;
// Within this factor of the whole page, a double tap zooms in; beyond it, out.
const ZOOMED_IN_FACTOR = 1.5;

export interface ZoomOptions {
  page: Size;
  viewport: Size;
  focusBox: PixelBox | undefined;
  /** The view returns to `focusBox` whenever this changes identity. */
  resetKey: unknown;
}

interface ZoomGesture {
  gesture: ComposedGesture;
  /** For a view of the page's pixel size, at the viewport's top left corner. */
  pageStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  zoomAroundCenter: (factor: number) => void;
}

export function useZoomGesture({
  page,
  viewport,
  focusBox,
  resetKey,
}: ZoomOptions): ZoomGesture {
  const focusTransform = getFocusTransform(focusBox, page, viewport);
  const scale = useSharedValue(focusTransform.scale);
  const x = useSharedValue(focusTransform.x);
  const y = useSharedValue(focusTransform.y);

  const getTransform = (): PageTransform => {
    'worklet';
    return { scale: scale.get(), x: x.get(), y: y.get() };
  };

  const setTransform = (transform: PageTransform): void => {
    'worklet';
    scale.set(transform.scale);
    x.set(transform.x);
    y.set(transform.y);
  };

  // With Reduce Motion on, `withTiming` jumps to its target.
  const animateTransform = (transform: PageTransform): void => {
    'worklet';
    const config = { duration: durations.sheet };
    scale.set(withTiming(transform.scale, config));
    x.set(withTiming(transform.x, config));
    y.set(withTiming(transform.y, config));
  };

  const getZoomedTransform = (
    factor: number,
    focalPoint: Point,
  ): PageTransform => {
    'worklet';
    return zoomTransform(getTransform(), factor, focalPoint, page, viewport);
  };

  const resetTransform = useEffectEvent(() => animateTransform(focusTransform));
  useEffect(() => resetTransform(), [resetKey, viewport]);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    setTransform(getZoomedTransform(scaleChange, { x: focalX, y: focalY }));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const moved = {
        scale: scale.get(),
        x: x.get() + changeX,
        y: y.get() + changeY,
      };
      setTransform(clampTransform(moved, page, viewport));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const min = clampTransform(
        { scale: scale.get(), x: -Infinity, y: -Infinity },
        page,
        viewport,
      );
      const max = clampTransform(
        { scale: scale.get(), x: Infinity, y: Infinity },
        page,
        viewport,
      );
      x.set(withDecay({ velocity: velocityX, clamp: [min.x, max.x] }));
      y.set(withDecay({ velocity: velocityY, clamp: [min.y, max.y] }));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(point => {
      const zoomFactor = scale.get() / getFitScale(page, viewport);
      const factor =
        zoomFactor > ZOOMED_IN_FACTOR ? 1 / zoomFactor : DOUBLE_TAP_FACTOR;
      animateTransform(getZoomedTransform(factor, point));
    });

  // A view scales around its center; the offsets move that origin to its top left corner.
  const pageStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: x.get() + (page.width * (scale.get() - 1)) / 2 },
      { translateY: y.get() + (page.height * (scale.get() - 1)) / 2 },
      { scale: scale.get() },
    ],
  }));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    pageStyle,
    zoomAroundCenter: factor =>
      animateTransform(
        getZoomedTransform(factor, {
          x: viewport.width / 2,
          y: viewport.height / 2,
        }),
      ),
  };
}
