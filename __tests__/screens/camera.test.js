import { act, fireEvent, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { AppState } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import { pressButton, renderExtractScreens } from '../support/extractScreens.js';

jest.mock('../../hooks/useSlotNames.js', () => (slots) => slots.map(() => 'Named'));
jest.mock('expo-camera', () => ({
  CameraView: class extends require('react').Component {
    takePictureAsync() {}
    render() {
      return null;
    }
  }
}));
jest.useFakeTimers();

const CAPTURE_URI = 'file:///cache/Camera/capture.jpg';
const takePictureAsync = jest.spyOn(CameraView.prototype, 'takePictureAsync');
const queryCamera = () => screen.UNSAFE_queryByType(CameraView);

async function openCamera(photoOverrides) {
  const rendered = renderExtractScreens(photoOverrides);
  await pressButton('Use camera');
  return rendered;
}

async function openReadyCamera() {
  const rendered = await openCamera();
  fireEvent(queryCamera(), 'cameraReady');
  return rendered;
}

beforeEach(() => {
  AppState.addEventListener.mockClear();
  takePictureAsync.mockResolvedValue({ uri: CAPTURE_URI });
});

test('the shutter is disabled until the camera is ready', async () => {
  await openCamera();
  expect(screen.getByLabelText('Take photo')).toBeDisabled();
  fireEvent(queryCamera(), 'cameraReady');
  expect(screen.getByLabelText('Take photo')).toBeEnabled();
});

test('a captured photo opens on Extract', async () => {
  const { photos } = await openReadyCamera();
  await pressButton('Take photo');
  expect(photos.read).toHaveBeenCalledWith(CAPTURE_URI);
  expect(screen.getByLabelText('Dot 1, #23409A')).toBeOnTheScreen();
  expect(queryCamera()).toBeNull();
});

test('a failed capture shows a message and can be retried', async () => {
  await openReadyCamera();
  takePictureAsync.mockRejectedValueOnce(new Error('Image could not be captured'));
  await pressButton('Take photo');
  expect(screen.getByText('That photo could not be taken. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Take photo')).toBeEnabled();
});

test('a capture that finishes after the user went back is ignored', async () => {
  const { navigation, photos } = await openReadyCamera();
  let resolveCapture;
  takePictureAsync.mockReturnValueOnce(new Promise((resolve) => (resolveCapture = resolve)));
  fireEvent.press(screen.getByLabelText('Take photo'));
  act(() => navigation.goBack());
  await act(async () => resolveCapture({ uri: CAPTURE_URI }));
  expect(photos.read).not.toHaveBeenCalled();
});

test('switching to the front camera turns the torch off', async () => {
  await openReadyCamera();
  fireEvent.press(screen.getByLabelText('Light'));
  expect(queryCamera().props).toMatchObject({ facing: 'back', enableTorch: true });
  await pressButton('Switch camera');
  expect(queryCamera().props).toMatchObject({ facing: 'front', enableTorch: false });
});

test('the camera stops while another screen covers it', async () => {
  const { navigation } = await openReadyCamera();
  act(() => navigation.navigate(ROUTES.sharedPalette));
  expect(queryCamera()).toBeNull();
});

test('a camera that fails to start can be restarted', async () => {
  await openCamera();
  fireEvent(queryCamera(), 'mountError', { message: 'Camera could not be started' });
  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(queryCamera()).not.toBeNull();
});

test('a permission request that rejects counts as denied', async () => {
  await openCamera({ requestCameraPermission: () => Promise.reject(new Error('No activity')) });
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
});

describe('with the permission denied', () => {
  const openDeniedCamera = () => openCamera({ requestCameraPermission: async () => false });

  test('Open Settings opens the system settings', async () => {
    const { links } = await openDeniedCamera();
    await pressButton('Open Settings');
    expect(links.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the camera starts once the permission is granted in Settings', async () => {
    await openDeniedCamera();
    expect(queryCamera()).toBeNull();
    const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
    await act(async () => onAppStateChange('active'));
    expect(queryCamera()).not.toBeNull();
  });

  test('a photo can be chosen instead', async () => {
    await openDeniedCamera();
    await pressButton('Choose a photo instead');
    expect(screen.getByLabelText('Dot 1, #23409A')).toBeOnTheScreen();
  });
});
