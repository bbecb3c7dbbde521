import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '../../constants/routes.js';
import { createLocalBilling } from '../../dev/localBilling.js';
import { provideServices } from '../../hooks/services.js';
import { refreshPro, startPro } from '../../hooks/usePro.js';
import { makeSlot } from '../../libs/palette/index.js';
import { listImports } from '../../libs/svg/index.js';
import RecolorScreen from '../../screens/RecolorScreen.js';
import { fakeServices } from '../support/fakeServices.js';
import { renderScreen } from '../support/renderScreen.js';
import {
  PNG_DATA_URL,
  THREE_FILLS_SVG,
  createRect,
  createSvg,
  encodeUtf8
} from '../support/svgFiles.js';

jest.mock('uuid', () => ({ v4: () => 'import-id' }));
jest.mock('../../hooks/useLibrary.js', () => () => ({ status: 'loading' }));
jest.useFakeTimers();

const PALETTE = {
  title: 'Harbor',
  slots: ['#E9C46A', '#264653', '#2A9D8F'].map((hex) => makeSlot(hex))
};

const pressControl = (label) => act(async () => void fireEvent.press(screen.getByLabelText(label)));
const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderRecolor({ text = THREE_FILLS_SVG, isPro = true } = {}) {
  const storedFiles = new Map();
  const pickedFile = {
    name: 'logo.svg',
    size: text.length,
    readBytes: jest.fn(async () => encodeUtf8(text))
  };
  const services = fakeServices({
    files: {
      pick: jest.fn(async () => pickedFile),
      write: async (path, bytes) => storedFiles.set(path, bytes) && `file:///${path}`,
      read: jest.fn(async (path) => storedFiles.get(path)),
      remove: async (path) => storedFiles.delete(path)
    },
    capture: { toPng: jest.fn(async () => new Uint8Array(1)) },
    sharing: { share: jest.fn(async () => {}) }
  });
  services.billing = createLocalBilling({ storage: services.storage });
  provideServices(services);
  await startPro();
  if (isPro) await services.billing.purchase('annual');
  await refreshPro();
  const { navigation } = renderScreen(RecolorScreen, { params: { unsaved: PALETTE }, services });
  await screen.findByText('Your artwork, in this palette');
  return { navigation, services, pickedFile, storedFiles };
}

async function importFile() {
  await pressControl('Import SVG');
  await advanceTimers(100);
}

test('importing without Pro opens the Paywall, not the picker', async () => {
  const { navigation, services } = await renderRecolor({ isPro: false });
  await pressControl('Import SVG, needs Pro');
  expect(navigation.getCurrentRoute().name).toBe(ROUTES.paywall);
  expect(services.files.pick).not.toHaveBeenCalled();
});

test('an import is stored as a record and a file', async () => {
  const { services, storedFiles } = await renderRecolor();
  await importFile();
  expect(await listImports(services)).toMatchObject([
    {
      id: 'import-id',
      fileName: 'logo.svg',
      sourceColors: ['#111111', '#CC3333', '#EEEEEE'],
      mapping: { '#111111': 1, '#CC3333': 2, '#EEEEEE': 0 },
      localUri: 'file:///artwork/import-id.svg'
    }
  ]);
  expect(storedFiles.get('artwork/import-id.svg')).toEqual(encodeUtf8(THREE_FILLS_SVG));
});

test('a double tap opens one picker', async () => {
  const { services } = await renderRecolor();
  services.files.pick.mockReturnValue(new Promise(() => {}));
  await importFile();
  await importFile();
  expect(services.files.pick).toHaveBeenCalledTimes(1);
});

test('a file over 2 MB is rejected without being read', async () => {
  const { pickedFile } = await renderRecolor();
  pickedFile.size = 2 * 1024 * 1024 + 1;
  await importFile();
  expect(screen.getByText('This file is larger than 2 MB.')).toBeOnTheScreen();
  expect(pickedFile.readBytes).not.toHaveBeenCalled();
});

test('a cancelled import stores nothing', async () => {
  const { storedFiles } = await renderRecolor();
  await pressControl('Import SVG');
  await pressControl('Cancel');
  await advanceTimers(100);
  expect(screen.getByLabelText('Import SVG')).toBeOnTheScreen();
  expect(storedFiles.size).toBe(0);
});

describe('when storage is full', () => {
  async function importWithFullStorage() {
    const context = await renderRecolor();
    jest.spyOn(context.services.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
    await importFile();
    return context;
  }

  test('the artwork opens with a message', async () => {
    await importWithFullStorage();
    expect(screen.getByText(/could not be kept on this device/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Export')).toBeOnTheScreen();
  });

  test('no orphaned file remains', async () => {
    const { storedFiles } = await importWithFullStorage();
    expect(storedFiles.size).toBe(0);
  });
});

describe('a stored import', () => {
  async function importAndGoBack() {
    const context = await renderRecolor();
    await importFile();
    await pressControl('Back');
    return context;
  }

  test('is removed together with its file', async () => {
    const { services, storedFiles } = await importAndGoBack();
    await pressControl('Remove logo.svg');
    await pressControl('Remove');
    expect(await listImports(services)).toEqual([]);
    expect(storedFiles.size).toBe(0);
  });

  test('reports a missing file', async () => {
    const { services } = await importAndGoBack();
    services.files.read.mockRejectedValue(new Error('ENOENT'));
    await pressControl(/^logo\.svg/);
    expect(screen.getByText('This file is no longer on this device.')).toBeOnTheScreen();
  });

  test('is listed despite a corrupt row', async () => {
    const { services } = await importAndGoBack();
    await services.storage.setItem('smalt:1:artwork:corrupt', '{"id":');
    expect(await listImports(services)).toHaveLength(1);
  });
});

test('the PNG is captured only after an embedded image has loaded', async () => {
  const text = createSvg(`${createRect()}<image width="9" height="9" href="${PNG_DATA_URL}"/>`);
  const { services } = await renderRecolor({ text });
  await importFile();
  await pressControl('Export');
  await pressControl('Share PNG');
  await advanceTimers(200);
  expect(services.capture.toPng).not.toHaveBeenCalled();

  screen.UNSAFE_root.find(
    ({ type, props }) => type === 'RNSVGImage' && props.onLoad
  ).props.onLoad();
  await waitFor(() => expect(services.capture.toPng).toHaveBeenCalled(), { timeout: 200 });
});
