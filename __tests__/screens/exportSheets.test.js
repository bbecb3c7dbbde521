import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import ArtworkExportSheet from '../../components/exports/ArtworkExportSheet.js';
import HandoffSheet from '../../components/handoff/HandoffSheet.js';
import { CodedError } from '../../libs/errors.js';
import { makeSlot } from '../../libs/palette/index.js';
import { keepExport } from '../../network/keptExports.js';
import { fakeServices } from '../support/fakeServices.js';
import { renderScreen } from '../support/renderScreen.js';

jest.mock('../../hooks/useSlotNames.js', () => (slots) => slots.map(() => 'Named'));
jest.mock('../../hooks/useAccount.js', () => () => ({ user: { id: 'user' }, available: true }));
jest.mock('../../network/keptExports.js', () => ({ keepExport: jest.fn() }));
jest.mock('../../hooks/useProGate.js', () => () => ({ guard: (action) => action() }));
jest.useFakeTimers();

const PALETTE = { title: 'Harbor', slots: [makeSlot('#264653'), makeSlot('#FAF3E0')] };
const SVG_FORMAT = {
  id: 'svg',
  label: 'SVG',
  extension: 'svg',
  mimeType: 'image/svg+xml',
  make: async () => '<svg/>'
};

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}

/** Returns the `share` stub, which stays pending as it does while the share sheet is open. */
function renderSheet(ExportSheet, props) {
  function SheetHost() {
    const [isVisible, setVisible] = useState(true);
    return <ExportSheet {...props} visible={isVisible} onClose={() => setVisible(false)} />;
  }
  const share = jest.fn(() => createDeferred().promise);
  renderScreen(SheetHost, { services: fakeServices({ sharing: { share } }) });
  return share;
}

const pressButton = (label) =>
  act(async () => {
    fireEvent.press(screen.getByLabelText(label));
  });

const getModal = () => screen.UNSAFE_getByType(Modal);

describe('the palette export sheet', () => {
  test('keeps its Modal mounted while the share sheet is presented from it', async () => {
    const share = renderSheet(HandoffSheet, PALETTE);
    const modal = getModal().instance;
    await pressButton(/^CSS variables,/);
    await pressButton('Share file');
    expect(share).toHaveBeenCalledWith(expect.objectContaining({ fileName: 'Harbor.css' }));
    expect(getModal().instance).toBe(modal);
  });

  test('opens one share sheet at a time', async () => {
    const share = renderSheet(HandoffSheet, PALETTE);
    await pressButton(/^Procreate/);
    await pressButton(/^Illustrator/);
    expect(share).toHaveBeenCalledTimes(1);
  });

  test('shows a failed share', async () => {
    renderSheet(HandoffSheet, PALETTE).mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton(/^Procreate/);
    expect(screen.getByText('The file could not be shared.')).toBeOnTheScreen();
  });

  test("returns from a preview to the list on Android's back button", async () => {
    renderSheet(HandoffSheet, PALETTE);
    await pressButton(/^CSS variables,/);
    act(() => getModal().props.onRequestClose());
    expect(screen.getByLabelText(/^Procreate/)).toBeOnTheScreen();
  });
});

describe('the artwork export sheet', () => {
  const renderArtworkSheet = (format = SVG_FORMAT) =>
    renderSheet(ArtworkExportSheet, { title: 'Logo', formats: [format] });

  test('does not open the share sheet after it was closed', async () => {
    const content = createDeferred();
    const share = renderArtworkSheet({ ...SVG_FORMAT, make: () => content.promise });
    await pressButton('Share SVG');
    await pressButton('Close');
    await act(async () => content.resolve('<svg/>'));
    expect(share).not.toHaveBeenCalled();
  });

  test('shares during an upload', async () => {
    keepExport.mockReturnValue(createDeferred().promise);
    const share = renderArtworkSheet();
    await pressButton('Keep SVG in my account');
    await pressButton('Share SVG');
    expect(share).toHaveBeenCalledTimes(1);
  });

  test('reports an upload that fails after it was closed', async () => {
    const upload = createDeferred();
    keepExport.mockReturnValue(upload.promise);
    renderArtworkSheet();
    await pressButton('Keep SVG in my account');
    await pressButton('Close');
    await act(async () => upload.reject(new CodedError('timeout', 'The request timed out.')));
    expect(await screen.findByText('The file could not be kept.')).toBeOnTheScreen();
  });

  test.each([
    ['quotaExceeded', /^Your account is full/],
    ['tooLarge', /^It is larger than an account takes/]
  ])('explains the server error %s', async (code, message) => {
    keepExport.mockRejectedValue(new CodedError(code, 'The server rejected the upload.'));
    renderArtworkSheet();
    await pressButton('Keep SVG in my account');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
