// Renders the whole app with the release entry point's services and no EXPO_PUBLIC_* variable set.
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import App from '../../App.js';
import { phoneServices } from '../../device/index.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@expo/vector-icons/Ionicons', () => Object.assign(() => null, { font: {} }));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.useFakeTimers();

beforeEach(async () => {
  render(<App services={phoneServices()} />);
  await screen.findByRole('tab', { name: 'Extract' });
});

test('the splash screen is hidden once the first screen is ready', () => {
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test.each(['Collections', 'Settings'])('%s says that accounts are unavailable', async (name) => {
  fireEvent.press(screen.getByRole('tab', { name }));
  expect(await screen.findByText('Accounts are unavailable')).toBeOnTheScreen();
});
