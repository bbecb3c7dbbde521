import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import { createLocalBilling } from '../../dev/localBilling.js';
import { buyProduct, refreshPro } from '../../hooks/usePro.js';
import { makeSlot } from '../../libs/palette/index.js';
import VisualizerScreen from '../../screens/VisualizerScreen.js';
import { fakeServices } from '../support/fakeServices.js';
import { memoryStorage } from '../support/memoryStorage.js';
import { renderScreen } from '../support/renderScreen.js';
import { readFontFile } from '../support/typefaces.js';

jest.mock('../../scenes/typefaces.js', () => require('../support/typefaces.js'));
jest.mock('../../scenes/Artwork.js', () => 'Artwork');
jest.mock('../../hooks/useLibrary.js', () => () => ({ status: 'loading' }));
jest.useFakeTimers();

const HARBOR = ['#E63946', '#F1FAEE', '#A8DADC', '#457B9D', '#1D3557'];
const PNG_BYTES = new Uint8Array([137, 80, 78, 71]);

const pressControl = (label) => fireEvent.press(screen.getByLabelText(label));
const getPreviewLabel = () => screen.getByLabelText(/, in the colors of /).props['aria-label'];
const buyPro = () => act(() => buyProduct('annual'));

const expirePro = ({ billing }) =>
  act(async () => {
    await billing.expire();
    await refreshPro();
  });

/** Opens the Visualizer as a free user, on the first scene and with the initial roles. */
async function openVisualizer({ hexes = HARBOR, title = 'Harbor' } = {}) {
  const rendered = renderScreen(VisualizerScreen, {
    params: { unsaved: { title, slots: hexes.map((hex) => makeSlot(hex)) } },
    services: fakeServices({
      assets: { readBytes: async (path) => readFontFile(path) },
      billing: createLocalBilling({ storage: memoryStorage() }),
      capture: { toPng: jest.fn(async () => PNG_BYTES) },
      sharing: { share: jest.fn(async () => {}) }
    })
  });
  await act(refreshPro);
  fireEvent.press(await screen.findByLabelText('Interface'));
  pressControl('Banking');
  pressControl('Reset roles');
  return rendered;
}

test('an untitled palette gets a default brand name', async () => {
  await openVisualizer({ title: ' ' });
  expect(getPreviewLabel()).toBe('A banking app on two phones, in the colors of Your Brand');
});

test('a single color is paired with a second one', async () => {
  await openVisualizer({ hexes: ['#1D3FBB'] });
  const getBackgroundLabel = () => screen.getByLabelText(/^Background, /).props.accessibilityLabel;
  const initialLabel = getBackgroundLabel();
  pressControl(initialLabel);
  expect(getBackgroundLabel()).not.toBe(initialLabel);
});

test('cycling a role gives haptic feedback', async () => {
  const { services } = await openVisualizer();
  pressControl('Primary, #E63946');
  expect(services.haptics.tick).toHaveBeenCalledTimes(1);
});

test('Reset restores the initial roles', async () => {
  await openVisualizer();
  pressControl('Primary, #E63946');
  pressControl('Reset roles');
  expect(screen.getByLabelText('Primary, #E63946')).toBeOnTheScreen();
});

test.each([
  ['Music, needs Pro', 'scenes'],
  ['Export image, needs Pro', 'artworkExport']
])('"%s" opens the Paywall for %s', async (label, feature) => {
  const { navigation } = await openVisualizer();
  pressControl(label);
  expect(navigation.getCurrentRoute()).toMatchObject({ name: ROUTES.paywall, params: { feature } });
});

test('a locked scene stays hidden when the Paywall is dismissed', async () => {
  const { navigation } = await openVisualizer();
  pressControl('Music, needs Pro');
  act(() => navigation.goBack());
  expect(getPreviewLabel()).toMatch(/^A banking app/);
});

test('a locked scene is shown after the purchase', async () => {
  const { navigation } = await openVisualizer();
  pressControl('Music, needs Pro');
  await buyPro();
  act(() => navigation.goBack());
  expect(getPreviewLabel()).toMatch(/^A music player/);
});

test('the free scene replaces a Pro scene when Pro expires', async () => {
  const { services } = await openVisualizer();
  await buyPro();
  pressControl('Music');
  await expirePro(services);
  expect(getPreviewLabel()).toMatch(/^A banking app/);
});

describe('the export sheet', () => {
  let services;
  let navigation;
  beforeEach(async () => {
    ({ services, navigation } = await openVisualizer({
      title: '../Harbor: a very long working title for a client'
    }));
    await buyPro();
    pressControl('Export image');
  });

  test('shares a PNG under a safe name that includes the scene', async () => {
    pressControl('Share PNG');
    await waitFor(() => expect(services.sharing.share).toHaveBeenCalled());
    expect(services.sharing.share).toHaveBeenCalledWith({
      fileName: 'Harbor-a-very-long-worki-Banking.png',
      mimeType: 'image/png',
      data: PNG_BYTES
    });
  });

  test("closes on Android's back button, and the Visualizer stays open", () => {
    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
    expect(screen.queryByLabelText('Share PNG')).toBeNull();
    expect(screen.getByLabelText('Export image')).toBeOnTheScreen();
  });

  test('opens the Paywall instead of sharing after Pro expires', async () => {
    await expirePro(services);
    pressControl('Share PNG');
    expect(navigation.getCurrentRoute().name).toBe(ROUTES.paywall);
  });

  test('stays mounted under the share sheet when a link opens another screen', async () => {
    services.sharing.share.mockReturnValue(new Promise(() => {}));
    pressControl('Share PNG');
    await waitFor(() => expect(services.sharing.share).toHaveBeenCalled());
    act(() => navigation.navigate(ROUTES.sharedPalette));
    expect(screen.getByLabelText('Share PNG', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
