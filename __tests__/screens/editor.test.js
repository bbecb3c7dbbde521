import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { provideServices } from '../../hooks/services.js';
import useDraft, { openDraft, restoreDraft } from '../../hooks/useDraft.js';
import { hexesOf, makeSlot } from '../../libs/palette/index.js';
import EditorScreen from '../../screens/EditorScreen.js';
import { fakeServices } from '../support/fakeServices.js';
import { renderScreen } from '../support/renderScreen.js';

jest.mock('react-native-draggable-flatlist', () => require('react-native').FlatList);
jest.mock('../../hooks/useSlotNames.js', () => (slots) => slots.map(() => 'Named'));
jest.useFakeTimers();

const HEXES = ['#336699', '#FFEEDD'];
const draftHexes = () => hexesOf(useDraft.getState().draft.slots);

async function openEditor() {
  const services = fakeServices();
  provideServices(services);
  await restoreDraft();
  openDraft({ slots: HEXES.map((hex) => makeSlot(hex)) });
  renderScreen(EditorScreen, { services });
  fireEvent(screen.getByTestId('bands'), 'layout', { nativeEvent: { layout: { height: 600 } } });
  return services;
}

test('lock and shuffle are felt', async () => {
  const { haptics } = await openEditor();
  fireEvent.press(screen.getByLabelText('Lock color 1'));
  expect(haptics.tick).toHaveBeenCalledTimes(1);
  fireEvent.press(screen.getByLabelText('Shuffle'));
  expect(haptics.thud).toHaveBeenCalledTimes(1);
});

describe('after a screen reader steps a slider', () => {
  beforeEach(async () => {
    await openEditor();
    fireEvent.press(screen.getByLabelText('Color 1: #336699 Named'));
    fireEvent.press(screen.getByLabelText('RGB'));
    fireEvent(screen.getByLabelText('Red'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' }
    });
  });

  test('confirming takes the new color', () => {
    fireEvent.press(screen.getByLabelText('Use this color'));
    expect(draftHexes()).toEqual(['#346699', '#FFEEDD']);
  });

  test("Android's back button closes only the picker, and changes nothing", () => {
    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
    expect(screen.queryByLabelText('Red')).toBeNull();
    expect(screen.getByLabelText('Color 1: #336699 Named')).toBeOnTheScreen();
    expect(draftHexes()).toEqual(HEXES);
  });
});
