// Separate from visualizer.test.js, because typefaces stay cached once they have loaded.
import { fireEvent, screen } from '@testing-library/react-native';
import { makeSlot } from '../../libs/palette/index.js';
import VisualizerScreen from '../../screens/VisualizerScreen.js';
import { fakeServices } from '../support/fakeServices.js';
import { renderScreen } from '../support/renderScreen.js';
import { readFontFile } from '../support/typefaces.js';

jest.mock('../../scenes/typefaces.js', () => require('../support/typefaces.js'));
jest.mock('../../scenes/Artwork.js', () => 'Artwork');
jest.mock('../../hooks/useLibrary.js', () => () => ({ status: 'loading' }));
jest.useFakeTimers();

test('a failed typeface load can be retried', async () => {
  const readBytes = jest
    .fn(async (path) => readFontFile(path))
    .mockRejectedValueOnce(new Error('ENOSPC'));
  renderScreen(VisualizerScreen, {
    params: { unsaved: { title: 'Duo', slots: [makeSlot('#1D3FBB'), makeSlot('#FFD23F')] } },
    services: fakeServices({ assets: { readBytes }, crashReports: { report: jest.fn() } })
  });

  expect(await screen.findByText('The scenes could not be opened')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Try again'));
  expect(await screen.findByLabelText(/in the colors of Duo/)).toBeOnTheScreen();
});
