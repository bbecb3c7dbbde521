import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import Tappable from '../../components/Tappable.js';

let firstTapTime = 0;

// The guard remembers the last tap, so each test starts well after the previous one.
beforeEach(() => {
  firstTapTime += 10_000;
});

function TwoStepControl({ onConfirm }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tappable label="Open" onPress={() => setOpen(true)} />
      {isOpen && <Tappable label="Confirm" onPress={onConfirm} />}
    </>
  );
}

const tapControl = (label, { delayMs = 0, pageY = 700 } = {}) =>
  fireEvent.press(screen.getByLabelText(label), {
    timeStamp: firstTapTime + delayMs,
    nativeEvent: { pageX: 200, pageY }
  });

test.each([
  ['ignores an immediate tap at the same point', { delayMs: 150 }, 0],
  ['accepts a later tap at the same point', { delayMs: 600 }, 1],
  ['accepts an immediate tap at another point', { delayMs: 150, pageY: 400 }, 1]
])('a control that a tap mounted %s', (_, secondTap, expectedCallCount) => {
  const onConfirm = jest.fn();
  render(<TwoStepControl onConfirm={onConfirm} />);
  tapControl('Open');
  tapControl('Confirm', secondTap);
  expect(onConfirm).toHaveBeenCalledTimes(expectedCallCount);
});

test('both taps of a double tap on one control count', () => {
  const onPress = jest.fn();
  render(<Tappable label="Shuffle" onPress={onPress} />);
  tapControl('Shuffle');
  tapControl('Shuffle', { delayMs: 150 });
  expect(onPress).toHaveBeenCalledTimes(2);
});
