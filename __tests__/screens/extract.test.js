import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openPhoto } from '../../hooks/useExtraction.js';
import { CodedError } from '../../libs/errors.js';
import { createPhoto, pressButton, renderExtractScreens } from '../support/extractScreens.js';

jest.mock('../../hooks/useSlotNames.js', () => (slots) => slots.map(() => 'Named'));
jest.useFakeTimers();

const RED = '#FF0000';
const BLUE = '#0000FF';

async function choosePhotoOf(hexes) {
  const rendered = renderExtractScreens({ read: jest.fn(async () => createPhoto(hexes)) });
  await pressButton('Choose photo');
  return rendered;
}

describe('with the photo permission denied', () => {
  async function chooseWithoutPermission() {
    const rendered = renderExtractScreens();
    rendered.photos.choose.mockRejectedValueOnce(new CodedError('photosDenied', 'Denied.'));
    await pressButton('Choose photo');
    return rendered;
  }

  test('the screen explains why and offers Open Settings', async () => {
    const { links } = await chooseWithoutPermission();
    expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
    await pressButton('Open Settings');
    expect(links.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a failure to open Settings shows a message', async () => {
    const { links } = await chooseWithoutPermission();
    links.openSettings.mockRejectedValueOnce(new Error('Unable to open app settings'));
    await pressButton('Open Settings');
    expect(screen.getByText(/Settings could not be opened/)).toBeOnTheScreen();
  });

  test('the explanation is removed after the next successful pick', async () => {
    await chooseWithoutPermission();
    await pressButton('Choose photo');
    expect(screen.queryByText('Photo access is off')).toBeNull();
  });
});

test('canceling the picker keeps the current photo', async () => {
  const { photos } = await choosePhotoOf([RED]);
  photos.choose.mockResolvedValueOnce(null);
  await pressButton('Choose photo');
  expect(screen.getByLabelText(`Dot 1, ${RED}`)).toBeOnTheScreen();
});

test('a second press does not open a second picker', () => {
  const { photos } = renderExtractScreens({ choose: jest.fn(() => new Promise(() => {})) });
  fireEvent.press(screen.getByLabelText('Choose photo'));
  fireEvent.press(screen.getByLabelText('Choose photo'));
  expect(photos.choose).toHaveBeenCalledTimes(1);
});

test.each([
  ['a native error', Object.assign(new Error('Failed'), { code: 'ERR_IMAGE_LOADING_FAILED' })],
  ['a code without a message of its own', new CodedError('badImage', 'Invalid pixel data.')],
  ['a value that is not an error', undefined]
])('a read that rejects with %s is reported as unreadable', async (_, error) => {
  renderExtractScreens({ read: () => Promise.reject(error) });
  await pressButton('Choose photo');
  expect(screen.getByText('This file could not be read.')).toBeOnTheScreen();
});

test('a slow read does not replace a photo that was opened later', async () => {
  const { photos } = await choosePhotoOf([BLUE]);
  let resolveSlowRead;
  photos.read.mockReturnValueOnce(new Promise((resolve) => (resolveSlowRead = resolve)));
  await act(async () => {
    const slowOpen = openPhoto('file:///slow.png');
    await openPhoto('file:///fast.png');
    resolveSlowRead(createPhoto([RED]));
    await slowOpen;
  });
  expect(screen.getByLabelText(`Dot 1, ${BLUE}`)).toBeOnTheScreen();
});

test('a screen reader action moves a dot and announces its new color', async () => {
  await choosePhotoOf([RED, RED, BLUE]);
  fireEvent(screen.getByLabelText(`Dot 2, ${BLUE}`), 'accessibilityAction', {
    nativeEvent: { actionName: 'left' }
  });
  expect(screen.getByLabelText(`Dot 2, ${RED}`)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(`Dot 2, ${RED}`);
});

test('a drag that the system cancels keeps its color and closes the loupe', async () => {
  await choosePhotoOf([RED, RED, BLUE]);
  await act(async () => {
    fireGestureHandler(getByGestureTestId('dot-drag-1'), [
      { state: State.BEGAN, absoluteX: 600, absoluteY: 0 },
      { state: State.ACTIVE, absoluteX: 590, absoluteY: 0 },
      { absoluteX: 100, absoluteY: 0 },
      { state: State.CANCELLED }
    ]);
    await jest.advanceTimersByTimeAsync(0);
  });
  expect(screen.getByLabelText(`Dot 2, ${RED}`)).toBeOnTheScreen();
  expect(screen.queryByTestId('loupe', { includeHiddenElements: true })).toBeNull();
});
