import { useCallback, useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { services } from './services.js';

const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

async function captureWhenReady(viewRef, { pixels, ready }) {
  await ready;
  // One frame mounts the native views and the next one draws them.
  await waitForFrame();
  await waitForFrame();
  return services().capture.toPng(viewRef, pixels);
}

/**
 * Renders an element off screen and encodes it as a PNG. Mount `stage` anywhere, then call
 * `capture(render, pixels, { ready })`, which resolves to the bytes of a PNG of size `pixels`.
 * `render` receives its layout size in points: `pixels` divided by the pixel ratio. `ready` is an
 * optional promise for content that loads after mounting, such as an image.
 */
export default function useCapture() {
  const viewRef = useRef(null);
  const [queue, setQueue] = useState([]);
  const [job] = queue;

  const capture = useCallback(
    (render, pixels, { ready } = {}) =>
      new Promise((resolve, reject) => {
        const pixelRatio = PixelRatio.get();
        const size = { width: pixels.width / pixelRatio, height: pixels.height / pixelRatio };
        const newJob = { element: render(size), size, pixels, ready, resolve, reject };
        setQueue((jobs) => [...jobs, newJob]);
      }),
    []
  );

  useEffect(() => {
    if (!job) return;
    captureWhenReady(viewRef, job)
      .then(job.resolve, job.reject)
      .finally(() => setQueue((jobs) => jobs.filter((queuedJob) => queuedJob !== job)));
  }, [job]);

  const stage = job ? (
    <View aria-hidden style={styles.offScreen}>
      <View ref={viewRef} collapsable={false} style={job.size}>
        {job.element}
      </View>
    </View>
  ) : null;

  return { capture, stage };
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -20000, height: 0, overflow: 'hidden' }
});
