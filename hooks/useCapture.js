import { useCallback, useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { services } from './services.js';

const nextFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

/**
 * Turns a drawing into a PNG. Render `stage` anywhere, then `capture(draw, { width, height })`
 * gives bytes of that many pixels. `draw` receives the size to lay itself out at, which is the
 * pixel size over the screen's density, so nothing is stretched and the view stays small.
 */
export default function useCapture() {
  const view = useRef(null);
  const [queue, setQueue] = useState([]);
  const [job] = queue;

  const capture = useCallback(
    (draw, pixels) =>
      new Promise((resolve, reject) => {
        const density = PixelRatio.get();
        const size = { width: pixels.width / density, height: pixels.height / density };
        const next = { drawing: draw(size), size, pixels, resolve, reject };
        setQueue((waiting) => [...waiting, next]);
      }),
    []
  );

  useEffect(() => {
    if (!job) return;
    // One frame mounts the native views and the next paints them.
    nextFrame()
      .then(nextFrame)
      .then(() => services().capture.toPng(view, job.pixels))
      .then(job.resolve, job.reject)
      .finally(() => setQueue((waiting) => waiting.filter((other) => other !== job)));
  }, [job]);

  const stage = job ? (
    <View aria-hidden style={styles.offScreen}>
      <View ref={view} collapsable={false} style={job.size}>
        {job.drawing}
      </View>
    </View>
  ) : null;

  return { capture, stage };
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -20000, height: 0, overflow: 'hidden' }
});
