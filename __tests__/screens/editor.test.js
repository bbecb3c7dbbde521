import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { provideServices } from '../../hooks/services.js';
import useDraft, { openDraft, restoreDraft } from '../../hooks/useDraft.js';
import { hexesOf, makeSlot } from '../../libs/palette/index.js';
import EditorScreen from '../../screens/EditorScreen.js';
import { fakeServices } from '../support/fakeServices.js';
import { renderScreen } from '../support/renderScreen.js';

jest.mock('../../hooks/useSlotNames.js', () => (slots) => slots.map(() => 'Named'));
jest.useFakeTimers();

const HEXES = ['#336699', '#FFEEDD'];
const getDraftHexes = () => hexesOf(useDraft.getState().draft.slots);

let services;

beforeEach(async () => {
  services = fakeServices();
  provideServices(services);
  await restoreDraft();
  openDraft({ slots: HEXES.map((hex) => makeSlot(hex)) });
  renderScreen(EditorScreen, { services });
});

test('locking a slot triggers haptic feedback', () => {
  fireEvent.press(screen.getByLabelText('Lock color 1'));
  expect(services.haptics.tick).toHaveBeenCalledTimes(1);
});

test('shuffle triggers haptic feedback', () => {
  fireEvent.press(screen.getByLabelText('Shuffle'));
  expect(services.haptics.thud).toHaveBeenCalledTimes(1);
});

test('a swatch in the slot row opens the picker on its color', () => {
  fireEvent.press(screen.getByLabelText('Color 2'));
  expect(screen.getByLabelText('HEX')).toHaveDisplayValue('#FFEEDD');
});

describe('dragging the first slot past the end of the list', () => {
  const dragFirstSlot = (finalState) =>
    act(async () => {
      fireGestureHandler(getByGestureTestId('drag-row-0'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationY: 2 },
        { state: State.ACTIVE, translationY: 5000 },
        { state: finalState }
      ]);
      await jest.runOnlyPendingTimersAsync();
    });

  test('moves it to the last index', async () => {
    await dragFirstSlot(State.END);
    expect(getDraftHexes()).toEqual(['#FFEEDD', '#336699']);
  });

  test('changes nothing if the system cancels the gesture', async () => {
    await dragFirstSlot(State.CANCELLED);
    expect(getDraftHexes()).toEqual(HEXES);
  });
});

describe('after a screen reader increments a slider', () => {
  beforeEach(() => {
    fireEvent.press(screen.getByLabelText('Color 1: #336699 Named'));
    fireEvent.press(screen.getByLabelText('RGB'));
    fireEvent(screen.getByLabelText('Red'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' }
    });
  });

  test('confirming applies the new color', () => {
    fireEvent.press(screen.getByLabelText('Use this color'));
    expect(getDraftHexes()).toEqual(['#346699', '#FFEEDD']);
  });

  test("Android's back button closes only the picker, and changes nothing", () => {
    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
    expect(screen.queryByLabelText('Red')).toBeNull();
    expect(screen.getByLabelText('Color 1: #336699 Named')).toBeOnTheScreen();
    expect(getDraftHexes()).toEqual(HEXES);
  });
});
