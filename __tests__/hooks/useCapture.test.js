import { act, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { PixelRatio, Text } from 'react-native';
import { provideServices } from '../../hooks/services.js';
import useCapture from '../../hooks/useCapture.js';

jest.useFakeTimers();

const PIXELS = { width: 1200, height: 600 };

function CaptureHost({ ref }) {
  const { capture, stage } = useCapture();
  useImperativeHandle(ref, () => capture);
  return stage;
}

const getStagedText = () =>
  screen.queryByText(/./, { includeHiddenElements: true })?.props.children;

/** The stubbed `toPng` resolves to the text that is mounted when it is called. */
function mountCaptureHost() {
  const toPng = jest.fn(async () => getStagedText());
  provideServices({ capture: { toPng } });
  const captureRef = createRef();
  render(<CaptureHost ref={captureRef} />);

  function startCapture(renderText, options) {
    const result = {};
    act(() => {
      captureRef
        .current((size) => <Text>{renderText(size)}</Text>, PIXELS, options)
        .then((value) => Object.assign(result, { value }))
        .catch((error) => Object.assign(result, { error }));
    });
    return result;
  }
  return { startCapture, toPng };
}

const advanceFrames = () => act(() => jest.advanceTimersByTimeAsync(100));

test('the element is laid out in points', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  const result = mountCaptureHost().startCapture(({ width, height }) => `${width}x${height}`);
  await advanceFrames();
  expect(result).toEqual({ value: '400x200' });
});

test('the element is unmounted after the capture', async () => {
  mountCaptureHost().startCapture(() => 'card');
  await advanceFrames();
  expect(getStagedText()).toBeUndefined();
});

test('the capture waits for the ready promise', async () => {
  let resolveReady;
  const ready = new Promise((resolve) => (resolveReady = resolve));
  const result = mountCaptureHost().startCapture(() => 'logo', { ready });
  await advanceFrames();
  expect(result).toEqual({});

  resolveReady();
  await advanceFrames();
  expect(result).toEqual({ value: 'logo' });
});

test('a failed capture does not block the next one', async () => {
  const { startCapture, toPng } = mountCaptureHost();
  const error = new Error('The view cannot be captured.');
  toPng.mockRejectedValueOnce(error);
  const results = [startCapture(() => 'first'), startCapture(() => 'second')];
  await advanceFrames();
  await advanceFrames();
  expect(results).toEqual([{ error }, { value: 'second' }]);
});
