// Separate from explore.test.js, because the library opens once for each module registry.
import { fireEvent, screen } from '@testing-library/react-native';
import ExploreScreen from '../../screens/ExploreScreen.js';
import { fakeServices } from '../support/fakeServices.js';
import { renderScreen } from '../support/renderScreen.js';
import { packSampleLibrary } from '../support/sampleLibrary.js';

// Day 0, whose front page in the sample library starts with a palette.
jest.useFakeTimers({ now: new Date(1970, 0, 1, 18) });

test('a truncated asset shows an error, and a retry opens the library', async () => {
  const assetText = packSampleLibrary();
  const readText = jest
    .fn()
    .mockResolvedValueOnce(assetText.slice(0, 500))
    .mockResolvedValue(assetText);
  const services = fakeServices({ assets: { readText }, crashReports: { report: jest.fn() } });
  renderScreen(ExploreScreen, { services });

  expect(await screen.findByText('The library could not be opened')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Try again'));
  expect(await screen.findByText('Palette of the day')).toBeOnTheScreen();
});
