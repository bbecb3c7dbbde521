import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import LicensesScreen from '../../screens/LicensesScreen.js';
import { renderScreen } from '../support/renderScreen.js';

jest.useFakeTimers();

function openLicense(name) {
  const { services } = renderScreen(LicensesScreen);
  fireEvent.press(screen.getByText(name));
  return services;
}

test('shows the acknowledgment that the ColorBrewer license requires', () => {
  renderScreen(LicensesScreen);
  expect(
    screen.getByText(
      'This product includes color specifications and designs developed by Cynthia Brewer (http://colorbrewer.org/).'
    )
  ).toBeTruthy();
});

test('the website button opens the project URL', () => {
  const { links } = openLicense('Chromotome');
  fireEvent.press(screen.getByText('Visit website'));
  expect(links.open).toHaveBeenCalledWith('https://github.com/kgolid/chromotome');
});

test('shows an error when the project URL cannot be opened', async () => {
  const { links } = openLicense('Chromotome');
  links.open.mockRejectedValue(new Error('No handler for URL'));
  fireEvent.press(screen.getByText('Visit website'));
  expect(await screen.findByText('That page could not be opened.')).toBeTruthy();
});

test('the Android back button closes the license sheet', () => {
  openLicense('Inter');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Visit website')).toBeNull();
});
