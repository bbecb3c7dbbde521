import { useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

let lastTap = null;

const isDoubleTap = (firstTap, secondTap) =>
  secondTap.time - firstTap.time < DOUBLE_TAP_INTERVAL_MS &&
  Math.hypot(secondTap.x - firstTap.x, secondTap.y - firstTap.y) < DOUBLE_TAP_RADIUS;

/**
 * Wraps `onPress` to ignore the second tap of a double tap on a control that the first tap mounted,
 * such as the Paywall's buy button. Repeated taps on one control all count.
 */
export default function useDoubleTapGuard(onPress) {
  const [tapBeforeMount] = useState(lastTap);

  return function handlePress(event) {
    // Only a finger counts: a screen reader's activation has no coordinates.
    const { pageX, pageY, pointerType } = event?.nativeEvent ?? {};
    if (pageX !== undefined && pointerType !== 'mouse') {
      const tap = { x: pageX, y: pageY, time: event.timeStamp };
      if (lastTap && lastTap === tapBeforeMount && isDoubleTap(lastTap, tap)) return;
      lastTap = tap;
    }
    onPress?.(event);
  };
}
